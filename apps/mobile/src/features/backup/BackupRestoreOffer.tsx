import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components';

export function BackupRestoreOffer(): ReactElement {
  const { t } = useTranslation();
  return <TextLink label={t('backup.offer.link')} onPress={() => router.push('/restore')} />;
}
