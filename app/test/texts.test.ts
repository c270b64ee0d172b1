import { texts } from '../src/shell/translator';

/** Each text's path, with its placeholders or the word "empty". */
function outline(part: object, path = ''): string[] {
  return Object.entries(part).flatMap(([name, text]) =>
    typeof text === 'string'
      ? `${path}${name} ${text.trim() ? (text.match(/{{.*?}}/g)?.sort() ?? '') : 'empty'}`
      : outline(text, `${path}${name}.`),
  );
}

test.each(Object.entries(texts))('no text of %s is missing in German', (_, { en, de }) => {
  expect(outline(de).sort()).toEqual(outline(en).sort());
});
