import type { ReminderSetting } from '@sotto/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { presentToast, useNavigateToDiary } from '@/components';
import { useAppStateListener, usePreferences } from '@/runtime';
import { useServices, type Reminders } from '@/services';
import { PERMISSION_QUERY_KEY } from './use-reminder-permission';

async function applyReminderSetting(reminders: Reminders, setting: ReminderSetting): Promise<void> {
  // iOS can reject a request from an app that has no permission.
  const isDeliverable = setting.enabled && (await reminders.hasPermission());
  await (isDeliverable
    ? reminders.schedule(setting.time, setting.weekdays)
    : reminders.cancelAll());
}

/** Keeps the phone's notifications in step with the saved setting, and opens the Diary on a tap. */
export function useReminderDelivery(): void {
  const { t, i18n } = useTranslation();
  const { reminders } = useServices();
  const navigateToDiary = useNavigateToDiary();
  const queryClient = useQueryClient();
  const { reminder } = usePreferences();
  const { mutate: applySetting } = useMutation({
    // Mutations that share a scope run in order, so the latest setting is applied last.
    scope: { id: 'reminders' },
    mutationFn: (setting: ReminderSetting) => applyReminderSetting(reminders, setting),
    onError: () => presentToast(t('reminders.scheduleFailed')),
  });

  // A scheduled notification keeps the text of the language that it was scheduled in.
  useEffect(() => applySetting(reminder), [applySetting, reminder, i18n.language]);

  // The permission or the time zone may have changed. Android does not follow the time zone itself.
  useAppStateListener('active', () => {
    void queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    applySetting(reminder);
  });

  // A tap that launches the app needs no handling, because every launch opens on the Diary.
  useEffect(() => reminders.subscribeToTaps(navigateToDiary), [reminders, navigateToDiary]);
}
