import type { DayKey, ReviewReply, ReviewRequest } from '@sotto/shared';

import { REPLY_TEMPLATES } from './templates';
import { formatDay, isFirstOfDay, joinParagraphs, listQuotes, scoreSalience } from './text';

const MAX_THEME_COUNT = 3;

interface DatedQuote {
  dayKey: DayKey;
  quote: string;
}

export function composeReview(request: ReviewRequest): Pick<ReviewReply, 'text' | 'themes'> {
  const { focus, kind, days, periodEnd } = request;
  const { review, skills, topics, citations } = REPLY_TEMPLATES[focus.lang];
  const quotes = days
    .flatMap(({ dayKey, text, summary }) =>
      listQuotes([text || (summary ?? '')]).map((quote) => ({ dayKey, quote })),
    )
    .sort(
      (left, right) =>
        scoreSalience(right.quote, focus.lang) - scoreSalience(left.quote, focus.lang),
    );
  const themeGroups = topics
    .map(({ theme, pattern }) => ({
      theme,
      quotes: quotes.filter(({ quote }) => pattern.test(quote)),
    }))
    .filter((group) => group.quotes.length > 0)
    .sort((left, right) => countDays(right.quotes) - countDays(left.quotes))
    .slice(0, MAX_THEME_COUNT);
  const [mainGroup = { theme: review.defaultTheme, quotes }, ...otherGroups] = themeGroups;

  const [firstQuote, lastQuote] = mainGroup.quotes
    .filter(isFirstOfDay)
    .slice(0, 2)
    .sort((left, right) => left.dayKey.localeCompare(right.dayKey));
  const otherQuote = [...otherGroups.flatMap((group) => group.quotes), ...quotes].find(
    ({ dayKey }) => dayKey !== firstQuote?.dayKey && dayKey !== lastQuote?.dayKey,
  );
  const citeQuote = (item: DatedQuote | undefined, index: number): string | undefined =>
    item && citations[index]?.(formatDay(item.dayKey, periodEnd, focus.lang), item.quote);

  const paragraphs = [
    [review.opening[kind], citeQuote(firstQuote, 0), citeQuote(lastQuote, 1)],
    otherQuote ? [review.contrast, citeQuote(otherQuote, 0)] : [],
    [review.closing[kind], skills[focus.skill].question],
  ];
  return {
    text: joinParagraphs(paragraphs, focus.lang),
    themes: [mainGroup, ...otherGroups].map(({ theme }) => theme),
  };
}

function countDays(quotes: DatedQuote[]): number {
  return quotes.filter(isFirstOfDay).length;
}
