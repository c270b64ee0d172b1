import { expect, test } from 'vitest';
import { parseAddressList } from '../src/access/address-list';

const both = [
  { email: 'ada@example.org', name: 'Ada Okafor' },
  { email: 'jo@example.org', name: 'Jo Müller' },
];

test.each([
  ['names in brackets', 'ada@example.org (Ada Okafor), jo@example.org (Jo Müller)'],
  ['numbered rows', '1\tada@example.org\tAda Okafor\n2\tjo@example.org\tJo Müller'],
  ['recipients of a mail', '"Ada Okafor" <Ada@Example.org>; Jo Müller <jo@example.org>'],
  [
    'spreadsheet rows',
    'First\tLast\tE-mail\r\nAda\tOkafor\tada@example.org\r\n\t\t\r\nJo\tMüller\tjo@example.org \r\n',
  ],
  [
    'CSV with the address first',
    'ada@example.org;Ada Okafor\njo@example.org,"Jo Müller"\nADA@example.org',
  ],
])('%s are read', (_, pasted) => {
  expect(parseAddressList(pasted).people).toEqual(both);
});

test('what is no address is named, not dropped', () => {
  expect(parseAddressList('a@example.org, b@example c@example.org\nd.example.org')).toEqual({
    people: [{ email: 'a@example.org' }, { email: 'c@example.org' }],
    invalid: ['b@example', 'example.org'],
    skipped: ['d.example.org'],
  });
});
