import type { SampleEntry } from './sample-day';

/** Entries on the days that "On this day" looks at. */
export const ANNIVERSARIES: { monthsAgo: number; entry: SampleEntry }[] = [
  {
    monthsAgo: 12,
    entry: [
      '22:55',
      'text',
      'Last one out of the museum again. It will calm down after this exhibition.',
    ],
  },
  {
    monthsAgo: 1,
    entry: [
      '07:35',
      'voice',
      'I’ve taped the slide of Mum to the kitchen window. For about ten minutes each morning the sun comes straight through her.',
    ],
  },
];
