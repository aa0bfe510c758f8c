import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Card } from './Card';
import { CenteredMessage } from './Message';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** Stands where a read's data would be: a skeleton, or the error with Retry. Never an empty state. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (!query.isError) {
    return (
      <Card>
        <Skeleton />
      </Card>
    );
  }
  return (
    <CenteredMessage
      icon={TriangleAlert}
      title={t('errors.readTitle')}
      message={t('errors.readMessage')}
    >
      <Button label={t('common.retry')} onPress={() => void query.refetch()} />
    </CenteredMessage>
  );
}
