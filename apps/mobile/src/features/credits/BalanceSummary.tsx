import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { SPACING } from '@/theme';
import { useBalance } from './use-balance';
import { useUnknownBalanceReason } from './use-unknown-balance-reason';

export function BalanceSummary(): ReactElement {
  const { t } = useTranslation();
  const balance = useBalance();
  const unknownReason = useUnknownBalanceReason();

  return (
    <View style={styles.summary}>
      <Text variant="overline" color="textMuted" role="heading">
        {t('credits.balance.title')}
      </Text>
      {balance ? (
        <Text
          variant="hero"
          aria-label={t('common.creditCount', { count: balance.credits })}
          style={styles.figure}
        >
          {balance.credits}
        </Text>
      ) : (
        <Text variant="headline" isCentered style={styles.unknownReason}>
          {unknownReason}
        </Text>
      )}
      <Text color="textMuted" isCentered>
        {balance?.trialDaysLeft
          ? t('credits.packs.trialTerms', { count: balance.trialDaysLeft })
          : t('credits.packs.terms')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs, marginVertical: SPACING.sm },
  figure: { fontSize: 64, lineHeight: 72 },
  unknownReason: { marginVertical: SPACING.gutter },
});
