import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CenteredMessage, ScrollScreen } from '@/components';

export function WipeFailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <CenteredMessage
        icon={TriangleAlert}
        title={t('backup.wipe.failedTitle')}
        message={t('backup.wipe.failedMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </CenteredMessage>
    </ScrollScreen>
  );
}
