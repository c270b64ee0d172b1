import type { SavedView } from '@intray/core/api/routes/desk';
import { BY_NAME } from '../platform/database/expressions';
import type { MemberContext } from '../platform/http/context';
import { requireInbox } from './inboxes';

export async function listViews(context: MemberContext, inboxId: string): Promise<SavedView[]> {
  await requireInbox(context, inboxId);
  return context.db
    .selectFrom('savedViews')
    .select(['id', 'name', 'filter'])
    .where((eb) => eb.and({ inboxId, userId: context.member.id }))
    .orderBy(BY_NAME)
    .execute();
}

export async function saveView(
  context: MemberContext,
  inboxId: string,
  view: Omit<SavedView, 'id'>,
): Promise<{ id: string }> {
  const { db, orgId, member } = context;
  await requireInbox(context, inboxId);
  const filter = JSON.stringify(view.filter);
  return db
    .insertInto('savedViews')
    .values({ orgId, inboxId, userId: member.id, name: view.name, filter })

    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function deleteView({ db, member }: MemberContext, id: string): Promise<void> {
  await db
    .deleteFrom('savedViews')
    .where((eb) => eb.and({ id, userId: member.id }))
    .returning('id')
    .executeTakeFirstOrThrow();
}
