/**
 * Compiles and matches the notation of the date and crisis phrase lists:
 *
 *   (a|b c)   one of the alternatives
 *   [a|b c]   one of the alternatives, or nothing
 *   {name}    a symbol that the caller recognises, such as {month}
 *   stem*     a word that starts with the stem, also recognised by the caller
 *
 * All phrases share one acyclic graph, so the cost of a match does not grow with their number.
 */

/** In folded text: a Latin word, a number or one other character, so Japanese needs no segmenter. */
export const TOKEN_PATTERN = /[a-zø]+|\d+|[^\s']/g;
const NOTATION_PATTERN = new RegExp(`\\{\\w+\\}|[a-z]+\\*|${TOKEN_PATTERN.source}`, 'g');

/** A token with this symbol may be skipped between two parts of any phrase. */
export const FILLER_SYMBOL = '{filler}';
/** Takes no token, and matches where a clause ends. */
export const END_SYMBOL = '{end}';
const MAX_CONSECUTIVE_FILLERS = 4;

export interface PhraseGraph<Label> {
  edges?: Map<string, PhraseGraph<Label>[]>;
  /** The labels of the phrases that end at this node. */
  labels?: Label[];
}

/** One interpretation of the tokens that start at some index. */
export interface Terminal<Value> {
  symbol: string;
  tokenCount: number;
  value?: Value;
}

export interface TokenSpan {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

interface PhraseMatch<Label, Value> extends TokenSpan {
  label: Label;
  /** The values of the matched terminals, in text order. */
  values: Value[];
}

function addEdges<Label>(sources: PhraseGraph<Label>[], symbol: string): PhraseGraph<Label> {
  const target: PhraseGraph<Label> = {};
  for (const source of sources) {
    source.edges ??= new Map();
    const targets = source.edges.get(symbol);
    if (targets) targets.push(target);
    else source.edges.set(symbol, [target]);
  }
  return target;
}

/** `phrase` must be folded in the same way as the text that it will be matched against. */
export function addPhrase<Label>(graph: PhraseGraph<Label>, phrase: string, label: Label): void {
  const openGroups: { starts: PhraseGraph<Label>[]; ends: PhraseGraph<Label>[] }[] = [];
  let nodes = [graph];

  for (const symbol of `(${phrase})`.match(NOTATION_PATTERN) ?? []) {
    const group = openGroups[openGroups.length - 1];
    if (symbol === '(' || symbol === '[') {
      openGroups.push({ starts: nodes, ends: symbol === '[' ? [...nodes] : [] });
    } else if (!group) {
      throw new Error(`phrase closes a bracket that is not open: "${phrase}"`);
    } else if (symbol === '|') {
      group.ends.push(...nodes);
      nodes = group.starts;
    } else if (symbol === ')' || symbol === ']') {
      nodes = [...group.ends, ...nodes];
      openGroups.pop();
    } else {
      nodes = [addEdges(nodes, symbol)];
    }
  }

  if (openGroups.length > 0) throw new Error(`phrase leaves a bracket open: "${phrase}"`);
  for (const node of nodes) (node.labels ??= []).push(label);
}

/** Returns every match in the text, given the terminals that start at each token index. */
export function matchPhrases<Label, Value>(
  graph: PhraseGraph<Label>,
  terminalsByIndex: Terminal<Value>[][],
): PhraseMatch<Label, Value>[] {
  const matches: PhraseMatch<Label, Value>[] = [];
  let startIndex = 0;

  function followEdges(
    node: PhraseGraph<Label>,
    index: number,
    values: Value[],
    skippableCount: number,
  ): void {
    const terminals = terminalsByIndex[index];
    if (!node.edges || !terminals) return;

    for (const { symbol, tokenCount, value } of terminals) {
      const endIndex = index + tokenCount;
      if (symbol === FILLER_SYMBOL && skippableCount > 0) {
        followEdges(node, endIndex, values, skippableCount - 1);
      }
      const targets = node.edges.get(symbol);
      if (!targets) continue;

      const nextValues = value === undefined ? values : [...values, value];
      for (const target of targets) {
        target.labels?.forEach((label) => {
          matches.push({ label, startIndex, endIndex, values: nextValues });
        });
        followEdges(target, endIndex, nextValues, MAX_CONSECUTIVE_FILLERS);
      }
    }
  }

  for (; startIndex < terminalsByIndex.length; startIndex++) followEdges(graph, startIndex, [], 0);
  return matches;
}

/** Accepts undefined, the token past the end of the text. */
export function isClauseEnd(token: string | undefined): boolean {
  return token === undefined || '.,;:?!。、」)'.includes(token);
}
