import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { CenteredMessage } from './Message';
import { NavigationBar } from './NavigationBar';
import { ScrollScreen } from './ScrollScreen';
import { useNavigateToDiary } from './use-navigation';

/** For a link that matches no route, and for a record that has been deleted. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const navigateToDiary = useNavigateToDiary();
  return (
    <ScrollScreen header={<NavigationBar />}>
      <CenteredMessage title={t('errors.notFoundTitle')} message={t('errors.notFoundMessage')}>
        <Button label={t('errors.backToDiary')} onPress={navigateToDiary} />
      </CenteredMessage>
    </ScrollScreen>
  );
}
