import { useQuery } from '@tanstack/react-query';

import { usePreferences } from '@/runtime';
import { useServices } from '@/services';

export const PERMISSION_QUERY_KEY = ['reminderPermission'];

/** True when reminders are on but the system does not let them appear. */
export function useIsReminderBlocked(): boolean {
  const { reminders } = useServices();
  const { reminder } = usePreferences();
  const { data: hasPermission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminders.hasPermission(),
  });
  return reminder.enabled && hasPermission === false;
}
