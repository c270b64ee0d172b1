import { ApiError } from '@intray/core/api/problems';
import type { SelectQueryBuilder } from 'kysely';
import pLimit from 'p-limit';
import { audit } from '../audit/log';
import { getDocumentPath } from '../documents/stored';
import { uploadPath } from '../filling/uploads';
import { designOf } from '../forms/versions';
import { indexItems, lockIndex } from '../indexing/index-items';
import { isAmong } from '../platform/database/expressions';
import type { Tables } from '../platform/database/tables';
import {
  inTransaction,
  type Context,
  type MemberContext,
  type OrganisationContext,
} from '../platform/http/context';
import { removeJobs } from '../platform/jobs/tasks';
import { listOpenCallKeys } from '../workflow/apply';
import { listPendingJobKeys } from '../workflow/effects';

/** The maximum number of items erased in one transaction. */
export const ERASE_BATCH_SIZE = 200;

export type ItemQuery = SelectQueryBuilder<Tables, 'submissions', object>;

export async function removeFiles({ services }: Context, paths: string[]): Promise<void> {
  const limitConcurrency = pLimit(8);
  await Promise.all(paths.map((path) => limitConcurrency(() => services.files.remove(path))));
}

/**
 * Erases one batch of the items that `filter` selects, and returns their count. Files are deleted
 * before the commit, so that a failure can be retried and leaves no orphaned file.
 */
export function eraseItems(
  parentContext: OrganisationContext,
  filter: (query: ItemQuery) => ItemQuery,
  auditAction?: 'itemErased' | 'itemExpired',
): Promise<number> {
  return inTransaction(parentContext, async (context) => {
    const { db, orgId } = context;
    const items = await filter(db.selectFrom('submissions'))
      .select(['id', 'reference', 'formId', 'version', 'workflowVersion', 'progress'])
      .limit(ERASE_BATCH_SIZE)
      .forUpdate()
      .execute();
    const ids = items.map(({ id }) => id);
    if (ids.length === 0) return 0;

    const uploads = await db
      .deleteFrom('uploads')
      .where(isAmong('submissionId', ids))
      .returning('id')
      .execute();
    const documents = await db
      .deleteFrom('documents')
      .where(isAmong('submissionId', ids))
      .returning(['submissionId', 'key'])
      .execute();
    await removeFiles(context, [
      ...uploads.map(({ id }) => uploadPath(orgId, id)),
      ...documents.map(({ submissionId, key }) => getDocumentPath(orgId, submissionId, key)),
      // A crashed call may have written its file without inserting the `documents` row.
      ...items.flatMap(({ id, progress }) =>
        listOpenCallKeys(progress).map((key) => getDocumentPath(orgId, id, key)),
      ),
    ]);

    const jobKeys = [];
    for (const item of items) {
      for (let { version } = item; version <= item.workflowVersion; version++) {
        jobKeys.push(
          ...listPendingJobKeys(
            orgId,
            item,
            (await designOf(context, item.formId, version)).workflow,
          ),
        );
      }
    }
    await removeJobs(context, jobKeys);
    await db.deleteFrom('submissions').where(isAmong('id', ids)).execute();
    await lockIndex(context);
    await indexItems(context, ids);
    if (auditAction)
      await audit(
        context,
        auditAction,
        items.map(({ reference }) => reference),
      );
    return ids.length;
  });
}

export async function eraseItem(context: MemberContext, id: string): Promise<void> {
  const count = await eraseItems(context, (query) => query.where('id', '=', id), 'itemErased');
  if (count === 0) throw new ApiError('not_found');
}
