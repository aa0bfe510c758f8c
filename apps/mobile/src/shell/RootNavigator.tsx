import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useReminderDelivery } from '@/features/reminders';
import { i18n } from '@/i18n';
import { useProfile } from '@/runtime';
import { useStackOptions } from './StackLayout';

/** Routes outside the two guarded groups, such as crisis help, are open before onboarding too. */
export function RootNavigator(): ReactElement {
  const { onboarded, lang } = useProfile();
  useReminderDelivery();

  useEffect(() => {
    void i18n.changeLanguage(lang);
  }, [lang]);

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
