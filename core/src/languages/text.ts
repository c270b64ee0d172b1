/** A text in each of its languages, by BCP 47 tag. */
export type Text = Record<string, string>;

/** Picks one language's wording from a text. */
export type Localise = (text: Text | undefined) => string;

export function isWritten(text: Text | undefined, language: string): boolean {
  return Boolean(text?.[language]?.trim());
}

/** Reads texts in `language`, and in `fallback` where a translation is missing. */
export function localiser(language: string, fallback: string): Localise {
  return (text) => text?.[isWritten(text, language) ? language : fallback]?.trim() ?? '';
}
