import { detectCrisisLanguage, getReviewCost, type ReviewPeriod } from '@sotto/shared';
import { useLocalSearchParams } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  CenteredMessage,
  NavigationBar,
  NotFoundScreen,
  QueryFallback,
  ScrollScreen,
  useAnnouncement,
} from '@/components';
import { useCostLabel } from '@/features/credits';
import { CrisisNotice } from '@/features/safety';
import { useCurrentDayKey, useRecordQuery } from '@/runtime';
import { getReviewKey, readReview } from '@/storage/reviews';
import { usePeriodActivity } from './period-activity';
import { getReviewReference, parsePeriod } from './periods';
import { ReviewBody } from './ReviewBody';
import { ReviewMenu } from './ReviewMenu';
import { useReviewGeneration, type ReviewGeneration } from './use-review-generation';

export function ReviewScreen(): ReactElement {
  const period = parsePeriod(useLocalSearchParams());
  return period ? <PeriodReviewScreen period={period} /> : <NotFoundScreen />;
}

function PeriodReviewScreen({ period }: { period: ReviewPeriod }): ReactElement {
  const currentDayKey = useCurrentDayKey();
  const reference = getReviewReference(period);
  const reviewQuery = useRecordQuery({
    queryKey: ['review', reference],
    keyPrefixes: [getReviewKey(reference)],
    read: (store) => readReview(store, reference),
  });
  const activityQuery = usePeriodActivity(period);
  const generation = useReviewGeneration(period);
  const review = reviewQuery.data;
  const activity = activityQuery.data;
  // Checked here as well as when a review is saved, so that the notice does not depend on the call.
  const hasCrisisEntry = useMemo(
    () => activity?.entries.some((entry) => detectCrisisLanguage(entry.text)),
    [activity],
  );

  if (!reviewQuery.isSuccess || !activity) {
    return (
      <ScrollScreen header={<NavigationBar />}>
        <QueryFallback query={activityQuery.isError ? activityQuery : reviewQuery} />
      </ScrollScreen>
    );
  }

  const canGenerate = activity.isReady && period.endDayKey < currentDayKey;
  if (!review && !canGenerate) return <NotFoundScreen />;

  // The wait lasts until the saved review has been read back.
  const isWaiting = generation.isPending || (!review && reviewQuery.isFetching);
  const shownReview = isWaiting ? null : review;
  const menu = shownReview && (
    <ReviewMenu
      review={shownReview}
      canRegenerate={canGenerate}
      onRegenerate={generation.generate}
    />
  );

  return (
    <ScrollScreen header={<NavigationBar trailing={menu} />}>
      {(hasCrisisEntry || review?.isCrisis) && <CrisisNotice />}
      {isWaiting && <WaitingMessage period={period} />}
      {!isWaiting && !review && <UnwrittenMessage period={period} generation={generation} />}
      {shownReview && generation.errorMessage && (
        <Banner icon={TriangleAlert} tone="danger" message={generation.errorMessage} />
      )}
      {shownReview && <ReviewBody review={shownReview} days={activity.days} />}
    </ScrollScreen>
  );
}

function WaitingMessage({ period }: { period: ReviewPeriod }): ReactElement {
  const { t } = useTranslation();
  const title = t(`reviews.${period.kind}.waiting`);
  useAnnouncement(title);
  return <CenteredMessage isBusy title={title} message={t('reviews.waitingMessage')} />;
}

function UnwrittenMessage({
  period,
  generation,
}: {
  period: ReviewPeriod;
  generation: ReviewGeneration;
}): ReactElement {
  const { t } = useTranslation();
  const addCost = useCostLabel();
  const { errorMessage, generate } = generation;
  useAnnouncement(errorMessage);

  return (
    <CenteredMessage title={t('reviews.unwritten')} message={errorMessage ?? undefined}>
      <Button
        label={addCost(
          t(errorMessage ? 'common.retry' : 'reviews.generate'),
          getReviewCost(period.kind),
        )}
        icon={errorMessage ? RotateCw : undefined}
        onPress={generate}
      />
    </CenteredMessage>
  );
}
