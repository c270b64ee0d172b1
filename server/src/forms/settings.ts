import { abilities } from '@intray/core/access/permissions';
import { ApiError } from '@intray/core/api/problems';
import type { Parsed } from '@intray/core/api/routes';
import type { DesignChoices } from '@intray/core/api/routes/forms';
import { sql } from 'kysely';
import { audit } from '../audit/log';
import { mayRead } from '../inboxes/access';
import { BY_NAME } from '../platform/database/expressions';
import { linkedIds } from '../platform/database/links';
import {
  inTransaction,
  type MemberContext,
  type OrganisationContext,
} from '../platform/http/context';

/** Once a form is in use, only someone who can read its answers may send them elsewhere. */
export async function mayRedirect(
  { db, member }: MemberContext,
  form: { id: string; inboxId: string },
): Promise<boolean> {
  if (mayRead(member, form.inboxId)) return true;
  return !(await db
    .selectFrom('formCounts')
    .select('received')
    .where('formId', '=', form.id)
    .executeTakeFirst());
}

export function changeSettings(
  outer: MemberContext,
  id: string,
  change: Parsed<'PATCH /forms/{id}'>['body'],
): Promise<void> {
  return inTransaction(outer, async (context) => {
    const { db } = context;
    const before = await db
      .selectFrom('forms')
      .select(['id', 'inboxId'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const moves = change.inboxId !== undefined && change.inboxId !== before.inboxId;
    if (moves && !(await mayRedirect(context, before))) throw new ApiError('forbidden');
    const form = await db
      .updateTable('forms')
      .set({ ...change, settings: JSON.stringify(change.settings), updatedAt: context.now })
      .where('id', '=', id)
      .returning(['name', 'inboxId'])
      .executeTakeFirstOrThrow();
    const inbox = await db
      .selectFrom('inboxes')
      .select('name')
      .where('id', '=', form.inboxId)
      .executeTakeFirstOrThrow();
    await audit(context, 'formSettingsChanged', form.name, [inbox.name]);
  });
}

export async function designChoices({ db }: OrganisationContext): Promise<DesignChoices> {
  const processors = db
    .selectFrom('heldRoles')
    .innerJoin('roles', 'roles.id', 'roleId')
    .select('userId')
    .where(sql<boolean>`permissions && ${abilities.processItems}`);
  const [inboxes, groups, roles, users, integrations] = await Promise.all([
    db
      .selectFrom('inboxes')
      .select(['id', 'name', linkedIds('ownersOfInbox', 'inboxes').as('groupIds')])
      .orderBy(BY_NAME)
      .execute(),
    db.selectFrom('groups').select(['id', 'name']).orderBy(BY_NAME).execute(),
    db.selectFrom('roles').select(['id', 'name']).orderBy(BY_NAME).execute(),
    db
      .selectFrom('users')
      .select(['id', 'name'])
      .where('active', '=', true)
      .where('source', '!=', 'token')
      .where('id', 'in', processors)
      .orderBy('sortName')
      .execute(),
    db
      .selectFrom('integrations')
      .select(['id', 'name', 'kind', 'plugin', 'placeholders'])
      .orderBy(BY_NAME)
      .execute(),
  ]);
  return { inboxes, groups, roles, users, integrations };
}
