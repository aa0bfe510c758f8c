import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { RADII, SPACING, useColors } from '@/theme';

export const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.diary', icon: BookOpen },
  { routeName: 'ask', labelKey: 'common.tabs.ask', icon: MessageCircle },
  { routeName: 'reviews', labelKey: 'common.tabs.reviews', icon: Layers },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: Settings2 },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tab
          key={routeName}
          label={t(labelKey)}
          icon={icon}
          isActive={routeName === activeRouteName}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  label: string;
  icon: LucideIcon;
  isActive: boolean;
  onPress: () => void;
}

function Tab({ label, icon, isActive, onPress }: TabProps): ReactElement {
  const { accentTint } = useColors();
  const color = isActive ? 'text' : 'textMuted';
  return (
    <Touchable
      label={label}
      role="tab"
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isActive && { backgroundColor: accentTint }]}>
        <Icon glyph={icon} size={22} color={color} />
      </View>
      <Text variant="labelTiny" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
});
