import type { Review } from '@sotto/shared';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components';
import { getPeriod, getReviewPath } from './periods';
import { ThemeChips } from './ThemeChips';
import { usePeriodTitle } from './use-period-title';

export function ReviewCard({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const period = getPeriod(review);
  const title = usePeriodTitle()(period);
  const { kind } = review;

  return (
    <Card
      action={{
        label: t(`reviews.${kind}.open`, { period: title }),
        onPress: () => router.navigate(getReviewPath(period)),
      }}
    >
      <View style={styles.topRow}>
        <Text variant="overline" color={kind === 'month' ? 'accentText' : 'textMuted'}>
          {t(`reviews.${kind}.label`)}
        </Text>
        <Icon glyph={ChevronRight} size={16} color="textMuted" />
      </View>
      <Text variant="headline">{title}</Text>
      <Text variant="bodySerif" color="textMuted" numberOfLines={2}>
        {review.text.replace(/\s+/g, ' ')}
      </Text>
      <ThemeChips themes={review.themes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
