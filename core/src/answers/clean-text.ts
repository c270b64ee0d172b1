// eslint-disable-next-line no-control-regex -- these are the characters to remove
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Trimmed, NFC, and without control characters other than tab and newline. */
export function cleanText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .replace(SURROGATES, (found) => (found.length === 2 ? found : '\ufffd'))
    .normalize('NFC')
    .trim();
}

/** Counts code points, so that an emoji is one character and not two. */
export function characterCount(text: string): number {
  return text.replace(SURROGATES, '.').length;
}
