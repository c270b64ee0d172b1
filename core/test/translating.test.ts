import { expect, test } from 'vitest';
import { builtInTexts, respondentTexts } from '../src/respondent-texts/catalogue';
import { insuranceClaim } from '../src/templates/insurance-claim';
import { isMissing, phrasesOf } from '../src/translating/phrases';
import { readSheet, sheetFromCsv, sheetOf, withRewordings } from '../src/translating/sheet';

const design = {
  ...insuranceClaim,
  definition: { ...insuranceClaim.definition, languages: ['en', 'de', 'nl'] },
};

test('a sheet that comes back untouched changes nothing', () => {
  expect(readSheet(design, sheetOf(design, String))).toEqual({
    rewordings: [],
    unknownIds: [],
    unknownColumns: [],
  });
});

test.each([
  ['commas', 'id,Dutch (nl)\noption.claimType.theft,"Diefstal, inbraak"\nbuiltIn.submit,Verzenden'],
  [
    'a title, semicolons and empty rows',
    'Vertaling, maart\r\n\r\nNL;ID;de\r\nDiefstal, inbraak ;option.claimType.theft;\r\n;;\r\nVerzenden;builtIn.submit;',
  ],
])('CSV with %s is read', (_, csv) => {
  const translated = withRewordings(design, readSheet(design, sheetFromCsv(csv)).rewordings);
  const done = phrasesOf(translated).filter(
    (phrase) => !phrase.isStaffOnly && !isMissing(phrase, 'nl'),
  );
  expect(done.map(({ text }) => text.nl)).toEqual(['Diefstal, inbraak', 'Verzenden']);
  expect(respondentTexts(translated.definition, 'nl')).toMatchObject({
    submit: 'Verzenden',
    back: 'Back',
  });
});

test.each(['de', 'fr', 'es', 'it', 'pl', 'tr', 'uk', 'ar'])(
  'the built-in texts in %s have the placeholders of the English',
  (language) => {
    const placeholders = (tag: string) =>
      Object.fromEntries(
        Object.entries(builtInTexts([tag])).map(([name, text]) => [
          name,
          text.match(/{{\w+}}/g)?.sort(),
        ]),
      );
    expect(builtInTexts([language]).submit).not.toBe('Submit');
    expect(placeholders(language)).toStrictEqual(placeholders('en'));
  },
);

test.for([
  { language: 'de', expected: true },
  { language: 'tr', expected: false },
])(
  'an untranslated button label counts as missing in $language: $expected',
  ({ language, expected }) => {
    const button = phrasesOf(design).find(({ kind }) => kind === 'button');
    expect(isMissing({ ...button, text: { en: 'Approve' } }, language)).toBe(expected);
  },
);
