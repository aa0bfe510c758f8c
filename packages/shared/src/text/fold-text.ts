/** Removes differences of case, accents, character width and apostrophe style, for matching. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[’‘ʼ`]/g, "'");
}
