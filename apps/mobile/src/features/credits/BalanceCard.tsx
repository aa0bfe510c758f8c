import { TRIAL_DAYS } from '@sotto/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/components';
import { RADII, SPACING, useColors } from '@/theme';
import { useBalance } from './use-balance';
import { useUnknownBalanceReason } from './use-unknown-balance-reason';

function useBalanceText(): { title: string; caption: string } {
  const { t } = useTranslation();
  const balance = useBalance();
  const unknownReason = useUnknownBalanceReason();

  if (!balance) return { title: t('credits.balance.title'), caption: unknownReason };
  if (balance.trialDaysLeft > 0) {
    return {
      title: t('credits.balance.freeDaysLeft', { count: balance.trialDaysLeft }),
      caption: t('credits.balance.trialCredits', { count: balance.credits }),
    };
  }
  return {
    title: t('common.creditCount', { count: balance.credits }),
    caption: t('credits.balance.neverExpire'),
  };
}

function TrialMeter({ trialDaysLeft }: { trialDaysLeft: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: TRIAL_DAYS }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < trialDaysLeft ? colors.accent : colors.accentHalo },
          ]}
        />
      ))}
    </View>
  );
}

export function BalanceCard(): ReactElement {
  const { t } = useTranslation();
  const { title, caption } = useBalanceText();
  const trialDaysLeft = useBalance()?.trialDaysLeft ?? 0;

  return (
    <Card tone="accent" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="headline">{title}</Text>
          <Text variant="caption" color="accentText">
            {caption}
          </Text>
        </View>
        <View style={styles.action}>
          <Button label={t('credits.buy')} isCompact onPress={() => router.navigate('/credits')} />
        </View>
      </View>
      {trialDaysLeft > 0 && <TrialMeter trialDaysLeft={trialDaysLeft} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  // The button moves beneath the labels, at full width, when both do not fit on one line.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  labels: { flexGrow: 100, flexShrink: 1 },
  action: { flexGrow: 1 },
  meter: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 5, borderRadius: RADII.round },
});
