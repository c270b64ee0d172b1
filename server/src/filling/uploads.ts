/** Files arrive ahead of their submission. One that no submission claims within a day is swept. */
import { fileKeysOf } from '@intray/core/answers/attachments';
import { ApiError } from '@intray/core/api/problems';
import { isSealed } from '@intray/core/encryption/cipher';
import { limits, MEGABYTE } from '@intray/core/limits';
import pLimit from 'p-limit';
import { designOf } from '../forms/versions';
import { daysAfter } from '../platform/clock';
import { isAmong } from '../platform/database/expressions';
import { inTransaction, type OrganisationContext } from '../platform/http/context';
import { enqueue, type Task } from '../platform/jobs/tasks';
import type { LiveForm } from './live-form';

export function uploadPath(orgId: string, id: string): string {
  return `orgs/${orgId}/files/${id}`;
}

export const sweepTask: Task<{ id: string }> = {
  name: 'sweep upload',
  run: (outer, { id }) =>
    inTransaction(outer, async ({ db, orgId, services }) => {
      const swept = await db
        .deleteFrom('uploads')
        .where('id', '=', id)
        .where('submissionId', 'is', null)
        .returning('id')
        .executeTakeFirst();
      if (swept) await services.files.remove(uploadPath(orgId, id));
    }),
};

export async function requireFileField(
  context: OrganisationContext,
  form: LiveForm,
): Promise<void> {
  let takesFiles = false;
  for (let version = form.version; version >= form.oldestVersion && !takesFiles; version--) {
    takesFiles = fileKeysOf((await designOf(context, form.id, version)).definition).length > 0;
  }
  if (!takesFiles) throw new ApiError('not_found', { detail: 'The form takes no files.' });
}

async function assertUploadQuota(context: OrganisationContext, form: LiveForm): Promise<void> {
  const { waiting } = await context.db
    .selectFrom('uploads')
    .select((eb) => eb.fn.sum('size').as('waiting'))
    .where('formId', '=', form.id)
    .where('submissionId', 'is', null)
    .executeTakeFirstOrThrow();
  if (Number(waiting) >= limits.waitingFilesBytes) {
    throw new ApiError('too_many_requests', {
      detail: `${limits.waitingFilesBytes / MEGABYTE} MB of this form's files are waiting for their submissions.`,
    });
  }
}

/** Each holds a database connection while it writes, so a stalled store must not get them all. */
const fewAtOnce = pLimit(6);

/** An id that exists keeps its first content, unless it is still waiting and now comes sealed, or unsealed. */
export async function storeUpload(
  outer: OrganisationContext,
  form: LiveForm,
  id: string,
  content: Uint8Array,
): Promise<void> {
  const file = { size: content.length, isSealed: isSealed(content) };
  if (!file.isSealed && file.size > limits.fileBytes)
    throw new ApiError('too_large', { detail: `The limit is ${limits.fileBytes / MEGABYTE} MB.` });

  await assertUploadQuota(outer, form);
  async function store(context: OrganisationContext): Promise<void> {
    const { db, orgId, now, services } = context;
    const isNew = await db
      .insertInto('uploads')
      .values({ orgId, id, formId: form.id, ...file })
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'id'])
          .doUpdateSet(file)
          .where('uploads.submissionId', 'is', null)
          .where('uploads.isSealed', '<>', file.isSealed),
      )
      .returning('id')
      .executeTakeFirst();
    if (!isNew) return;
    await services.files.write(uploadPath(orgId, id), content);
    await enqueue(context, sweepTask, [{ payload: { id }, dueAt: daysAfter(now, 1) }]);
  }
  return fewAtOnce(() => inTransaction(outer, store));
}

/** Refuses files that are not waiting here for this form, at the size that the answers give, or without one, sealed. */
export async function missingUploads(
  { db }: OrganisationContext,
  formId: string,
  files: { id: string; size?: number }[],
): Promise<ApiError | undefined> {
  if (files.length === 0) return undefined;
  const waiting = await db
    .selectFrom('uploads')
    .select(['id', 'size', 'isSealed'])
    .where(
      'id',
      'in',
      files.map(({ id }) => id),
    )
    .where('formId', '=', formId)
    .where('submissionId', 'is', null)
    .execute();
  if (waiting.reduce((total, { size }) => total + size - limits.sealBytes, 0) > limits.filesBytes)
    return new ApiError('too_large');
  const byId = new Map(waiting.map((file) => [file.id, file]));
  const problems = files
    .filter(({ id, size }) =>
      size === undefined ? !byId.get(id)?.isSealed : byId.get(id)?.size !== size,
    )
    .map(({ id }) => ({ code: 'missing_file', key: id }));
  return problems.length > 0 ? new ApiError('missing_files', { problems }) : undefined;
}

/** Assigns unclaimed uploads to an existing item. */
export async function claimUploads(
  context: OrganisationContext,
  item: { id: string; formId: string },
  files: { id: string; size?: number }[],
): Promise<void> {
  if (files.length === 0) return;
  const { db } = context;
  const idFilter = isAmong(
    'id',
    files.map(({ id }) => id),
  );
  // The row locks keep the sweep task and other items out between the check and the update.
  await db.selectFrom('uploads').select('id').where(idFilter).forUpdate().execute();
  const missingError = await missingUploads(context, item.formId, files);
  if (missingError) throw missingError;
  await db.updateTable('uploads').set({ submissionId: item.id }).where(idFilter).execute();
}
