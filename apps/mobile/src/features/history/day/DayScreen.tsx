import { dayKeySchema, type DayKey } from '@sotto/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CenteredMessage,
  NavigationBar,
  NotFoundScreen,
  PageTitle,
  Screen,
  useNavigateBack,
} from '@/components';
import { FinishDayButton } from '@/features/coaching';
import { useDateFormat } from '@/i18n';
import { useCurrentDayKey } from '@/runtime';
import { DayList } from './DayList';

export function DayScreen(): ReactElement {
  const { data: dayKey } = dayKeySchema.safeParse(useLocalSearchParams().dayKey);
  return dayKey ? <Day dayKey={dayKey} /> : <NotFoundScreen />;
}

function Day({ dayKey }: { dayKey: DayKey }): ReactElement {
  const navigateBack = useNavigateBack();
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const currentDayKey = useCurrentDayKey();

  return (
    <Screen header={<NavigationBar />} footer={<FinishDayButton dayKey={dayKey} />}>
      <DayList
        dayKey={dayKey}
        header={
          <PageTitle
            overline={formatDay(dayKey, 'weekday')}
            title={formatDay(dayKey, 'dayMonth', currentDayKey)}
          />
        }
        emptyContent={
          <CenteredMessage title={t('diary.quietDayTitle')} message={t('diary.quietDayMessage')}>
            <Button label={t('diary.goBack')} variant="secondary" onPress={navigateBack} />
          </CenteredMessage>
        }
      />
    </Screen>
  );
}
