// A zero-width space, and the object replacement character that stands in for an attachment.
const INVISIBLE_CHARACTER = /[\u200B\uFFFC]/g;
const WINDOWS_LINE_BREAK = /\r\n?/g;
const MEDIA_LINK = /!\[[^[\]\n]*\]\(dayone-moment:[\w/-]*\)/g;
const HEADING_MARKER = /^#{1,6}(?: +|$)/gm;
const ESCAPED_PUNCTUATION = /\\([!-/:-@[-`{-~])/g;
const REPEATED_BLANK_LINES = /\n{3,}/g;

/** Removes what Day One adds to the text that its user typed. Lists and emphasis stay. */
export function convertToPlainText(markdown: string): string {
  return (
    markdown
      .replace(INVISIBLE_CHARACTER, '')
      .replace(WINDOWS_LINE_BREAK, '\n')
      .replace(MEDIA_LINK, '')
      .replace(HEADING_MARKER, '')
      // Escapes go after markup, so that a character that the user typed is never read as markup.
      .replace(ESCAPED_PUNCTUATION, '$1')
      .replace(REPEATED_BLANK_LINES, '\n\n')
      .trim()
  );
}
