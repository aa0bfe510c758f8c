import type { Entry, Session } from '@sotto/shared';

export type SampleEntry = [time: string, source: Entry['source'], text: string];

/** The quotes of a session are the parts of its reflection between curly quotation marks. */
export type SampleSession = Pick<
  Session,
  'reflection' | 'tryItem' | 'noticeItem' | 'summary' | 'topics'
>;

/** The text names no weekday or season, because the diary moves with the current day. */
export interface SampleDay {
  daysAgo: number;
  entries: SampleEntry[];
  session?: SampleSession;
}
