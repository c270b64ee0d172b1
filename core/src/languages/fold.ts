/** Letters that Unicode does not decompose, as people type them on a keyboard that lacks them. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Drops case and accents, for comparing what people type: `Müller` and `MULLER` fold alike. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter);
}

/** Tells whether a text holds every word of a search, whatever the case and accents. */
export function searchFor(search: string): (text: string) => boolean {
  const words = fold(search).match(/\S+/g) ?? [];
  return (text) => words.every((word) => fold(text).includes(word));
}
