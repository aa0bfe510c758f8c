import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, TextLink } from '@/components';
import { useHasUnrestoredBackup } from './use-backup-queries';

/** The way to `/restore`: a quiet link, or a banner when the phone's backup brought a diary. */
export function BackupRestoreOffer(): ReactElement {
  const { t } = useTranslation();
  const openRestore = (): void => router.push('/restore');

  if (!useHasUnrestoredBackup()) {
    return <TextLink label={t('backup.offer.link')} onPress={openRestore} />;
  }
  return (
    <View style={styles.banner}>
      <Banner
        icon={ArchiveRestore}
        tone="accent"
        message={t('backup.offer.found')}
        onPress={openRestore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%' },
});
