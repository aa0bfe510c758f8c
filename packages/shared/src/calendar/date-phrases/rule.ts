import type { DateUnit } from '../../languages/date-phrase-table';
import type { DateContext, DateExpression } from './date-expression';

export type SymbolValue = number | DateUnit | DateExpression;

/** The values of the symbols in a matched phrase, by type and in text order. */
export interface RuleInput extends DateContext {
  counts: number[];
  units: DateUnit[];
  dates: DateExpression[];
}

export interface Rule {
  /** The name by which the phrases of later passes refer to a match, such as `{month}`. */
  symbol: string;
  phrases: string[];
  /** Returns null when the words name nothing, as in "32 May". Absent for a bare marker. */
  evaluate?: (input: RuleInput) => SymbolValue | null;
}

export const DATE_SYMBOL = '{date}';
