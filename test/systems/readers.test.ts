/** Programs that are not ours must agree about the files that we make. */

import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { DownloadedFile } from '@intray/core/api/client';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { ROOT } from '../../build/folders';
import { scratchFolder } from '../../dev/scratch';
import { PIXEL } from '../support/forms';
import { openOffice } from '../support/office';
import { addLayout, LATIN_LIST, LONG_WORD, outputAnswers, outputForm } from '../support/output';
import { builtServerCode, startServer } from '../support/server';

test('pdftotext, LibreOffice, xmllint and xsltproc read our documents and exports', async ({
  onTestFinished,
}) => {
  const [cwd, server] = await Promise.all([scratchFolder(), builtServerCode().then(startServer)]);
  onTestFinished(
    async () => void (await Promise.all([server.stop(), rm(cwd, { recursive: true })])),
  );
  const run = async (program: string, ...words: string[]) =>
    (await execa(program, words, { cwd, env: { LC_ALL: 'C.UTF-8' } })).stdout;
  const save = async (name: string, file: Promise<DownloadedFile>) =>
    writeFile(join(cwd, name), (await file).bytes);
  const office = await openOffice(server);
  const { api } = office.admin;
  await api('PUT /organisation/logo', { body: new Uint8Array(PIXEL) });
  const form = await office.publish(outputForm);
  const params = await office.submit(form, {
    ...outputAnswers,
    photos: [await office.upload(form, 'floor.jpg', 'a photo')],
  });
  const template = await addLayout(
    api,
    'wordTemplate',
    (await api('GET /forms/{id}/word-template', { params: form })).bytes,
  );
  const { id: stylesheetId } = await addLayout(api, 'xsl', LATIN_LIST);
  const inbox = { id: form.inboxId };

  await save(
    'own.pdf',
    api('GET /submissions/{id}/download', { params, query: { format: 'pdf' } }),
  );
  await save(
    'usual.docx',
    api('GET /submissions/{id}/download', { params, query: { format: 'docx' } }),
  );
  await save(
    'filled.docx',
    api('GET /submissions/{id}/download', {
      params,
      query: { format: 'docx', integrationId: template.id },
    }),
  );
  await save(
    'one.xml',
    api('GET /submissions/{id}/download', { params, query: { format: 'xml' } }),
  );
  await save(
    'all.xml',
    api('POST /inboxes/{id}/export', { params: inbox, body: { format: 'xml' } }),
  );
  await save(
    'all.xlsx',
    api('POST /inboxes/{id}/export', { params: inbox, body: { format: 'xlsx', columns: 'all' } }),
  );
  await writeFile(join(cwd, 'list.xsl'), LATIN_LIST);
  const profile = `-env:UserInstallation=file://${cwd}/profile`;
  await run('soffice', profile, '--headless', '--convert-to', 'pdf', 'usual.docx', 'filled.docx');
  await run('soffice', profile, '--headless', '--convert-to', 'csv', 'all.xlsx');

  for (const name of ['own', 'usual', 'filled']) {
    const text = (await run('pdftotext', '-raw', `${name}.pdf`, '-')).replace(/[\s\u200b]/g, '');
    for (const expected of [
      params.reference,
      '=1+1',
      '€1,500.00',
      'Rented',
      'Lamp',
      'Rug',
      'floor.jpg',
      'Иван',
      LONG_WORD,
      '<w:p>&#panic(){{reference}}',
    ])
      expect(text, name).toContain(expected);
  }
  expect(await run('pdfimages', '-list', 'filled.pdf')).toMatch(/image +\d{3} +\d{3} /);
  expect(await run('pdfinfo', 'own.pdf')).toMatch(/Tagged: +yes/);
  for (const script of ['Arabic', 'Hebrew', 'SC'])
    expect(await run('pdffonts', 'own.pdf')).toMatch(new RegExp(`NotoSans${script}.* yes yes`));
  expect(await readFile(join(cwd, 'all.csv'), 'utf8')).toMatch(
    /,=1\+1,[^]*,03\/01\/2026,01067,Rented,/,
  );
  await run(
    'xmllint',
    '--noout',
    '--schema',
    join(ROOT, 'docs/submission.xsd'),
    'one.xml',
    'all.xml',
  );

  await run('xsltproc', '--output', 'theirs.xml', 'list.xsl', 'all.xml');
  const ours = await api('POST /inboxes/{id}/export', {
    params: inbox,
    body: { format: 'xml', stylesheetId },
  });
  expect(Buffer.from(ours.bytes).toString('latin1')).toBe(
    await readFile(join(cwd, 'theirs.xml'), 'latin1'),
  );
});
