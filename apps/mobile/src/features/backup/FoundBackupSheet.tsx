import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components';
import { useHasUnrestoredBackup } from './use-backup-queries';

export function FoundBackupSheet(): ReactElement {
  const { t } = useTranslation();
  const hasUnrestoredBackup = useHasUnrestoredBackup();
  const [isDismissed, setIsDismissed] = useState(false);

  return (
    <ConfirmationSheet
      isOpen={hasUnrestoredBackup && !isDismissed}
      onClose={() => setIsDismissed(true)}
      icon={ArchiveRestore}
      title={t('backup.found.title')}
      message={t('backup.found.sheetMessage')}
      confirmLabel={t('backup.found.open')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => router.navigate('/restore')}
    />
  );
}
