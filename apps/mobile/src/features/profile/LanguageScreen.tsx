import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar, ScrollScreen, Text } from '@/components';
import { LanguageList } from './LanguageList';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<NavigationBar title={t('profile.language')} />}>
      <LanguageList />
      <Text variant="caption" color="textMuted" isCentered>
        {t('profile.languageNote')}
      </Text>
    </ScrollScreen>
  );
}
