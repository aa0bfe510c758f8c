import type { Weekday } from '@sotto/shared';

const WEEKDAYS: Weekday[] = [0, 1, 2, 3, 4, 5, 6];
const MIN_RANGE_LENGTH = 3;

export function listWeekdays(weekStartsOn: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(weekStartsOn), ...WEEKDAYS.slice(0, weekStartsOn)];
}

export function toggleWeekday(weekdays: Weekday[], toggledWeekday: Weekday): Weekday[] {
  return WEEKDAYS.filter((weekday) =>
    weekday === toggledWeekday ? !weekdays.includes(weekday) : weekdays.includes(weekday),
  );
}

export interface WeekdayRange {
  start: Weekday;
  end: Weekday;
}

/** Joins three or more consecutive days into one range. Any other day is a range of its own. */
export function groupWeekdays(weekdays: Weekday[], weekStartsOn: Weekday): WeekdayRange[] {
  const runs: Weekday[][] = [[]];
  for (const weekday of listWeekdays(weekStartsOn)) {
    if (weekdays.includes(weekday)) runs.at(-1)?.push(weekday);
    else runs.push([]);
  }
  return runs.flatMap((run) => {
    const [start, end] = [run.at(0), run.at(-1)];
    if (start === undefined || end === undefined) return [];
    if (run.length >= MIN_RANGE_LENGTH) return [{ start, end }];
    return run.map((weekday) => ({ start: weekday, end: weekday }));
  });
}
