import { CREDIT_COSTS, type DayKey } from '@sotto/shared';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useCostLabel } from '@/features/credits';
import { useFinishDay } from './use-finish-day';

interface FinishDayButtonProps {
  dayKey: DayKey;
  isRetry?: boolean;
}

export function FinishDayButton({
  dayKey,
  isRetry = false,
}: FinishDayButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const addCost = useCostLabel();
  const { label, isAvailable, isBusy, finish, confirmationSheet } = useFinishDay(dayKey);
  if (!isAvailable) return null;

  return (
    <>
      <Button
        label={addCost(isRetry ? t('common.tryAgain') : label, CREDIT_COSTS.session)}
        icon={isRetry ? undefined : Sunset}
        isBusy={isBusy}
        onPress={finish}
      />
      {confirmationSheet}
    </>
  );
}
