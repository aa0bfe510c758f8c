import { dayKeySchema, type DayKey } from '@sotto/shared';
import { useLocalSearchParams } from 'expo-router';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CenteredMessage,
  NavigationBar,
  NotFoundScreen,
  QueryFallback,
  ScrollScreen,
  useAnnouncement,
} from '@/components';
import { CrisisNotice } from '@/features/safety';
import { describeCallError } from '@/runtime';
import { FinishDayButton } from './FinishDayButton';
import { SessionActions } from './SessionActions';
import { SessionBody } from './SessionBody';
import { useIsDayInCrisis } from './use-day-crisis';
import { useSession, useSessionGeneration } from './use-session';

export function SessionScreen(): ReactElement {
  const { data: dayKey } = dayKeySchema.safeParse(useLocalSearchParams().dayKey);
  return dayKey ? <DaySession dayKey={dayKey} /> : <NotFoundScreen />;
}

function DaySession({ dayKey }: { dayKey: DayKey }): ReactElement {
  const { t } = useTranslation();
  const sessionQuery = useSession(dayKey);
  const { isPending, error } = useSessionGeneration(dayKey);
  const isInCrisis = useIsDayInCrisis(dayKey);
  const session = isPending ? null : sessionQuery.data;
  const isMissing = !isPending && session === null;
  const failure = isMissing && error ? describeCallError(error) : null;
  useAnnouncement(isPending ? t('coaching.waitingTitle') : failure);

  return (
    <ScrollScreen
      header={<NavigationBar trailing={session && <SessionActions session={session} />} />}
      footer={isMissing && <FinishDayButton dayKey={dayKey} isRetry={error !== null} />}
    >
      {isInCrisis && <CrisisNotice />}
      {isPending && (
        <CenteredMessage
          isBusy
          title={t('coaching.waitingTitle')}
          message={t('coaching.waitingMessage')}
        />
      )}
      {session === undefined && <QueryFallback query={sessionQuery} />}
      {session && <SessionBody session={session} />}
      {isMissing && (
        <CenteredMessage
          icon={Sunset}
          title={t('coaching.failedTitle')}
          message={failure ?? undefined}
        />
      )}
    </ScrollScreen>
  );
}
