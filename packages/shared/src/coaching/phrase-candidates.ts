import { foldForMatching } from '../text/fold-for-matching';
import type { PhraseGrammar, TokenRole } from './phrase-grammar';

const MAX_PHRASE_TOKEN_COUNT = 6;
const MIN_PHRASE_WEIGHT = 2;

export interface Token {
  text: string;
  foldedText: string;
  role: TokenRole;
}

export interface PhraseCandidate {
  tokens: Token[];
  /** The number of tokens that are not filler. */
  weight: number;
}

/** A prefix tree of folded tokens. The path to a node spells its `candidate`, if it has one. */
export interface CandidateTree {
  children?: Map<string, CandidateTree>;
  candidate?: PhraseCandidate;
}

/** Indexes every run of words in `text` that would read as a phrase. */
export function buildCandidateTree(text: string, grammar: PhraseGrammar): CandidateTree {
  const tokens = parseTokens(text, grammar);
  const root: CandidateTree = {};
  tokens.forEach(({ role }, index) => {
    if (role === 'filler' || tokens[index - 1]?.role === 'qualifier') return;
    addCandidates(root, tokens.slice(index, index + MAX_PHRASE_TOKEN_COUNT + 1));
  });
  return root;
}

/** Returns the candidates of `tree` that occur in `text`, in one pass over its tokens. */
export function findCandidates(
  tree: CandidateTree,
  text: string,
  grammar: PhraseGrammar,
): Set<PhraseCandidate> {
  const candidates = new Set<PhraseCandidate>();
  const words = grammar.splitTokens(foldForMatching(text));
  for (let start = 0; start < words.length; start += 1) {
    let node = tree.children?.get(words[start] ?? '');
    if (!node || grammar.qualifiers.has(words[start - 1] ?? ' ')) continue;
    for (let index = start + 1; node; index += 1) {
      if (node.candidate) candidates.add(node.candidate);
      node = node.children?.get(words[index] ?? '');
    }
  }
  return candidates;
}

function parseTokens(text: string, grammar: PhraseGrammar): Token[] {
  // Folding is the slow step, and most words of a long day occur more than once.
  const tokensByText = new Map<string, Token>();
  return grammar.splitTokens(text).map((tokenText) => {
    const knownToken = tokensByText.get(tokenText);
    if (knownToken) return knownToken;
    const foldedText = foldForMatching(tokenText);
    const token = { text: tokenText, foldedText, role: grammar.getRole(foldedText) };
    tokensByText.set(tokenText, token);
    return token;
  });
}

/** Adds the phrases that start at the first of `tokens`. */
function addCandidates(root: CandidateTree, tokens: Token[]): void {
  let node = root;
  let weight = 0;
  let hasContent = false;
  for (let index = 0; index < MAX_PHRASE_TOKEN_COUNT; index += 1) {
    const token = tokens[index];
    if (!token || token.role === 'boundary') return;
    node = getOrAddChild(node, token.foldedText);
    if (token.role !== 'filler') weight += 1;
    hasContent ||= token.role === 'content';
    if (hasContent && weight >= MIN_PHRASE_WEIGHT && canEndPhrase(token, tokens[index + 1])) {
      node.candidate ??= { tokens: tokens.slice(0, index + 1), weight };
    }
  }
}

/** Any word can close a clause, as in "the meeting ran over". */
function canEndPhrase({ role }: Token, nextToken: Token | undefined): boolean {
  return role === 'content' || role === 'repetition' || !nextToken || nextToken.role === 'boundary';
}

function getOrAddChild(node: CandidateTree, word: string): CandidateTree {
  node.children ??= new Map();
  const child = node.children.get(word) ?? {};
  node.children.set(word, child);
  return child;
}
