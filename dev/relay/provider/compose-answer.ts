import { foldForMatching, type AskReply, type AskRequest, type LanguageCode } from '@sotto/shared';

import { REPLY_TEMPLATES } from './templates';
import {
  findTopics,
  formatDay,
  isFirstOfDay,
  joinParagraphs,
  scoreSalience,
  shortenToQuote,
  splitSentences,
  splitWords,
} from './text';

const MAX_WHOLE_SENTENCE_LENGTH = 200;
const STEM_LENGTH = 5;

/** A sentence is cited only if its relevance is at least this share of the best one's. */
const MIN_RELEVANCE_RATIO = 0.7;

const WEIGHTS = { name: 8, keyword: 4, placeName: 3, topic: 2, properNoun: 1 };

const PROPER_NOUN_PATTERN = / \p{Lu}\p{Ll}{2}|\p{Script=Katakana}{3}/u;

export function composeAnswer(request: AskRequest): Pick<AskReply, 'answer' | 'citedDayKeys'> {
  const { entries, referenceDayKey } = request;
  const { lang } = request.focus;
  const { ask, citations } = REPLY_TEMPLATES[lang];
  const monthPattern = buildMonthPattern(lang);
  const question = request.question.replace(monthPattern, '');

  const scoreRelevance = createRelevanceScorer(question, lang);
  const rankedSentences = entries
    .flatMap(({ dayKey, text }) =>
      splitSentences(text).map((sentence) => ({
        dayKey,
        sentence,
        relevance: scoreRelevance(sentence.replace(monthPattern, '')),
        salience: scoreSalience(sentence, lang),
      })),
    )
    .sort((left, right) => right.relevance - left.relevance || right.salience - left.salience);
  const bestRelevance = rankedSentences[0]?.relevance ?? 0;
  const citedSentences = rankedSentences
    .filter(({ relevance }) => relevance >= bestRelevance * MIN_RELEVANCE_RATIO)
    .filter(isFirstOfDay)
    .slice(0, citations.length)
    .sort((left, right) => left.dayKey.localeCompare(right.dayKey));

  const evidence = citedSentences.map(({ dayKey, sentence }, index) => {
    const quote =
      sentence.length <= MAX_WHOLE_SENTENCE_LENGTH ? sentence : shortenToQuote(sentence);
    return citations[index]?.(formatDay(dayKey, referenceDayKey, lang), quote);
  });
  const isUnanswered = bestRelevance === 0 && listKeywords(question, lang).length > 0;
  return {
    answer: joinParagraphs([[isUnanswered ? ask.noMatch : ask.match, ...evidence]], lang),
    citedDayKeys: citedSentences.map(({ dayKey }) => dayKey),
  };
}

/** Scores shared names and keywords, a place name if the question asks where, and shared topics. */
function createRelevanceScorer(question: string, lang: LanguageCode): (sentence: string) => number {
  const { wherePattern, placeNamePattern } = REPLY_TEMPLATES[lang].ask;
  const keywords = listKeywords(question, lang);
  const topics = findTopics(question, lang);
  const isAskingWhere = wherePattern.test(question);

  return (sentence) => {
    const stems = splitWords(sentence).map(getStem);
    const keywordScore = keywords
      .filter((keyword) => stems.includes(getStem(keyword)))
      .map((keyword) => (/^\p{Lu}/u.test(keyword) ? WEIGHTS.name : WEIGHTS.keyword))
      .reduce((total, weight) => total + weight, 0);
    const topicCount = topics.filter(({ pattern }) => pattern.test(sentence)).length;
    const placeScore =
      Number(placeNamePattern.test(sentence)) * WEIGHTS.placeName +
      Number(PROPER_NOUN_PATTERN.test(sentence)) * WEIGHTS.properNoun;
    return keywordScore + topicCount * WEIGHTS.topic + (isAskingWhere ? placeScore : 0);
  };
}

function listKeywords(question: string, lang: LanguageCode): string[] {
  const ignoredWords = foldForMatching(REPLY_TEMPLATES[lang].ask.ignoredWords).split(' ');
  return splitWords(question).filter((word) => {
    const foldedWord = foldForMatching(word);
    // Short words, and Japanese words in hiragana alone, are mostly grammar.
    const isContentWord = /^[a-z]{3}|\p{Script=Han}|\p{Script=Katakana}/u.test(foldedWord);
    return isContentWord && !ignoredWords.includes(foldedWord);
  });
}

function getStem(word: string): string {
  return foldForMatching(word).slice(0, STEM_LENGTH);
}

/** The app has already selected the entries by date, and a month is neither keyword nor place. */
function buildMonthPattern(lang: LanguageCode): RegExp {
  const { format } = new Intl.DateTimeFormat(lang, { month: 'long' });
  const names = Array.from({ length: 12 }, (_, index) => format(new Date(2000, index)));
  return new RegExp(`\\b(${names.join('|')})(?![a-z])`, 'g');
}
