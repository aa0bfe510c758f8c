import { parseRecoveryCode, splitRecoveryCode } from './recovery-code';

const INSTALL_ID = '0f1e2d3c-4b5a-4978-8695-a4b3c2d1e0ff';

test.each([
  ['the displayed groups', splitRecoveryCode(INSTALL_ID).join(' ')],
  ['the install id itself', INSTALL_ID],
  ['no separators', '0F1E2D3C4B5A49788695A4B3C2D1E0FF'],
  ['stray whitespace', ' 0f1e 2d3c\n4b5a\u00a04978  8695a4b3\tc2d1e0ff \u200b'],
  ['typographic dashes', '0F1E–2D3C—4B5A‑4978−8695ーA4B3-C2D1-E0FF'],
  ['full-width characters', '０Ｆ１Ｅ　2D3C 4B5A 4978 8695 A4B3 C2D1 E0FF'],
  ['O for 0, and I or L for 1', 'OFIE 2D3C 4B5A 4978 8695 A4B3 C2Dl EoFF'],
])('parses a code with %s', (_description, text) => {
  expect(parseRecoveryCode(text)).toBe(INSTALL_ID);
});

test.each([
  ['empty', ''],
  ['one digit short', INSTALL_ID.slice(1)],
  ['one digit too long', `${INSTALL_ID}0`],
  ['not hexadecimal', INSTALL_ID.replace('f', 'g')],
])('rejects a code that is %s', (_description, text) => {
  expect(parseRecoveryCode(text)).toBeNull();
});
