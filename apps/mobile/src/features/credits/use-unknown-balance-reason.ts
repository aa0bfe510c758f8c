import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/runtime';
import { useWalletQuery } from './wallet';

/** Returns the text that stands in for a balance that the relay has never reported. */
export function useUnknownBalanceReason(): string {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isFetching } = useWalletQuery();

  if (!isOnline) return t('credits.balance.offline');
  return t(isFetching ? 'credits.balance.loading' : 'credits.balance.unreachable');
}
