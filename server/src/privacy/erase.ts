import { ApiError } from '@intray/core/api/problems';
import type { SelectQueryBuilder } from 'kysely';
import pLimit from 'p-limit';
import { audit } from '../audit/log';
import { documentPath } from '../documents/stored';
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
import { openCallKeys } from '../workflow/apply';
import { waitingJobKeys } from '../workflow/effects';

/** As many items as are erased in one transaction, where there are many. */
export const ERASED_AT_ONCE = 200;

export type Items = SelectQueryBuilder<Tables, 'submissions', object>;

export async function removeFiles({ services }: Context, paths: string[]): Promise<void> {
  const inTurn = pLimit(8);
  await Promise.all(paths.map((path) => inTurn(() => services.files.remove(path))));
}

/**
 * Erases the items that `which` selects, with all that derives from them, and gives their number. Files
 * go before the commit, so that a failure leaves an item to erase again and never a file without one.
 */
export function eraseItems(
  outer: OrganisationContext,
  which: (all: Items) => Items,
  logAs?: 'itemErased' | 'itemExpired',
): Promise<number> {
  return inTransaction(outer, async (context) => {
    const { db, orgId } = context;
    const items = await which(db.selectFrom('submissions'))
      .select(['id', 'reference', 'formId', 'version', 'workflowVersion', 'progress'])
      .limit(ERASED_AT_ONCE)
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
      ...documents.map(({ submissionId, key }) => documentPath(orgId, submissionId, key)),
      // A call that crashed may have stored its document without recording it.
      ...items.flatMap(({ id, progress }) =>
        openCallKeys(progress).map((key) => documentPath(orgId, id, key)),
      ),
    ]);

    const jobKeys = [];
    for (const item of items) {
      for (let { version } = item; version <= item.workflowVersion; version++) {
        jobKeys.push(
          ...waitingJobKeys(orgId, item, (await designOf(context, item.formId, version)).workflow),
        );
      }
    }
    await removeJobs(context, jobKeys);
    await db.deleteFrom('submissions').where(isAmong('id', ids)).execute();
    await lockIndex(context);
    await indexItems(context, ids);
    if (logAs)
      await audit(
        context,
        logAs,
        items.map(({ reference }) => reference),
      );
    return ids.length;
  });
}

export async function eraseItem(context: MemberContext, id: string): Promise<void> {
  const count = await eraseItems(context, (all) => all.where('id', '=', id), 'itemErased');
  if (count === 0) throw new ApiError('not_found');
}
