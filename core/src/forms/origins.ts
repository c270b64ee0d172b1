/** Strict, since it goes into a header. */
export const ORIGIN = /^https?:\/\/[a-z\d.-]+(:\d{1,5})?$/;

/** The sites in a list as people type or paste it; nothing if one cannot be read. */
export function originsFrom(typed: string): string[] | undefined {
  const origins = (typed.toLowerCase().match(/[^\s,;]+/g) ?? []).map((one) =>
    (one.includes('://') ? one : `https://${one}`)
      .replace(/^(\w+:\/\/[^/?#]*).*/, '$1')
      .replace(/^(https:.*):443$|^(http:.*):80$/, '$1$2'),
  );
  return origins.every((origin) => ORIGIN.test(origin)) ? origins : undefined;
}
