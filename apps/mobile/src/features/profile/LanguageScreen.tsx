import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar, PageTitle, ScrollScreen } from '@/components';
import { LanguageList } from './LanguageList';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle title={t('profile.language')} subtitle={t('profile.languageNote')} />
      <LanguageList />
    </ScrollScreen>
  );
}
