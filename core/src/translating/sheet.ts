/** The translator's sheet: a column of ids, then one per language. */
import { cleanText } from '../answers/clean-text';
import { parseTable } from '../designing/table';
import type { Design } from '../forms/form-file';
import { limits } from '../limits';
import { phrasesOf, withWording, type Phrase } from './phrases';

export interface Rewording {
  phrase: Phrase;
  language: string;
  before: string;
  after: string;
}

export interface SheetReading {
  rewordings: Rewording[];
  /** Rows and columns that the form does not have. */
  unknownIds: string[];
  unknownColumns: string[];
}

function shown({ text, builtIn }: Phrase, language: string): string {
  return text[language] || (builtIn?.[language] ?? '');
}

export function sheetOf(design: Design, nameOf: (language: string) => string): string[][] {
  const { defaultLanguage, languages: all } = design.definition;
  const languages = [...new Set([defaultLanguage, ...all])];
  return [
    ['id', ...languages.map((tag) => `${nameOf(tag)} (${tag})`)],
    ...phrasesOf(design).map((phrase) => [
      phrase.id,
      ...languages.map((tag) => shown(phrase, tag)),
    ]),
  ];
}

function isHeader(row: string[]): boolean {
  return row.length > 1 && row.some((cell) => cell.trim().toLowerCase() === 'id');
}

/** Of the usual separators, takes the one under which the header appears. */
export function sheetFromCsv(text: string): string[][] {
  return (
    [',', ';', '\t', '|']
      .map((separator) => parseTable(text, separator))
      .find((rows) => rows.some(isHeader)) ?? []
  );
}

/** What a sheet would change; an empty cell changes nothing. Without a header row there is no reading. */
export function readSheet(design: Design, rows: string[][]): SheetReading | undefined {
  const start = rows.findIndex(isHeader);
  const header = rows[start]?.map((cell) => cell.normalize('NFKC').trim());
  if (!header) return undefined;

  const idColumn = header.findIndex((cell) => cell.toLowerCase() === 'id');
  const languages = header.map((cell, column) => {
    const tag = cell.replace(/^.*\((.*)\)$/, '$1').toLowerCase();
    return design.definition.languages.find(
      (language) => column !== idColumn && language.toLowerCase() === tag,
    );
  });
  const phrases = new Map(phrasesOf(design).map((phrase) => [phrase.id, phrase]));
  const unknownColumns = header.filter(
    (cell, column) => cell && column !== idColumn && !languages[column],
  );
  const reading: SheetReading = { rewordings: [], unknownIds: [], unknownColumns };

  for (const row of rows.slice(start + 1)) {
    const id = row[idColumn]?.trim() ?? '';
    const phrase = phrases.get(id);
    if (!phrase && id) reading.unknownIds.push(id);
    for (const [column, language] of languages.entries()) {
      const after = cleanText((row[column] ?? '').slice(0, limits.wordingLength));
      if (!phrase || !language || !after) continue;
      const before = shown(phrase, language);
      if (after !== cleanText(before)) reading.rewordings.push({ phrase, language, before, after });
    }
  }
  return reading;
}

export function withRewordings<Whole extends Design>(
  design: Whole,
  rewordings: Rewording[],
): Whole {
  return rewordings.reduce(
    (changed, { phrase, language, after }) => withWording(changed, phrase, language, after),
    design,
  );
}
