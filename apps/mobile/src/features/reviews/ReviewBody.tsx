import type { Review } from '@sotto/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Entrance, PageTitle, Text } from '@/components';
import { AiLabel } from '@/features/safety';
import { SPACING } from '@/theme';
import type { DayActivity } from './period-activity';
import { PeriodChart } from './PeriodChart';
import { getPeriod } from './periods';
import { ThemeChips } from './ThemeChips';
import { usePeriodTitle } from './use-period-title';

export function ReviewBody({
  review,
  days,
}: {
  review: Review;
  days: DayActivity[];
}): ReactElement {
  const { t } = useTranslation();
  const formatTitle = usePeriodTitle();
  const period = getPeriod(review);

  return (
    <View style={styles.sections}>
      <PageTitle overline={t(`reviews.${review.kind}.title`)} title={formatTitle(period)} />
      <Entrance>
        <PeriodChart period={period} days={days} />
      </Entrance>
      <Entrance index={1}>
        <View style={styles.sections}>
          <ThemeChips themes={review.themes} />
          {review.text.split(/\n\s*\n/).map((paragraph, index) => (
            <Text key={index} variant="bodySerifLarge" selectable>
              {paragraph}
            </Text>
          ))}
          <AiLabel />
        </View>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.lg } });
