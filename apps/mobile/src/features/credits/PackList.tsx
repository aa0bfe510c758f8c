import { CREDIT_COSTS, CREDIT_PACKS, type PackId } from '@sotto/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, Text, Touchable } from '@/components';
import type { PricedPack } from '@/services';
import { CARD_SHADOW, RADII, SPACING, useColors } from '@/theme';

// Two minutes of speaking, and a session.
const CREDITS_PER_COACHED_DAY = 2 * CREDIT_COSTS.transcriptionMinute + CREDIT_COSTS.session;
const PACK_HEIGHT = 78;

interface PackListProps {
  packs: PricedPack[];
  selectedPackId: PackId;
  onSelect: (packId: PackId) => void;
  isDisabled: boolean;
}

export function PackList(props: PackListProps): ReactElement {
  const { packs, selectedPackId, onSelect, isDisabled } = props;
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View role="radiogroup" style={styles.list}>
      {packs.map(({ id, credits, displayPrice }) => {
        const isSelected = id === selectedPackId;
        const description = t('credits.packs.coachedDays', {
          count: Math.floor(credits / CREDITS_PER_COACHED_DAY),
        });
        return (
          <Touchable
            key={id}
            label={t('credits.packs.spokenLabel', { count: credits, price: displayPrice })}
            accessibilityHint={description}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(id)}
            style={[
              styles.pack,
              isSelected
                ? [
                    styles.selected,
                    { backgroundColor: colors.accentTint, borderColor: colors.text },
                  ]
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <View style={styles.labels}>
              <Text variant="headline">{t('common.creditCount', { count: credits })}</Text>
              <Text variant="caption" color={isSelected ? 'accentText' : 'textMuted'}>
                {description}
              </Text>
            </View>
            <Text variant="label">{displayPrice}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function PackListSkeleton(): ReactElement {
  return (
    <View style={styles.list}>
      {CREDIT_PACKS.map(({ id }) => (
        <Card key={id} style={styles.skeleton}>
          <Skeleton />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  pack: {
    minHeight: PACK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: CARD_SHADOW,
  },
  // The wider border is taken from the padding, so that selecting a pack moves nothing.
  selected: { borderWidth: 2, paddingHorizontal: SPACING.lg - 1, paddingVertical: SPACING.md - 1 },
  labels: { flex: 1, gap: 2 },
  skeleton: { minHeight: PACK_HEIGHT },
});
