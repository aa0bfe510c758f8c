import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/i18n';
import { usePreferences } from '@/runtime';
import { useServices } from '@/services';
import { useIsReminderBlocked } from './use-reminder-permission';
import { groupWeekdays, type WeekdayRange } from './weekdays';

const DAYS_PER_WEEK = 7;

/** Returns the setting in a few words, such as "Mon–Fri, 21:00". */
export function useReminderSummary(): string {
  const { t } = useTranslation();
  const { formatWeekdayName, formatClockTime } = useDateFormat();
  const { system } = useServices();
  const { enabled, time, weekdays } = usePreferences().reminder;
  const isBlocked = useIsReminderBlocked();

  if (!enabled) return t('common.off');
  if (isBlocked) return t('reminders.summary.denied');
  if (weekdays.length === 0) return t('reminders.summary.noDays');

  function formatRange(range: WeekdayRange): string {
    const start = formatWeekdayName(range.start, 'weekdayShort');
    const end = formatWeekdayName(range.end, 'weekdayShort');
    return range.start === range.end ? start : t('reminders.summary.dayRange', { start, end });
  }

  const days =
    weekdays.length === DAYS_PER_WEEK
      ? t('reminders.summary.everyDay')
      : groupWeekdays(weekdays, system.getLocale().weekStartsOn)
          .map(formatRange)
          .join(t('reminders.summary.daySeparator'));
  return t('reminders.summary.daysAndTime', { days, time: formatClockTime(time) });
}
