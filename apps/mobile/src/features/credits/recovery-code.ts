const GROUP_PATTERN = /.{4}/g;
const UUID_PARTS_PATTERN = /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/;
// U+30FC is what a Japanese keyboard types for a dash.
const SEPARATOR_PATTERN = /[\s\p{P}\p{Cf}\u2212\u30fc]/gu;

/** Returns the install id as eight groups of four characters, for reading and typing. */
export function splitRecoveryCode(installId: string): string[] {
  return installId.replaceAll('-', '').toUpperCase().match(GROUP_PATTERN) ?? [];
}

/** Returns the install id that `text` spells, or null unless it has 32 hexadecimal digits. */
export function parseRecoveryCode(text: string): string | null {
  const digits = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(SEPARATOR_PATTERN, '')
    // A code has no O, I or L, so these are misread digits.
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');
  return UUID_PARTS_PATTERN.exec(digits)?.slice(1).join('-') ?? null;
}
