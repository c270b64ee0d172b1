/** The private keys in a recovery sheet, also one that was typed from paper in lower case or with spaces. */
export function keysOnSheet(text: string): string[] {
  return (
    text
      .toUpperCase()
      .replace(/\s/g, '')
      .match(/AGE-SECRET-KEY-1[0-9A-Z]{58}/g) ?? []
  );
}
