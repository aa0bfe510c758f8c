export type DateUnit = 'day' | 'week' | 'month' | 'year';

export type Holiday =
  | 'newYear'
  | 'valentinesDay'
  | 'easter'
  | 'halloween'
  | 'christmasEve'
  | 'christmas'
  | 'newYearsEve';

/** The kinds of phrase. `calendar/date-phrases/grammar.ts` gives each one its meaning. */
type DatePhraseKind =
  | 'compoundNumber'
  | 'compoundOrdinal'
  | 'plainDate'
  | 'calendarDate'
  | 'decade'
  | 'previousOccurrence'
  | 'unitsAgo'
  | 'halfYearAgo'
  | 'fewUnitsAgo'
  | 'recentUnits'
  | 'recentFewUnits'
  | 'firstHalf'
  | 'middle'
  | 'secondHalf'
  | 'nthOccurrence'
  | 'lastOccurrence'
  | 'weekOf'
  | 'before'
  | 'after'
  | 'firstUnits'
  | 'finalUnits'
  | 'between'
  | 'since';

/**
 * How one language names dates, in the notation of `phrase-graph.ts`. A field of type string that
 * is documented with an order is a comma-separated list in that order.
 */
export interface DatePhraseTable {
  /** Articles and prepositions that may stand between the parts of any phrase. */
  fillers: string;
  /** From 1. */
  numbers: string;
  /** From 20, in steps of 10. */
  tens: string;
  /** From 1st. */
  ordinals: string;
  /** From January. */
  months: string;
  /** From Sunday. */
  weekdays: string;
  /** From spring. */
  seasons: string;
  weekend: string;
  holidays: Record<Holiday, string>;
  units: Record<DateUnit, string>;
  /** From the current period backwards, such as "today, yesterday". */
  periods: Record<DateUnit, string>;
  /** Years written as a count from a base year, which is the key. */
  yearsFromBase: Record<number, string>;
  /** Of two phrases that match the same words, the earlier one wins. */
  phrases: Record<DatePhraseKind, string[]>;
  /** A date that lies wholly inside one of these is ignored: "may" is, and "in May" is not. */
  exclusions: string[];
}
