import { foldText, type AskReply, type AskRequest, type LanguageCode } from '@sotto/shared';

import { PHRASEBOOKS } from './phrasebooks';
import {
  findTopics,
  formatDay,
  joinParagraphs,
  shortenToQuote,
  splitSentences,
  splitWords,
} from './text';

const MAX_WHOLE_SENTENCE_LENGTH = 240;
const STEM_LENGTH = 4;

/** A sentence is cited only if it scores at least this share of the best one. */
const MIN_SCORE_RATIO = 0.6;

const WEIGHTS = { keyword: 4, placeName: 3, topic: 2 };

export function composeAnswer(request: AskRequest): Pick<AskReply, 'answer' | 'citedDayKeys'> {
  const { question, entries, referenceDayKey } = request;
  const { lang } = request.focus;
  const { ask, citations } = PHRASEBOOKS[lang];

  const scoreSentence = createSentenceScorer(question, lang);
  const ranked = entries
    .flatMap(({ dayKey, text }) =>
      splitSentences(text).map((sentence) => ({
        dayKey,
        sentence,
        score: scoreSentence(sentence),
      })),
    )
    .sort((left, right) => right.score - left.score);
  const bestScore = ranked[0]?.score ?? 0;
  const cited = ranked
    .filter(({ score }) => score >= bestScore * MIN_SCORE_RATIO)
    .filter(({ dayKey }, index, all) => all.findIndex((item) => item.dayKey === dayKey) === index)
    .slice(0, citations.length)
    .sort((left, right) => left.dayKey.localeCompare(right.dayKey));

  const evidence = cited.map(({ dayKey, sentence }, index) => {
    const quote =
      sentence.length <= MAX_WHOLE_SENTENCE_LENGTH ? sentence : shortenToQuote(sentence);
    return citations[index]?.(formatDay(dayKey, referenceDayKey, lang), quote);
  });
  const isUnanswered = bestScore === 0 && listKeywordStems(question, lang).length > 0;
  return {
    answer: joinParagraphs([[isUnanswered ? ask.noMatch : ask.match, ...evidence]], lang),
    citedDayKeys: cited.map(({ dayKey }) => dayKey),
  };
}

/** Scores shared keywords, then a place name if the question asks where, then shared topics. */
function createSentenceScorer(question: string, lang: LanguageCode): (sentence: string) => number {
  const { wherePattern, placeNamePattern } = PHRASEBOOKS[lang].ask;
  const questionStems = listKeywordStems(question, lang);
  const questionTopics = findTopics(question, lang);
  const isAskingWhere = wherePattern.test(question);

  return (sentence) => {
    const stems = listKeywordStems(sentence, lang);
    const keywordCount = questionStems.filter((stem) => stems.includes(stem)).length;
    const topicCount = questionTopics.filter(({ pattern }) => pattern.test(sentence)).length;
    const placeNameCount = isAskingWhere && placeNamePattern.test(sentence) ? 1 : 0;
    return (
      keywordCount * WEIGHTS.keyword +
      placeNameCount * WEIGHTS.placeName +
      topicCount * WEIGHTS.topic
    );
  };
}

function listKeywordStems(text: string, lang: LanguageCode): string[] {
  const ignoredWords = foldText(PHRASEBOOKS[lang].ask.ignoredWords).split(' ');
  const stems = splitWords(foldText(text))
    // Short words, and Japanese words in hiragana alone, are mostly grammar.
    .filter((word) => /^[a-z]{3}|\p{Script=Han}|\p{Script=Katakana}/u.test(word))
    .filter((word) => !ignoredWords.includes(word))
    .map((word) => word.slice(0, STEM_LENGTH));
  return [...new Set(stems)];
}
