import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { formWith } from '../../test/support/forms';
import { DAY_MINUTES, outcomeOf, refusalOf, test, times } from './support';

const withFiles = formWith({ key: 'files', type: 'file', label: { en: 'Files' } });

test('files of one name are both kept, and download under their names', async ({ office }) => {
  const form = await office.publish(withFiles);
  const names = ['image.jpg', 'image.jpg', 'Lebenslauf Müller 李.pdf'];
  const files = await Promise.all(
    names.map((name, index) => office.upload(form, name, `content ${index}`)),
  );
  const { id } = await office.submit(form, { files });

  for (const [index, file] of files.entries()) {
    const { name, bytes } = await office.admin.api('GET /submissions/{id}/files/{fileId}', {
      params: { id, fileId: file.id },
    });
    expect([name, Buffer.from(bytes).toString()]).toEqual([names[index], `content ${index}`]);
  }
});

test('a file that begins like compressed data downloads unchanged', async ({ office }) => {
  const form = await office.publish(withFiles);
  for (const content of [Buffer.from('80331 München'), gzipSync('packed')]) {
    const file = await office.upload(form, 'list.txt', content, 'text/plain');
    const { id } = await office.submit(form, { files: [file] });
    const { bytes } = await office.admin.api('GET /submissions/{id}/files/{fileId}', {
      params: { id, fileId: file.id },
    });
    expect(Buffer.from(bytes)).toEqual(content);
  }
});

test('a submitted file can be neither replaced nor claimed again', async ({ server, office }) => {
  const form = await office.publish(withFiles);
  const file = await office.upload(form, 'page.html', 'first', 'text/html');
  const outcomes = await Promise.allSettled([
    office.submit(form, { files: [file] }),
    office.submit(form, { files: [file] }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

  await server.api('PUT /public/forms/{id}/files/{fileId}', {
    params: { id: form.id, fileId: file.id },
    body: Buffer.from('other'),
  });
  const { id } = outcomes.find(({ status }) => status === 'fulfilled').value;
  const { type, bytes } = await office.admin.api('GET /submissions/{id}/files/{fileId}', {
    params: { id, fileId: file.id },
  });
  expect([type, Buffer.from(bytes).toString()]).toEqual(['application/octet-stream', 'first']);
});

test('a file that nobody claims within a day is swept, and then asked for again', async ({
  server,
  office,
}) => {
  const form = await office.publish(withFiles);
  const [claimed, left] = await times(2, () => office.upload(form, 'a.jpg', 'a'));
  const { id } = await office.submit(form, { files: [claimed] });
  await server.clock.advance(DAY_MINUTES);
  await server.drainJobs();

  expect(await refusalOf(office.submit(form, { files: [left] }))).toMatchObject({
    code: 'missing_files',
    problems: [{ key: left.id }],
  });
  expect(
    await outcomeOf(
      office.admin.api('GET /submissions/{id}/files/{fileId}', {
        params: { id, fileId: claimed.id },
      }),
    ),
  ).toBe('ok');
});

test('a sixth file is refused', async ({ office }) => {
  const form = await office.publish(withFiles);
  const files = await times(6, () => office.upload(form, 'a.jpg', 'a'));
  expect((await refusalOf(office.submit(form, { files }))).problems).toEqual([
    { code: 'too_many_files', key: 'files', limit: 5 },
  ]);
});
