import { ApiError } from '@intray/core/api/problems';
import type { Parsed } from '@intray/core/api/routes';
import type { InboxColumn, OfferedColumn } from '@intray/core/api/routes/inboxes';
import { listableFields } from '@intray/core/inboxes/headline';
import { audit } from '../audit/log';
import { loadNames } from '../audit/names';
import { designOf } from '../forms/versions';
import { indexAgain } from '../indexing/backlog';
import { formsReferringTo, refuseIfUsed } from '../organisations/in-use';
import { changeAccess } from '../people/change-access';
import { BY_NAME } from '../platform/database/expressions';
import { replaceLinks } from '../platform/database/links';
import type { MemberContext, OrganisationContext } from '../platform/http/context';

type Input = Parsed<'POST /inboxes'>['body'];

/** Fields with the same key in several forms share a column. */
export async function offeredColumns(context: OrganisationContext): Promise<OfferedColumn[]> {
  const forms = await context.db
    .selectFrom('forms')
    .select(['id', 'name', 'inboxId', 'version'])
    .where('version', '>', 0)
    .orderBy(BY_NAME)
    .execute();
  const columns = new Map<string, OfferedColumn>();
  for (const form of forms) {
    const { definition } = await designOf(context, form.id, form.version);
    for (const { key, type, label = {} } of listableFields(definition)) {
      const column = columns.get(key) ?? { key, type, label, forms: [] };
      columns.set(key, { ...column, forms: [...column.forms, form] });
    }
  }
  return [...columns.values()];
}

/** A column that the inbox has already may stay, even if no current form has its field. */
async function columnsFor(
  context: OrganisationContext,
  keys: string[],
  kept: InboxColumn[],
): Promise<InboxColumn[]> {
  const known = [...(await offeredColumns(context)), ...kept];
  return keys.map((key, index) => {
    const column = known.find((one) => one.key === key);
    if (!column)
      throw new ApiError('invalid_request', {
        problems: [{ code: 'unknown_field', key: `columns.${index}` }],
      });
    return { key, type: column.type, label: column.label };
  });
}

async function apply(
  context: MemberContext,
  id: string,
  { name, groupIds, columns: keys }: Input,
): Promise<void> {
  const { db } = context;
  const before = await db
    .selectFrom('inboxes')
    .select('columns')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const columns = JSON.stringify(await columnsFor(context, [...new Set(keys)], before.columns));
  await db.updateTable('inboxes').set({ name, columns }).where('id', '=', id).execute();
  if (
    before.columns
      .map(({ key }) => key)
      .sort()
      .join() !== [...keys].sort().join()
  )
    await indexAgain(context, id);
  await replaceLinks(context, 'ownersOfInbox', id, groupIds);
  await audit(context, 'inboxSaved', name, await loadNames(context, { groups: groupIds }));
}

export function createInbox(outer: MemberContext, inbox: Input): Promise<{ id: string }> {
  return changeAccess(outer, async (context) => {
    const { db, orgId, now } = context;
    const row = { orgId, name: inbox.name, createdAt: now };
    const { id } = await db
      .insertInto('inboxes')
      .values(row)
      .returning('id')
      .executeTakeFirstOrThrow();
    await apply(context, id, inbox);
    return { id };
  });
}

export function changeInbox(outer: MemberContext, id: string, inbox: Input): Promise<void> {
  return changeAccess(outer, (context) => apply(context, id, inbox));
}

export function deleteInbox(outer: MemberContext, id: string): Promise<void> {
  return changeAccess(outer, async (context) => {
    const { db } = context;
    await refuseIfUsed({
      form: db.selectFrom('forms').select('name').where('inboxId', '=', id),
      workflow: formsReferringTo(context, id),
      item: db.selectFrom('submissions').select('reference as name').where('inboxId', '=', id),
    });
    const { name } = await db
      .deleteFrom('inboxes')
      .where('id', '=', id)
      .returning('name')
      .executeTakeFirstOrThrow();
    await db
      .selectFrom('inboxes')
      .select('id')
      .executeTakeFirstOrThrow(() => new ApiError('last_inbox'));
    await audit(context, 'inboxDeleted', name);
  });
}
