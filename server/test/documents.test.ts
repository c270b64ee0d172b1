import { join } from 'node:path';
import type { Api } from '@intray/core/api/client';
import type { Input } from '@intray/core/api/routes';
import { parseTable } from '@intray/core/designing/table';
import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { expect } from 'vitest';
import { ROOT } from '../../build/folders';
import { newAddress, openOffice } from '../../test/support/office';
import { addLayout, outputAnswers, outputForm, stylesheet } from '../../test/support/output';
import { startReceiver } from '../../test/support/receiver';
import { addWebService, claimWith, mail, onSubmit } from '../../test/support/workflows';
import { outcomeOf, refusalOf, test } from './support';

const exported = async (api: Api, id: string, body: Input<'POST /inboxes/{id}/export'>['body']) =>
  Buffer.from((await api('POST /inboxes/{id}/export', { params: { id }, body })).bytes);

test('exports have typed cells, keep a question that was removed, and run no formula', async ({
  office,
}) => {
  const { api } = office.admin;
  const form = await office.publish(outputForm);
  const { reference } = await office.submit(form, outputAnswers);
  await office.revise(form, ({ definition }) => definition.pages[0].fields.shift());
  await office.submit(form, { postcode: '99' }, { version: 2 });

  const [main, things] = await readExcelFile(
    await exported(api, form.inboxId, { format: 'xlsx', columns: 'all' }),
  );
  const row = Object.fromEntries(main.data[0].map((head, column) => [head, main.data[2][column]]));
  expect(row).toMatchObject({
    Reference: reference,
    NOTE: '=1+1',
    AMOUNT: 1500,
    DAY: new Date('2026-03-01'),
    POSTCODE: '01067',
    HOME: 'Rented',
    STORY: outputAnswers.story,
  });
  expect(things.data.slice(1)).toEqual([
    [reference, 1, 'Lamp', -2.5],
    [reference, 2, 'Rug', 40],
  ]);

  const csv = parseTable(
    String(
      await exported(api, form.inboxId, { format: 'csv', columns: 'all', filter: { q: '01067' } }),
    ),
  );
  expect(csv.slice(1)).toEqual([
    expect.arrayContaining(["'=1+1", '1500', '2026-03-01', 'Lamp\nRug']),
  ]);
  expect(String(await exported(api, form.inboxId, { format: 'xml' }))).toContain(
    '<option label="Rented">opt_2</option>',
  );
});

test('a ZIP keeps two files of one name, and a selection cannot reach into another inbox', async ({
  office,
}) => {
  const form = await office.publish(outputForm);
  const photos = [
    await office.upload(form, 'image.jpg', 'one'),
    await office.upload(form, 'image.jpg', 'two'),
  ];
  const { id, reference } = await office.submit(form, { photos });
  const secret = await office.department('Secret');
  const foreign = await office.submit(secret.form);
  const { api } = await office.hire('Processor');

  const [[, csv], ...files] = Object.entries(
    unzipSync(
      await exported(api, form.inboxId, {
        format: 'csv',
        ids: [id, foreign.id],
        attachments: true,
      }),
    ),
  );
  expect(files.map(([name, content]) => [name, strFromU8(content)])).toEqual([
    [`${reference}/image.jpg`, 'one'],
    [`${reference}/image (2).jpg`, 'two'],
  ]);
  expect(parseTable(strFromU8(csv), ',')).toHaveLength(2);
  expect(await outcomeOf(exported(api, secret.inbox.id, { format: 'csv' }))).toBe('not_found');
});

test("a rule's documents are listed on the item, and go with its mail and its web call", async ({
  server,
  office,
}) => {
  const { api } = office.admin;
  await using backEnd = await startReceiver();
  const call = await addWebService(api, backEnd.url);
  const layout = await addLayout(
    api,
    'xsl',
    stylesheet(
      '<xsl:output method="text"/><xsl:template match="/"><xsl:value-of select="//option"/></xsl:template>',
    ),
  );
  const address = newAddress();
  const form = await office.publish(
    claimWith(
      onSubmit(
        { type: 'document', params: { format: 'xslOutput', integrationId: layout.id } },
        call({ format: 'document' }),
      ),
      onSubmit(
        {
          type: 'document',
          params: {
            format: 'pdf',
            title: { en: 'Notice' },
            letter: { en: 'Dear {{ values.lastName }}' },
          },
        },
        mail(address, 'a', 'b', { documents: 'rule' }),
      ),
    ),
  );
  const params = await office.submit(form);
  await server.drainJobs();

  const { documents } = await api('GET /submissions/{id}', { params });
  const pdf = await api('GET /submissions/{id}/documents/{key}', {
    params: { ...params, key: documents[1].key },
  });
  expect([documents[0].name, pdf.name, strFromU8(pdf.bytes.slice(0, 4))]).toEqual([
    `${params.reference}.txt`,
    `Notice ${params.reference}.pdf`,
    '%PDF',
  ]);
  expect(server.mail.to(address)).toMatchObject([{ attachments: [pdf.name] }]);
  expect(backEnd.requests).toMatchObject([{ body: 'water' }]);
});

test("a Word template's unknown placeholders are named at upload and at publish", async ({
  server,
  office,
}) => {
  const { api } = office.admin;
  const { bytes } = await api('GET /forms/{id}/word-template', {
    params: await office.publish(outputForm),
  });
  const elsewhere = await openOffice(server);
  await elsewhere.publish();
  expect((await refusalOf(addLayout(elsewhere.admin.api, 'wordTemplate', bytes))).detail).toMatch(
    /^{{ values.note }}, {{ values.story }}, {{ values.day }}/,
  );

  const { id } = await addLayout(api, 'wordTemplate', bytes);
  const { problems } = await refusalOf(
    office.publish(
      claimWith(onSubmit({ type: 'document', params: { format: 'docx', integrationId: id } })),
    ),
  );
  expect(problems).toContainEqual(
    expect.objectContaining({
      code: 'placeholder',
      message: expect.stringContaining('row.price }}'),
    }),
  );
});

test.for([
  [stylesheet('<xsl:template match="/">\n<a></xsl:template>'), /stylesheet.xsl:3/],
  [stylesheet('<xsl:template match="/">\n<xsl:value-of select="1 +"/></xsl:template>'), /line 3/],
  [stylesheet('', '2.0'), /Only 1.0/],
  [stylesheet('<xsl:include href="other.xsl"/>'), /other.xsl/],
  ['Dear reader', /stylesheet.xsl:1/],
] as const)(
  'a faulty stylesheet is refused with its cause: %#',
  async ([source, cause], { office }) => {
    expect((await refusalOf(addLayout(office.admin.api, 'xsl', source))).detail).toMatch(cause);
  },
);

test('a stylesheet reaches no file or address, and a runaway one fails alone', async ({
  serverWith,
}) => {
  const office = await openOffice(await serverWith({ settings: { CALL_TIMEOUT_SECONDS: '4' } }));
  const { api } = office.admin;
  await using listener = await startReceiver();
  const params = await office.submit(await office.publish());
  const through = async (select: string) => {
    const { id } = await addLayout(
      api,
      'xsl',
      stylesheet(
        `<xsl:template match="/"><a><xsl:value-of select="${select}"/></a></xsl:template>`,
      ),
    );
    return outcomeOf(
      api('GET /submissions/{id}/download', {
        params,
        query: { format: 'xslOutput', integrationId: id },
      }),
    );
  };
  expect(await through(`document('${join(ROOT, 'docs/submission.xsd')}')`)).toBe('faulty_file');
  expect([await through(`document('${listener.url}')`), listener.requests]).toEqual([
    'faulty_file',
    [],
  ]);
  expect(await through(`${'count(//node()['.repeat(8)}1${'])'.repeat(8)}`)).toBe('faulty_file');
  expect(await through("count(document('')//*)")).toBe('ok');
});
