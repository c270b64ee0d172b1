const RIGHT_TO_LEFT = /^(ar|ckb|dv|fa|he|ps|sd|ug|ur|yi)\b(?!-(Latn|Cyrl|Deva))|-(Arab|Hebr)\b/i;

/** Language, then optionally script, region and variant: the part of BCP 47 that names a translation. */
export const LANGUAGE_TAG =
  /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?(-([a-z\d]{5,8}|\d[a-z\d]{3}))?$/;

/** A typed tag in its proper case, such as `de-CH` from `DE_ch`, if it is one. */
export function tagFrom(typed: string): string | undefined {
  const tag = typed
    .trim()
    .toLowerCase()
    .replace(/_/g, '-')
    .replace(/-[a-z]{2}\b|-[a-z](?=[a-z]{3}\b)/g, (part) => part.toUpperCase());
  return LANGUAGE_TAG.test(tag) ? tag : undefined;
}

/** `de` for `de-CH`. */
export function baseLanguage(tag: string): string {
  return tag.replace(/-.*/, '').toLowerCase();
}

/**
 * The first wish that `offered` can meet: by its exact tag, else by its base language, else by
 * another region of that language.
 */
export function chooseLanguage<Offered extends string>(
  offered: readonly Offered[],
  wishes: readonly (string | null | undefined)[],
): Offered | undefined {
  for (const wish of wishes) {
    if (!wish) continue;
    const match =
      offered.find((tag) => tag.toLowerCase() === wish.toLowerCase()) ??
      offered.find((tag) => tag === baseLanguage(wish)) ??
      offered.find((tag) => baseLanguage(tag) === baseLanguage(wish));
    if (match) return match;
  }
  return undefined;
}

export function directionOf(language: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT.test(language) ? 'rtl' : 'ltr';
}
