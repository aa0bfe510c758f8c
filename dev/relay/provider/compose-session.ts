import { foldText, type CoachReply, type CoachRequest } from '@sotto/shared';

import { PHRASEBOOKS } from './phrasebooks';
import { findTopics, joinParagraphs, listQuotes, scoreSalience } from './text';

type SessionText = Omit<CoachReply, 'isCrisis' | 'creditsCharged'>;

export function composeSession({ focus, entries, recurringPhrases }: CoachRequest): SessionText {
  const { session, skills } = PHRASEBOOKS[focus.lang];
  const { question, tryItem, noticeItem } = skills[focus.skill];
  const texts = entries.map(({ text }) => text);
  const [phrase] = recurringPhrases;

  const candidates = listQuotes(texts);
  const firstQuote =
    candidates.find((quote) => phrase && foldText(quote).includes(foldText(phrase.text))) ??
    candidates[0];
  const [secondQuote] = candidates
    .filter((quote) => quote !== firstQuote)
    .sort((left, right) => scoreSalience(right, focus.lang) - scoreSalience(left, focus.lang));
  const isPhraseExact = phrase && texts.some((text) => text.includes(phrase.text));
  const quotes = [firstQuote, secondQuote, isPhraseExact ? phrase.text : undefined];

  const firstParagraph = [
    session.open(firstQuote),
    phrase ? session.nameRepeat(phrase.text, phrase.dayKeys.length) : session.dwell,
  ];
  const secondParagraph = [secondQuote && session.connect(secondQuote), question];
  return {
    reflection: joinParagraphs([firstParagraph, secondParagraph], focus.lang),
    tryItem,
    noticeItem,
    quotes: [...new Set(quotes)].filter((quote) => quote !== undefined),
    summary: session.summarize(firstQuote),
    topics: findTopics(texts.join('\n'), focus.lang).map(({ keyword }) => keyword),
  };
}

export function composeCrisisSession({ focus }: CoachRequest): SessionText {
  return { ...PHRASEBOOKS[focus.lang].crisis, quotes: [], topics: [] };
}
