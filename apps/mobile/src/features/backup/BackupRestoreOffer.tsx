import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, TextLink } from '@/components';
import { useDiaryCounts, useHasUnrestoredBackup } from './use-backup-queries';

function openRestore(): void {
  router.navigate('/restore');
}

export function FoundBackupBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon={ArchiveRestore}
      tone="accent"
      message={t('backup.offer.found')}
      onPress={openRestore}
    />
  );
}

/** The welcome screen's way to `/restore`, which also says when a diary was found or is back. */
export function BackupRestoreOffer(): ReactElement {
  const { t } = useTranslation();
  const hasUnrestoredBackup = useHasUnrestoredBackup();
  const entryCount = useDiaryCounts().data?.entries ?? 0;

  if (!hasUnrestoredBackup && entryCount === 0) {
    return <TextLink label={t('backup.offer.link')} onPress={openRestore} />;
  }
  return (
    <View style={styles.fullWidth}>
      {hasUnrestoredBackup ? (
        <FoundBackupBanner />
      ) : (
        <Banner
          icon={CircleCheck}
          tone="try"
          message={t('backup.offer.restored', { count: entryCount })}
          onPress={openRestore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
});
