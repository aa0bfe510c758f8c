import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmationSheet,
  presentToast,
  RowGroup,
  SwitchRow,
  Text,
  useDisclosure,
} from '@/components';
import { usePreferences, useRuntime } from '@/runtime';
import { updatePreferences } from '@/storage/settings';
import { discardBackup, syncBackup } from './backup-sync';
import { FoundBackupBanner } from './BackupRestoreOffer';
import { useHasUnrestoredBackup } from './use-backup-queries';

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isBackupEnabled } = usePreferences();
  const hasUnrestoredBackup = useHasUnrestoredBackup();
  const confirmation = useDisclosure();
  const { mutate: setBackupEnabled } = useMutation({
    mutationFn: async (isEnabled: boolean) => {
      await updatePreferences(runtime.store, { isBackupEnabled: isEnabled });
      await (isEnabled ? syncBackup(runtime) : discardBackup(runtime));
    },
    onError: () => presentToast(t('errors.saveFailed')),
  });

  return (
    <>
      {hasUnrestoredBackup && <FoundBackupBanner />}
      <RowGroup>
        <SwitchRow
          icon={isBackupEnabled ? CloudCheck : CloudOff}
          label={t('backup.file.switch')}
          description={hasUnrestoredBackup ? t('backup.file.paused') : undefined}
          isOn={isBackupEnabled}
          onChange={(isOn) => (isOn ? setBackupEnabled(true) : confirmation.open())}
        />
      </RowGroup>
      <Text variant="caption" color="textMuted">
        {t(isBackupEnabled ? 'backup.file.onExplanation' : 'backup.file.offExplanation')}
      </Text>
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        icon={CloudOff}
        title={t('backup.file.offTitle')}
        message={t(hasUnrestoredBackup ? 'backup.found.discardMessage' : 'backup.file.offMessage')}
        confirmLabel={t('backup.file.offConfirm')}
        isDestructive
        onConfirm={() => setBackupEnabled(false)}
      />
    </>
  );
}
