import type { TFunction } from 'i18next';

import type { DiaryDay } from './diary-days';

/** Returns what a day holds, as the parts of a caption: `['2 entries', 'Coached']`. */
export function describeDiaryDay(t: TFunction, day: DiaryDay | undefined): string[] {
  const entryText = day?.entryCount
    ? t('common.entryCount', { count: day.entryCount })
    : t('history.calendar.noEntries');
  return day?.isCoached ? [entryText, t('history.calendar.coached')] : [entryText];
}
