import { getLastFullPeriod, type Review, type ReviewPeriod } from '@sotto/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, GroupTitle, Message, QueryFallback, useNavigateToDiary } from '@/components';
import { useCurrentDayKey } from '@/runtime';
import { useServices } from '@/services';
import { SPACING } from '@/theme';
import { usePeriodActivity } from './period-activity';
import { ReadyPeriodCard } from './ReadyPeriodCard';
import { UnreadyPeriodCard } from './UnreadyPeriodCard';

/** The top of the list: the last full week and month, until each has its review. */
export function LatestPeriods({ reviews }: { reviews: Review[] }): ReactElement {
  const { t } = useTranslation();
  const navigateToDiary = useNavigateToDiary();
  const currentDayKey = useCurrentDayKey();
  const { weekStartsOn } = useServices().system.getLocale();
  const week = getLastFullPeriod('week', currentDayKey, weekStartsOn);
  const month = getLastFullPeriod('month', currentDayKey, weekStartsOn);
  const weekActivity = usePeriodActivity(week);
  const monthActivity = usePeriodActivity(month);

  if (!weekActivity.data) return <QueryFallback query={weekActivity} />;
  if (!monthActivity.data) return <QueryFallback query={monthActivity} />;

  const hasReview = ({ kind, endDayKey }: ReviewPeriod): boolean =>
    reviews.some((review) => review.kind === kind && review.periodEnd === endDayKey);
  const cards = [
    { period: week, activity: weekActivity.data },
    { period: month, activity: monthActivity.data },
  ].filter(({ period }) => !hasReview(period));
  const readyCards = cards.filter(({ activity }) => activity.isReady);
  const hasInvitation = reviews.length === 0 && readyCards.length === 0;
  // A newcomer is not told what is missing from a period in which they had no diary.
  const unreadyCards = cards.filter(
    ({ activity }) => !activity.isReady && !(hasInvitation && activity.entryDayCount === 0),
  );

  return (
    <View style={cards.length > 0 && styles.cards}>
      {hasInvitation && (
        <View style={[styles.invitation, unreadyCards.length === 0 && styles.loneInvitation]}>
          <Message title={t('reviews.emptyTitle')} message={t('reviews.emptyMessage')}>
            <Button label={t('reviews.goToDiary')} onPress={navigateToDiary} />
          </Message>
        </View>
      )}
      {readyCards.map((card) => (
        <ReadyPeriodCard key={card.period.kind + card.period.endDayKey} {...card} />
      ))}
      {unreadyCards.map((card) => (
        <UnreadyPeriodCard key={card.period.kind} {...card} />
      ))}
      {reviews.length > 0 && cards.length > 0 && <GroupTitle title={t('reviews.listTitle')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingBottom: SPACING.md },
  invitation: { paddingVertical: SPACING.md },
  loneInvitation: { marginTop: '20%' },
});
