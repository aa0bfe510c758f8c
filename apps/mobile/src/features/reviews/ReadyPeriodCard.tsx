import { getReviewCost } from '@sotto/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Text } from '@/components';
import { useCostLabel } from '@/features/credits';
import { ColorSchemeOverride, SPACING } from '@/theme';
import { getReviewPath } from './periods';
import { PeriodSummary, type PeriodSummaryProps } from './PeriodSummary';
import { useReviewGeneration } from './use-review-generation';

export function ReadyPeriodCard({ period, activity }: PeriodSummaryProps): ReactElement {
  const { t } = useTranslation();
  const addCost = useCostLabel();
  const { isPending, errorMessage, generate } = useReviewGeneration(period);

  function handleGenerate(): void {
    generate();
    router.navigate(getReviewPath(period));
  }

  return (
    <ColorSchemeOverride value="dark">
      <Card style={styles.card}>
        <PeriodSummary period={period} activity={activity} />
        {errorMessage && (
          <Text variant="caption" color="dangerText">
            {errorMessage}
          </Text>
        )}
        <Button
          label={
            isPending
              ? t(`reviews.${period.kind}.waiting`)
              : addCost(t('reviews.generate'), getReviewCost(period.kind))
          }
          variant="accent"
          isBusy={isPending}
          onPress={handleGenerate}
        />
      </Card>
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.gutter, gap: SPACING.lg } });
