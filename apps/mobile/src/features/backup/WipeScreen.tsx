import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CenteredMessage, ScrollScreen, useAnnouncement } from '@/components';

interface WipeScreenProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Stands in place of the app while Delete all data runs, and after a step of it has failed. */
export function WipeScreen({ hasFailed, onRetry }: WipeScreenProps): ReactElement {
  const { t } = useTranslation();
  const title = t(hasFailed ? 'backup.wipe.failedTitle' : 'backup.wipe.working');
  useAnnouncement(title);

  return (
    <ScrollScreen>
      {hasFailed ? (
        <CenteredMessage
          icon={TriangleAlert}
          title={title}
          message={t('backup.wipe.failedMessage')}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </CenteredMessage>
      ) : (
        <CenteredMessage isBusy title={title} />
      )}
    </ScrollScreen>
  );
}
