import type { Weekday } from '@sotto/shared';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale, HapticEffect, System } from '@/services';

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  selection: () => Haptics.selectionAsync(),
};

const EXPO_MONDAY = 2;

function getLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: locales[0].regionCode,
    uses24HourClock: calendar.uses24hourClock ?? true,
    // Expo counts Sunday as 1.
    weekStartsOn: ((calendar.firstWeekday ?? EXPO_MONDAY) - 1) as Weekday,
  };
}

export const system: System = {
  createId: randomUUID,
  getLocale,
  openSettings,
  async openUrl(url) {
    await openURL(url);
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  playHaptic(effect) {
    void HAPTIC_EFFECTS[effect]();
  },
};
