import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { matchesPattern } from '@intray/core/answers/patterns';
import { sealedDraft } from '@intray/core/encryption/sealed-draft';
import { checkDecrypted } from '@intray/core/encryption/unseal';
import { memoryStore } from '@intray/core/outbox/memory-store';
import { createOutbox } from '@intray/core/outbox/outbox';
import { resealFile } from '@intray/core/outbox/sealing';
import { defaultWorkflow } from '@intray/core/workflow/default-workflow';
import { cipherOf, openerWith } from '@intray/device/age';
import { generateX25519Identity } from 'age-encryption';
import { expect } from 'vitest';
import { ROOT } from '../../build/folders';
import { claimAnswers, claimForm, formWith } from '../../test/support/forms';
import type { Office } from '../../test/support/office';
import { outputForm } from '../../test/support/output';
import { startReceiver } from '../../test/support/receiver';
import { addWebService, claimWith, mail, onSubmit } from '../../test/support/workflows';
import { outcomeOf, refusalOf, test } from './support';

async function withKey(office: Office) {
  const cipher = await cipherOf(await generateX25519Identity());
  await office.admin.api('POST /encryption/keys', { body: { recipient: cipher.recipient } });
  return cipher;
}

test('the committed ciphertext opens with its recovery sheet', async () => {
  const [sheet, sealed] = await Promise.all(
    ['recovery-sheet.txt', 'item.age'].map((name) => readFile(join(ROOT, 'test/sealed', name))),
  );
  const json = await openerWith(String(sheet).match(/^AGE.*/gm) ?? []).openText(
    sealed.toString('base64'),
  );
  const item = { id: JSON.parse(json).id, values: {}, submittedAt: '2027-01-07T12:00:00Z' };
  expect(checkDecrypted(claimForm.definition, json, item, matchesPattern)).toEqual({
    values: claimAnswers,
    seal: 'open',
  });
  expect(
    checkDecrypted(claimForm.definition, json.replace('500', '-1'), item, matchesPattern).seal,
  ).toBe('invalid');
});

test('publishing needs a key, and names each rule that needs an encrypted answer', async ({
  office,
}) => {
  const settings = { encrypted: true };
  expect(await outcomeOf(office.publish({ ...outputForm, settings }))).toBe('no_encryption_key');
  await withKey(office);
  const { problems } = await refusalOf(
    office.publish({
      ...claimWith({ ...onSubmit(mail('a@example.org'), mail('{{ values.email }}')), id: 'mails' }),
      settings,
    }),
  );
  expect(problems?.map(({ key }) => key)).toEqual(['largeClaim', 'mails:1']);
});

test("a sealed draft's files are not swept, and still reach the holder if the device loses its key", async ({
  server,
  office,
}) => {
  const { recipient, open } = await withKey(office);
  const device = await cipherOf(undefined);
  const file = { id: randomUUID(), name: 'secret.txt', size: 6, type: 'text/plain' };
  const store = memoryStore();
  await store.files.write(
    file.id,
    await device.seal(new TextEncoder().encode('secret'), recipient),
  );
  let stored = '';
  const draft = await sealedDraft(
    { load: () => undefined, save: (saved) => Boolean((stored = JSON.stringify(saved))) },
    device,
  );
  draft.save({ version: 1, entries: { photos: [file] } });

  const allOld = { ...store, files: { ...store.files, olderThan: async () => [file.id] } };
  await createOutbox(allOld, () => server.api).sweep({
    keys: () => ['draft'],
    getItem: () => stored,
  });
  expect(stored).not.toContain('secret');

  const sent = await resealFile(await store.files.read(file.id), recipient, () =>
    cipherOf(undefined),
  );
  expect(Buffer.from(await open(sent)).toString()).toBe('secret');
});

test('plain answers are refused, an outbox seals its older ones, and sealed ones outlast both encryption and their key', async ({
  server,
  office,
}) => {
  const organisation = await withKey(office);
  const form = await office.publish(outputForm);
  const device = cipherOf(await generateX25519Identity());
  const outbox = createOutbox(memoryStore(), () => server.api, { cipher: () => device });
  async function send(version: number, recipient?: string, meanwhile?: () => Promise<unknown>) {
    const [id, fileId] = [randomUUID(), randomUUID()];
    await outbox.attach(
      { formId: form.id, recipient },
      fileId,
      new Uint8Array(Buffer.from('secret')),
      () => undefined,
    );
    await meanwhile?.();
    const values = {
      note: 'secret',
      photos: [{ id: fileId, name: 'secret.txt', size: 6, type: 'text/plain' }],
    };
    expect(
      await outbox.submit({
        formId: form.id,
        recipient,
        fileIds: [fileId],
        submission: { id, version, language: 'en', values },
      }),
    ).toMatchObject({ state: 'sent' });
    const item = await office.admin.api('GET /submissions/{id}', { params: { id } });
    const { bytes } = await office.admin.api('GET /submissions/{id}/files/{fileId}', {
      params: { id, fileId },
    });
    expect(JSON.stringify(item)).not.toContain('secret');
    expect([
      JSON.parse(await organisation.openText(item.ciphertext ?? '')).values,
      String(Buffer.from(await organisation.open(bytes))),
    ]).toEqual([values, 'secret']);
  }
  const setEncrypted = (encrypted: boolean) =>
    office.revise(form, ({ definition }) => (definition.encrypted = encrypted));

  await send(1, undefined, () => setEncrypted(true));
  expect(await outcomeOf(office.submit(form, { note: 'plain' }))).toBe('encryption_required');
  await send(2, organisation.recipient, () => withKey(office).then(() => setEncrypted(false)));
});

test('a web service response fills a readable office field of an encrypted item', async ({
  office,
}) => {
  await withKey(office);
  await using receiver = await startReceiver((response) => response.end('{"number":"K-77"}'));
  const createCall = await addWebService(office.admin.api, receiver.url);
  const file = formWith({ key: 'name', type: 'text', label: { en: 'Name' } });
  const form = await office.publish({
    ...file,
    definition: {
      ...file.definition,
      encrypted: true,
      officeFields: [
        { key: 'caseNumber', type: 'text', label: { en: 'Case number' }, readable: true },
      ],
    },
    workflow: {
      ...defaultWorkflow('en'),
      triggers: [
        onSubmit(
          createCall({ method: 'GET', fills: [{ fieldKey: 'caseNumber', from: 'number' }] }),
        ),
      ],
    },
  });
  const ciphertext = await readFile(join(ROOT, 'test/sealed/item.age'), 'base64');
  const params = await office.submit(form, {}, { ciphertext });
  await office.drainJobs();
  expect(await office.admin.api('GET /submissions/{id}', { params })).toMatchObject({
    actionFailed: false,
    values: { caseNumber: 'K-77' },
  });
});
