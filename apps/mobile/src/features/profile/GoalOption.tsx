import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconDisc, OptionCard, Text } from '@/components';
import { SPACING } from '@/theme';

interface GoalOptionProps {
  goal: string;
  isSelected: boolean;
  onPress: () => void;
}

export function GoalOption({ goal, isSelected, onPress }: GoalOptionProps): ReactElement {
  return (
    <OptionCard
      role="checkbox"
      label={goal}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <Text variant="label" style={styles.goal}>
        {goal}
      </Text>
      {isSelected ? (
        <IconDisc glyph={Check} size={28} background="accent" color="onAccent" />
      ) : (
        <IconDisc glyph={Plus} size={28} color="textMuted" />
      )}
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  goal: { flex: 1 },
});
