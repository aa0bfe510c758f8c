import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Coins from 'lucide-react-native/icons/coins';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  FactRow,
  GroupTitle,
  NavigationBar,
  PageTitle,
  presentToast,
  RowGroup,
  ScrollScreen,
  Text,
  useDisclosure,
} from '@/components';
import { useBalance } from '@/features/credits';
import { useRuntime } from '@/runtime';
import { ExportButton } from './ExportButton';
import { useDiaryCounts } from './use-backup-queries';
import { beginWipe } from './wipe';

function LossList(): ReactElement {
  const { t } = useTranslation();
  const balance = useBalance();
  const { entries = 0, recordings = 0 } = useDiaryCounts().data ?? {};

  return (
    <RowGroup>
      <FactRow
        icon={BookOpen}
        label={t('common.entryCount', { count: entries })}
        description={t('backup.wipe.entriesDescription')}
      />
      {recordings > 0 && (
        <FactRow
          icon={Mic}
          label={t('backup.wipe.recordings', { count: recordings })}
          description={t('backup.wipe.recordingsDescription')}
          isDestructive
        />
      )}
      {balance?.credits !== 0 && (
        <FactRow
          icon={Coins}
          label={
            balance
              ? t('common.creditCount', { count: balance.credits })
              : t('backup.wipe.unknownCredits')
          }
          description={t('backup.wipe.creditsDescription')}
          isDestructive
        />
      )}
      <FactRow
        icon={CloudOff}
        label={t('backup.wipe.settings')}
        description={t('backup.wipe.settingsDescription')}
      />
    </RowGroup>
  );
}

export function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation();
  const { store, restart } = useRuntime();
  const confirmation = useDisclosure();
  const wipe = useMutation({
    mutationFn: () => beginWipe(store),
    onSuccess: restart,
    onError: () => presentToast(t('backup.wipe.notStarted')),
  });

  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <>
          <ExportButton label={t('backup.wipe.exportFirst')} variant="secondary" />
          <Button
            label={t('backup.wipe.title')}
            variant="danger"
            isBusy={wipe.isPending}
            onPress={confirmation.open}
          />
        </>
      }
    >
      <PageTitle title={t('backup.wipe.title')} subtitle={t('backup.wipe.explanation')} />
      <GroupTitle title={t('backup.wipe.lossTitle')} />
      <LossList />
      <Text variant="caption" color="textMuted">
        {t('backup.wipe.outOfReach')}
      </Text>
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        icon={Trash}
        title={t('backup.wipe.confirmTitle')}
        message={t('backup.wipe.confirmMessage')}
        confirmLabel={t('backup.wipe.confirm')}
        cancelLabel={t('backup.wipe.cancel')}
        isDestructive
        onConfirm={() => wipe.mutate()}
      />
    </ScrollScreen>
  );
}
