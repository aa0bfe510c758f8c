import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components';

export function HelpLink(): ReactElement {
  const { t } = useTranslation();
  return <TextLink label={t('safety.helpLink')} onPress={() => router.navigate('/help')} />;
}
