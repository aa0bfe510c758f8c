// An interpreter scans for one range of characters faster than for several.
const NON_ASCII_RUN_PATTERN = /[\u0080-\uffff]+/g;

/** Spelling variants that Unicode normalization keeps apart. */
const REPLACEMENTS: Record<string, string> = {
  '’': "'",
  '‘': "'",
  ʼ: "'",
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ς: 'σ',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

// In European text most runs are a single character, and the same few recur.
const foldingsByCharacter = new Map<string, string>();

/** Removes differences of case, accents, character width and apostrophe style, for matching. */
export function foldForMatching(text: string): string {
  return text.replace(NON_ASCII_RUN_PATTERN, foldRunCached).toLowerCase().replaceAll('`', "'");
}

function foldRunCached(run: string): string {
  if (run.length > 1) return foldRun(run);
  let folded = foldingsByCharacter.get(run);
  if (folded === undefined) {
    folded = foldRun(run);
    foldingsByCharacter.set(run, folded);
  }
  return folded;
}

function foldRun(run: string): string {
  return run
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}
