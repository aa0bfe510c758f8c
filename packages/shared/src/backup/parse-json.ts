import { ImportError } from './import-error';

const JSON_OBJECT_START = /^\{\s*("|$)/;

export function parseJson(jsonText: string): unknown {
  // `trim` also removes a byte-order mark.
  const trimmedText = jsonText.trim();
  if (trimmedText === '') throw new ImportError('empty', 'The file has no content');

  try {
    return JSON.parse(trimmedText);
  } catch {
    // The SyntaxError is not kept as the cause, because its message quotes the file.
    throw JSON_OBJECT_START.test(trimmedText)
      ? new ImportError('truncated', 'The JSON object is incomplete or malformed')
      : new ImportError('notJson', 'The file is not JSON');
  }
}
