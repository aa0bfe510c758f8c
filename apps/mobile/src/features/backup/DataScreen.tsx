import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Mic from 'lucide-react-native/icons/mic';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionRow,
  Banner,
  Card,
  GroupTitle,
  NavigationBar,
  RowGroup,
  ScrollScreen,
  Text,
} from '@/components';
import { SPACING } from '@/theme';
import { BackupSettings } from './BackupSettings';
import { ExportButton } from './ExportButton';
import { useDiaryCounts } from './use-backup-queries';

export function DataScreen(): ReactElement {
  const { t } = useTranslation();
  const recordingCount = useDiaryCounts().data?.recordings ?? 0;

  return (
    <ScrollScreen header={<NavigationBar title={t('backup.title')} />}>
      <Card>
        <Text variant="headline" role="heading">
          {t('backup.export.title')}
        </Text>
        <Text color="textMuted">{t('backup.export.explanation')}</Text>
        <View style={styles.exportActions}>
          {recordingCount > 0 && (
            <Banner
              icon={Mic}
              tone="accent"
              message={t('backup.export.recordingsLeftOut', { count: recordingCount })}
            />
          )}
          <ExportButton label={t('backup.export.action')} />
        </View>
      </Card>

      <GroupTitle title={t('backup.file.title')} />
      <BackupSettings />

      <GroupTitle title={t('backup.manageTitle')} />
      <RowGroup>
        <ActionRow
          icon={FolderOpen}
          label={t('backup.restore.title')}
          description={t('backup.restore.rowDescription')}
          onPress={() => router.push('/restore')}
        />
        <ActionRow
          icon={Trash2}
          label={t('backup.wipe.title')}
          isDestructive
          onPress={() => router.push('/settings/delete')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  exportActions: { gap: SPACING.md, marginTop: SPACING.sm },
});
