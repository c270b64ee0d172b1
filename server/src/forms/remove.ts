import { may } from '@intray/core/access/permissions';
import { ApiError } from '@intray/core/api/problems';
import { audit } from '../audit/log';
import { inTransaction, type MemberContext } from '../platform/http/context';

/** A form that has had submissions is archived instead, since they are read by its versions. */
export function removeForm(
  outer: MemberContext,
  id: string,
): Promise<{ outcome: 'deleted' | 'archived' }> {
  return inTransaction(outer, async (context) => {
    const { db } = context;
    const { name, version } = await db
      .selectFrom('forms')
      .select(['name', 'version'])
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (version > 0 && !may(context.member, 'publish')) throw new ApiError('forbidden');
    const count = await db
      .selectFrom('formCounts')
      .select('received')
      .where('formId', '=', id)
      .executeTakeFirst();
    if (count)
      await db.updateTable('forms').set({ isArchived: true }).where('id', '=', id).execute();
    else await db.deleteFrom('forms').where('id', '=', id).execute();
    await audit(context, count ? 'formArchived' : 'formDeleted', name);
    return { outcome: count ? 'archived' : 'deleted' };
  });
}

export function restoreForm(outer: MemberContext, id: string): Promise<void> {
  return inTransaction(outer, async (context) => {
    const { name } = await context.db
      .updateTable('forms')
      .set({ isArchived: false })
      .where('id', '=', id)
      .returning('name')
      .executeTakeFirstOrThrow();
    await audit(context, 'formRestored', name);
  });
}
