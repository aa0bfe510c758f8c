import type { Review } from '@sotto/shared';

export type SampleReview = Pick<Review, 'text' | 'themes'>;

/**
 * Each covers the week that holds `daysAgo`, and speaks of that day's events alone, because the
 * week's other days depend on the current weekday. The last full week reaches 13 days back.
 */
export const WEEK_REVIEWS: (SampleReview & { daysAgo: number })[] = [
  {
    daysAgo: 41,
    text: 'This was the week you asked for time. Priya brought the newsletter, you said that you would check your week, and the answer you came back with was no.\n\nYour heart treated it as an emergency and nobody else did. The newsletter went to Marcus and the museum opened as usual. It may take more than one such day before your body believes it.',
    themes: ['Asking for time', 'Nerves', 'Work'],
  },
  {
    daysAgo: 34,
    text: 'A twelve-pound projector gave you the evening that this week turned on. Among hundreds of harbours you found your mum at your own age, feet up, eyes shut.\n\nShe called resting a habit, and said that she had lost it. You have mostly spoken of your busyness as something that belongs to the museum. On the landing it looked older than that, and more like something handed down.',
    themes: ['Mum', 'Rest', 'Old photographs'],
  },
  {
    daysAgo: 22,
    text: 'The labels are finished, and the last of them were written behind a shut door. When Tom knocked you gave him a time, and by then he no longer needed you.\n\nYou have often stepped in before anyone could find out whether they would manage. This week someone found out. Afterwards you took the news to the river, which is becoming the place where your days get told.',
    themes: ['Finishing', 'A shut door', 'The river'],
  },
  {
    daysAgo: 14,
    text: 'You went to Lisbon without the laptop, and arrived a little ahead of your habits. At the gate you were still with the loan forms, and at dinner your hand kept going to a phone with nothing on it.\n\nWhat you described, though, was all outside you: steps, roofs, washing, a strip of water. With no one asking you for anything, your attention went straight out of the window.',
    themes: ['Lisbon', 'Switching off', 'Attention'],
  },
];

/** Covers the month before the last full one, so it keeps to threads that run through the diary. */
export const MONTH_REVIEW: SampleReview = {
  text: 'This month you began to catch the yes as it happens. It comes fast, often before the question has finished, and the cost arrives later: in the early morning, or in time that was meant for someone you love.\n\nTwo things ran alongside it. One is the river, where nobody can ask you for anything and your sentences slow down. The other is your mum. The calls go best when you are doing nothing else and have nothing to fix.\n\nYou don’t sound like someone who wants to help less. You sound like someone who would like to be asked, and then to have a moment to answer.',
  themes: ['The quick yes', 'The river', 'Calls with Mum'],
};
