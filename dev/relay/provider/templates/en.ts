import type { ReplyTemplates } from './reply-templates';

export const en: ReplyTemplates = {
  transcripts: [
    'I said yes again before I’d even looked at my week. The only quiet bit of today was the walk, and I nearly skipped it.',
    'Had lunch away from my desk for once. I forgot how much I like sitting by that window.',
    'Called my sister on the way home. We laughed about nothing for twenty minutes, and I felt lighter afterwards.',
    'I kept putting off the email all morning. When I finally wrote it, it took four minutes.',
  ],
  citations: [
    (date, quote) => `On ${date} you said “${quote}”.`,
    (date, quote) => `On ${date} it was “${quote}”.`,
    (date, quote) => `And on ${date}, “${quote}”.`,
  ],
  reflectivePattern:
    /\bI(’m| am| was)? (felt|feel|want|wish|think|noticed?|realised|love|like|miss|need|forgot|keep|kept|didn’t|don’t)\b|\bmyself\b/i,
  session: {
    formatOpening: (quote) => `One line stands out today: “${quote}”.`,
    elaboration: 'It takes a moment to say, and it seems to hold a good part of the day.',
    formatRecurrence: (phrase, dayCount) =>
      `The words “${phrase}” have now come up on ${dayCount} different days, so this may be more than a passing thought.`,
    formatConnection: (quote) =>
      `You also said “${quote}”. The two belong to the same day, and may have more to do with each other than it first seems.`,
    formatSummary: (quote) => `The day centred on “${quote}”.`,
  },
  crisis: {
    reflection:
      'What you said today matters, and it sounds like a lot to be holding.\n\nYou don’t have to hold it alone. Please talk today to someone you trust or to a crisis line, and call emergency services if you are in danger now.',
    tryItem: 'Send one person a message: “I’m having a hard day. Can we talk?”',
    noticeItem: 'Notice who or what helps you feel a little safer.',
    summary: 'A very hard day.',
  },
  skills: {
    selfAwareness: {
      question: 'What was going on in you just before the moments you chose to mention?',
      tryItem:
        'Once tomorrow, stop between two tasks and finish this sentence out loud: “Right now I feel…”',
      noticeItem: 'Notice what happens just before your mood shifts.',
    },
    selfCompassion: {
      question: 'How would you tell this if it had happened to a friend?',
      tryItem:
        'When something goes wrong tomorrow, say to yourself the first thing you would say to a friend.',
      noticeItem: 'Notice the tone you use with yourself when you are running behind.',
    },
    presence: {
      question: 'Which moment were you most fully there for?',
      tryItem: 'Pick one ordinary minute tomorrow and name three things you can hear.',
      noticeItem: 'Notice where your attention goes when nothing is asking for it.',
    },
    boundaries: {
      question: 'What would you keep for yourself if nobody minded?',
      tryItem:
        'The next time someone asks for your time, say “Let me check and come back to you”, and then really check.',
      noticeItem: 'Notice what your body does in the second before you say yes.',
    },
    courage: {
      question: 'What would the next small step be, if it didn’t have to go well?',
      tryItem: 'Choose one thing you have been putting off and give it two minutes tomorrow.',
      noticeItem: 'Notice the moment you almost speak and then don’t.',
    },
    gratitude: {
      question: 'Which part of this would you miss if it were gone?',
      tryItem: 'Tell one person tomorrow about a small thing they did that stayed with you.',
      noticeItem: 'Notice one thing that goes right without your help.',
    },
    patience: {
      question: 'What here might simply need more time than you have given it?',
      tryItem:
        'The next time you have to wait, leave your phone in your pocket for three slow breaths.',
      noticeItem: 'Notice where in your body hurry shows up first.',
    },
    clarity: {
      question: 'If only one of these things mattered, which would it be?',
      tryItem: 'Before you start tomorrow, say in one sentence what would make the day enough.',
      noticeItem: 'Notice when you say “should”, and whose voice it is.',
    },
  },
  ask: {
    match: 'Here is what you said about it.',
    noMatch: 'I didn’t find that in the entries I looked at. This comes closest.',
    ignoredWords:
      'what when where who why how which was were did does have has had been the and for with about that this these any ever often most last past next day days week weekend month year today yesterday ago recently lately say said talk mention feel felt like things going stood out mind mattered happened well from you',
    wherePattern: /\bwhere\b/i,
    placeNamePattern:
      /\b(in|around|visited|(went|go|going|flew|drove|trip|train|flight) to) \p{Lu}\p{Ll}+/u,
  },
  review: {
    opening: {
      week: 'One subject stands out when the week is read as a whole.',
      month: 'Seen from a step back, the month keeps returning to one subject.',
    },
    contrast: 'Something else ran alongside it, more quietly.',
    closing: {
      week: 'None of this has to be settled before the new week starts.',
      month:
        'What changed may be less the days themselves than what you notice in them. Here is a question to take into the next month.',
    },
    defaultTheme: 'Everyday moments',
  },
  topics: [
    {
      keyword: 'boundaries',
      theme: 'Saying yes, saying no',
      pattern: /\b(said|say|saying) (yes|no)\b|agreed to/i,
    },
    {
      keyword: 'outdoors',
      theme: 'Time outside',
      pattern: /\b(walk|river|park\b|garden|running|swim|outside)/i,
    },
    {
      keyword: 'work',
      theme: 'The pace of work',
      pattern: /\b(work|meeting|deadline|email|desk|projects?\b|office)/i,
    },
    {
      keyword: 'family',
      theme: 'Staying close to family',
      pattern: /\b(family|mum|mom|mother|dad|father|sister|brother)\b/i,
    },
    {
      keyword: 'friends',
      theme: 'Time with friends',
      pattern: /\b(friend|dinner with|coffee with)/i,
    },
    { keyword: 'sleep', theme: 'Sleep and rest', pattern: /\b(sleep|slept|tired|rest\b|bed\b)/i },
    {
      keyword: 'travel',
      theme: 'Time away',
      pattern: /\b(travel|trip\b|flight|flew|landed|airport|hotel|holiday|vacation)/i,
    },
  ],
};
