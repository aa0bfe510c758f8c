export interface SampleExchange {
  daysAgo: number;
  question: string;
  answer: string;
  citedDaysAgo: number[];
}

export const ASK_EXCHANGES: SampleExchange[] = [
  {
    daysAgo: 2,
    question: 'What did I love about Lisbon?',
    answer:
      'Mostly the parts with no plan: getting lost in Alfama, and the ferry you took just because it was leaving. You came back on it with your feet up on the rail.',
    citedDaysAgo: [13, 12],
  },
  {
    daysAgo: 1,
    question: 'What helps when work gets too much?',
    answer:
      'The river, more than anything, even for twenty minutes. At work it is one sentence, “let me check my week”. After you used it with Tom, the same yes felt completely different.',
    citedDaysAgo: [66, 41, 6],
  },
];
