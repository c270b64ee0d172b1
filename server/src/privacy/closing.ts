/** Deletes an organisation. Access is revoked in the request, and a job erases the data. */
import { ApiError } from '@intray/core/api/problems';
import { sql } from 'kysely';
import { uploadPath } from '../filling/uploads';
import { lockIndex } from '../indexing/index-items';
import { describeOrganisation } from '../organisations/describe';
import {
  inTransaction,
  type AccountContext,
  type MemberContext,
  type OrganisationContext,
} from '../platform/http/context';
import { enqueue, removeJobs, type Task } from '../platform/jobs/tasks';
import { eraseItems, removeFiles } from './erase';

/** Tables without a cascading delete from `organisations`, in foreign key order. */
const TABLES = [
  'receipts',
  'uploads',
  'staleItems',
  'rebuilds',
  'words',
  'totals',
  'runningExports',
  'ntlmChallenges',
  'formCounts',
  'forms',
  'auditLog',
  'organisations',
] as const;

async function deleteOrganisationData(context: OrganisationContext): Promise<void> {
  const { db, orgId } = context;
  const unclaimed = await db.selectFrom('uploads').select('id').execute();
  await removeFiles(
    context,
    unclaimed.map(({ id }) => uploadPath(orgId, id)),
  );
  const users = await db.selectFrom('users').select('accountId').execute();
  await removeJobs(context);
  await lockIndex(context);
  for (const table of TABLES) await db.deleteFrom(table).execute();
  await db.deleteFrom('sessions').where('directoryOrgId', '=', orgId).execute();
  await sql`
    delete from accounts a
    where id = any(${users.map(({ accountId }) => accountId)}) and not exists (select from users where account_id = a.id)`.execute(
    db,
  );
}

export const closingTask: Task<object> = {
  name: 'close organisation',
  async run(context) {
    const count = await eraseItems(context, (query) => query);
    if (count > 0) await enqueue(context, closingTask, [{ payload: {} }]);
    else await inTransaction(context, deleteOrganisationData);
  },
};

export function closeOrganisation(
  parentContext: MemberContext & Partial<AccountContext>,
  confirmationName: string,
): Promise<void> {
  return inTransaction(parentContext, async (context) => {
    const { db, session } = context;
    if (!session)
      throw new ApiError('forbidden', {
        detail: 'This route requires a user session, not an API token.',
      });
    if (confirmationName !== (await describeOrganisation(context)).name) {
      throw new ApiError('invalid_request', { problems: [{ code: 'wrong_name', key: 'name' }] });
    }
    await db.deleteFrom('sessions').where('id', '=', session.id).execute();
    await db.deleteFrom('directories').execute();
    await db.updateTable('users').set({ active: false, tokenHash: null }).execute();
    // Version 0 makes every public route of the form return 404.
    await db.updateTable('forms').set({ version: 0 }).execute();
    await enqueue(context, closingTask, [{ payload: {} }]);
  });
}
