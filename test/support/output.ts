/** A form and answers with all that output tends to get wrong. */
import { randomUUID } from 'node:crypto';
import type { Api } from '@intray/core/api/client';
import type { IntegrationKind } from '@intray/core/api/routes/integrations';
import type { Field } from '@intray/core/forms/schema';
import { formWith } from './forms';

export const SCRIPTS = 'Иван 李 مريم ≤ שלום नमस्ते';
export const LONG_WORD = 'Donaudampfschifffahrt'.repeat(4).slice(0, 80);

const field = (key: string, type: string, more = {}): Field =>
  ({ key, type, label: { en: key.toUpperCase() }, ...more }) as Field;

export const outputForm = formWith(
  field('note', 'text'),
  field('story', 'text', { multiline: true }),
  field('amount', 'number', { decimals: 2, unit: '€' }),
  field('day', 'date'),
  field('postcode', 'text'),
  field('home', 'choice', { options: [{ value: 'opt_2', label: { en: 'Rented' } }] }),
  field('things', 'section', {
    repeat: {},
    fields: [field('thing', 'text'), field('price', 'number')],
  }),
  field('photos', 'file'),
  field('signed', 'signature'),
);

export const outputAnswers = {
  note: '=1+1',
  story: `${SCRIPTS}\n${LONG_WORD} <w:p>&#panic() {{ reference }}`,
  amount: 1500,
  day: '2026-03-01',
  postcode: '01067',
  home: 'opt_2',
  things: [
    { thing: 'Lamp', price: -2.5 },
    { thing: 'Rug', price: 40 },
  ],
  signed: { path: 'M60 150L130 40L150 160L420 100' },
};

export function stylesheet(content: string, version = '1.0'): string {
  return `<xsl:stylesheet version="${version}" xmlns:xsl="http://www.w3.org/1999/XSL/Transform" xmlns:str="http://exslt.org/strings">\n${content}\n</xsl:stylesheet>`;
}

export const LATIN_LIST = stylesheet(`<xsl:output encoding="ISO-8859-1" indent="yes"/>
  <xsl:template match="/"><Größen><xsl:for-each select="//field"><f k="{@key}{str:padding(2, '.')}"><xsl:value-of select="."/></f></xsl:for-each></Größen></xsl:template>`);

export function addLayout(
  api: Api,
  kind: IntegrationKind,
  file: string | Uint8Array,
): Promise<{ id: string }> {
  return api('POST /integrations', {
    body: { name: randomUUID(), kind, config: {}, file: Buffer.from(file).toString('base64') },
  });
}
