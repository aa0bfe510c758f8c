import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, useColors } from '@/theme';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHOICE_SIZE = 24;

interface RowContentProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** The current setting. It moves beneath the label when both do not fit on one line. */
  value?: string;
}

function RowContent(props: RowContentProps & { children?: ReactNode }): ReactElement {
  const { label, description, icon, isDestructive, value, children } = props;
  return (
    <>
      {icon && <Icon glyph={icon} color={isDestructive ? 'dangerText' : 'textMuted'} />}
      <View style={styles.labels}>
        <View style={styles.firstLine}>
          <Text variant="label" color={isDestructive ? 'dangerText' : 'text'} style={styles.text}>
            {label}
          </Text>
          {value && (
            <Text variant="caption" color="textMuted" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {children}
    </>
  );
}

/** States something, and is no control. */
export function FactRow(content: RowContentProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <RowContent {...content} />
    </View>
  );
}

interface PressableRowProps extends RowContentProps {
  onPress: () => void;
  hasChevron?: boolean;
}

export function PressableRow(props: PressableRowProps): ReactElement {
  const { onPress, hasChevron = true, ...content } = props;
  return (
    <Touchable
      label={content.value ? `${content.label}, ${content.value}` : content.label}
      accessibilityHint={content.description}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content}>
        {hasChevron && <Icon glyph={ChevronRight} size={16} color="textMuted" />}
      </RowContent>
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

/** One option of several, of which one is selected. */
export function ChoiceRow({ isSelected, onPress, ...content }: ChoiceRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={content.label}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content}>
        {isSelected ? (
          <IconDisc glyph={Check} size={CHOICE_SIZE} background="accent" color="onAccent" />
        ) : (
          <View style={[styles.emptyChoice, { borderColor: colors.textMuted }]} />
        )}
      </RowContent>
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={content.label}
      accessibilityHint={content.description}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content}>
        <View
          style={[
            styles.track,
            isOn
              ? {
                  backgroundColor: colors.accent,
                  borderColor: colors.accent,
                  alignItems: 'flex-end',
                }
              : { backgroundColor: colors.surfaceMuted, borderColor: colors.textMuted },
          ]}
        >
          <View
            style={[styles.thumb, { backgroundColor: colors[isOn ? 'onAccent' : 'textMuted'] }]}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1, gap: 2 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
  emptyChoice: {
    width: CHOICE_SIZE,
    height: CHOICE_SIZE,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: RADII.round },
  thumb: { width: 20, height: 20, borderRadius: RADII.round },
});
