const FOCUS = { lang: 'en', skill: 'boundaries', goals: ['Rest more'], introText: null };

export function buildCoachRequest(text = 'Walked by the river.', focus = {}) {
  return {
    focus: { ...FOCUS, ...focus },
    dayKey: '2027-01-11',
    entries: [{ time: '08:15', text }],
    earlierSessions: [],
    recurringPhrases: [],
  };
}

export function buildAskRequest(text = 'Spent the day in Lisbon.') {
  return {
    focus: FOCUS,
    question: 'Where did I travel last month?',
    referenceDayKey: '2027-01-11',
    entries: [{ dayKey: '2026-12-20', text }],
    earlierExchanges: [],
  };
}

export function buildReviewRequest(text = 'Walked by the river.', kind = 'week') {
  return {
    focus: FOCUS,
    kind,
    periodStart: '2027-01-04',
    periodEnd: '2027-01-10',
    days: [{ dayKey: '2027-01-05', text, summary: null }],
    earlierReviews: [],
  };
}
