import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CenteredMessage, ScrollScreen } from '@/components';

/** The error itself is not shown, because it can quote diary text. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <CenteredMessage
        icon={TriangleAlert}
        title={t('errors.crashTitle')}
        message={t('errors.readMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={() => void retry()} />
      </CenteredMessage>
    </ScrollScreen>
  );
}
