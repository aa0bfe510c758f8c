import { DATE_PHRASE_TABLES } from '../../languages/date-phrase-tables';
import type { LanguageCode } from '../../languages/language-code';
import {
  addPhrase,
  END_SYMBOL,
  isClauseEnd,
  matchPhrases,
  type PhraseGraph,
  type Terminal,
} from '../../languages/phrase-graph';
import { foldForMatching } from '../../text/fold-for-matching';
import type { DateContext } from './date-expression';
import { createGrammar } from './grammar';
import type { Rule, RuleInput, SymbolValue } from './rule';

export const EXCLUSION_SYMBOL = '{exclusion}';

type Pass = PhraseGraph<{ rule: Rule; rank: number }>;

const passesByLanguage = new Map<LanguageCode, Pass[]>();

// Folding lowers the case of symbol names too, so rule symbols are compared in lower case.
function compilePass(rules: Rule[]): Pass {
  const pass: Pass = {};
  rules
    .flatMap((rule) => rule.phrases.map((phrase) => ({ rule, phrase })))
    .forEach(({ rule, phrase }, rank) => addPhrase(pass, foldForMatching(phrase), { rule, rank }));
  return pass;
}

function getPasses(lang: LanguageCode): Pass[] {
  let passes = passesByLanguage.get(lang);
  if (!passes) {
    const table = DATE_PHRASE_TABLES[lang];
    const exclusionRule = { symbol: EXCLUSION_SYMBOL, phrases: table.exclusions };
    passes = [...createGrammar(table), [exclusionRule]].map(compilePass);
    passesByLanguage.set(lang, passes);
  }
  return passes;
}

function listTokenTerminals(token: string | undefined): Terminal<SymbolValue>[] {
  const terminals: Terminal<SymbolValue>[] = [];
  if (isClauseEnd(token)) terminals.push({ symbol: END_SYMBOL, tokenCount: 0 });
  if (token === undefined) return terminals;

  terminals.push({ symbol: token, tokenCount: 1 });
  if (/^\d{1,4}$/.test(token)) {
    terminals.push({ symbol: '{digits}', tokenCount: 1, value: Number(token) });
  }
  return terminals;
}

function createRuleInput(values: SymbolValue[], context: DateContext): RuleInput {
  return {
    ...context,
    counts: values.filter((value) => typeof value === 'number'),
    units: values.filter((value) => typeof value === 'string'),
    dates: values.filter((value) => typeof value === 'object'),
  };
}

/** Returns, for each index of `tokens`, every symbol of the grammar that starts there. */
export function parseTokens(
  tokens: string[],
  lang: LanguageCode,
  context: DateContext,
): Terminal<SymbolValue>[][] {
  const terminalsByIndex = [...tokens, undefined].map(listTokenTerminals);

  for (const pass of getPasses(lang)) {
    const matches = matchPhrases(pass, terminalsByIndex);
    matches.sort((left, right) => left.label.rank - right.label.rank);

    for (const { label, startIndex, endIndex, values } of matches) {
      const terminals = terminalsByIndex[startIndex] ?? [];
      const symbol = label.rule.symbol.toLowerCase();
      const tokenCount = endIndex - startIndex;
      if (terminals.some((other) => other.symbol === symbol && other.tokenCount === tokenCount)) {
        continue;
      }
      const value = label.rule.evaluate?.(createRuleInput(values, context));
      if (value === null) continue;
      if (typeof value === 'object' && !value.resolve(context.referenceDayKey)) continue;
      terminals.push({ symbol, tokenCount, value });
    }
  }
  return terminalsByIndex;
}
