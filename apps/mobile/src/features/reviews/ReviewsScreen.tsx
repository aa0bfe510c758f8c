import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CardSeparator,
  LIST_CONTENT_STYLE,
  PageTitle,
  QueryFallback,
  Screen,
  ScrollScreen,
} from '@/components';
import { AiLabel } from '@/features/safety';
import { useRecordQuery } from '@/runtime';
import { getReviewKey, readReviews, REVIEW_PREFIX } from '@/storage/reviews';
import { SPACING } from '@/theme';
import { LatestPeriods } from './LatestPeriods';
import { ReviewCard } from './ReviewCard';

export function ReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const reviews = useRecordQuery({
    queryKey: ['reviews'],
    keyPrefixes: [REVIEW_PREFIX],
    read: async (store) => (await readReviews(store)).reverse(),
  });
  const header = <PageTitle overline={t('reviews.overline')} title={t('reviews.title')} />;

  if (!reviews.isSuccess) {
    return (
      <ScrollScreen isTab header={header}>
        <QueryFallback query={reviews} />
      </ScrollScreen>
    );
  }
  return (
    <Screen isTab header={header}>
      <FlashList
        data={reviews.data}
        keyExtractor={getReviewKey}
        renderItem={({ item }) => <ReviewCard review={item} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={<LatestPeriods reviews={reviews.data} />}
        ListFooterComponent={reviews.data.length > 0 ? <AiLabel /> : null}
        ListFooterComponentStyle={styles.footer}
        // By default the list would scroll to keep a new first review out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.lg } });
