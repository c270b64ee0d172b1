import { expect, test } from 'vitest';
import { parseMarkdown } from '../src/markdown/markdown';

test('emphasis, lists and web links are drawn', () => {
  expect(parseMarkdown('**Read** [this](https://example.org)\n\n- one')).toEqual([
    {
      tag: 'p',
      children: [
        { tag: 'strong', children: ['Read'] },
        ' ',
        { tag: 'a', href: 'https://example.org', children: ['this'] },
      ],
    },
    { tag: 'ul', children: [{ tag: 'li', children: ['one'] }] },
  ]);
});

test.each([
  ['<script>alert(1)</script>', '<script>alert(1)</script>'],
  ['[press](javascript:alert(1))', 'press'],
  ['![a pixel](https://example.org/pixel.png)', 'a pixel'],
])('%s stays text', (source, text) => {
  expect(parseMarkdown(source)).toEqual([{ tag: 'p', children: [text] }]);
});
