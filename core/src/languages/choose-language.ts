const RIGHT_TO_LEFT = /^(ar|ckb|dv|fa|he|ps|sd|ug|ur|yi)\b(?!-(Latn|Cyrl|Deva))|-(Arab|Hebr)\b/i;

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
