import BellOff from 'lucide-react-native/icons/bell-off';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Coins from 'lucide-react-native/icons/coins';
import Compass from 'lucide-react-native/icons/compass';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  FactRow,
  GroupTitle,
  Message,
  RowGroup,
  ScrollScreen,
  useAnnouncement,
  useNavigateBack,
} from '@/components';
import { sumRecordCounts } from '@/storage/diary-records';
import { SPACING } from '@/theme';
import type { RestoreSummary } from './restore-diary';
import { useHasPendingCreditTransfer } from './use-backup-queries';

const RECORD_KINDS = [
  { kind: 'entries', icon: BookOpen },
  { kind: 'sessions', icon: Sunset },
  { kind: 'reviews', icon: Layers },
  { kind: 'askMessages', icon: MessageCircle },
] as const;

export function RestoreResult({ summary }: { summary: RestoreSummary }): ReactElement {
  const navigateBack = useNavigateBack();
  const { addedCounts, duplicateRecordCount, skippedRecordCount, hasRestoredProfile } = summary;
  const { t } = useTranslation();
  const hasPendingTransfer = useHasPendingCreditTransfer();
  const hasAdditions = sumRecordCounts(addedCounts) > 0 || hasRestoredProfile;
  const title = t(`backup.result.title.${hasAdditions ? summary.kind : 'unchanged'}`);
  useAnnouncement(title);

  return (
    <ScrollScreen footer={<Button label={t('common.done')} onPress={navigateBack} />}>
      <View style={styles.content}>
        <Message title={title} message={hasAdditions ? undefined : t('backup.result.unchanged')} />
        {hasAdditions && (
          <>
            <GroupTitle title={t('backup.result.addedTitle')} />
            <RowGroup>
              {RECORD_KINDS.filter(({ kind }) => addedCounts[kind] > 0).map(({ kind, icon }) => (
                <FactRow
                  key={kind}
                  icon={icon}
                  label={t(`backup.result.${kind}`, { count: addedCounts[kind] })}
                />
              ))}
              {hasRestoredProfile && <FactRow icon={Compass} label={t('backup.result.profile')} />}
            </RowGroup>
          </>
        )}
        {duplicateRecordCount + skippedRecordCount > 0 && (
          <>
            <GroupTitle title={t('backup.result.skippedTitle')} />
            <RowGroup>
              {duplicateRecordCount > 0 && (
                <FactRow
                  icon={CircleCheck}
                  label={t('backup.result.duplicates', { count: duplicateRecordCount })}
                />
              )}
              {skippedRecordCount > 0 && (
                <FactRow
                  icon={CircleSlash}
                  label={t(`backup.result.skipped.${summary.kind}`, { count: skippedRecordCount })}
                />
              )}
            </RowGroup>
          </>
        )}
        {hasPendingTransfer && <Banner icon={Coins} message={t('backup.result.creditsPending')} />}
        {summary.isReminderPaused && (
          <Banner icon={BellOff} message={t('backup.result.reminderPaused')} />
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingTop: SPACING.xl },
});
