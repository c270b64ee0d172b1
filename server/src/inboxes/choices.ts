import type { InboxChoices } from '@intray/core/api/routes/desk';
import { newestOfEach } from '@intray/core/newest-of-each';
import { sql, type RawBuilder } from 'kysely';
import { BY_NAME, isAmong } from '../platform/database/expressions';
import type { MemberContext, OrganisationContext } from '../platform/http/context';
import { userCanRead } from './access';
import { requireInbox } from './inboxes';

/** The condition, in a query over forms or inboxes, that an inbox holds an item of a form. */
export function holdsItemsOf(
  { orgId }: OrganisationContext,
  inboxId: unknown,
  formId: unknown,
): RawBuilder<boolean> {
  return sql`(select true from submissions where org_id = ${orgId} and inbox_id = ${inboxId} and form_id = ${formId} order by submitted_at, serial limit 1)`;
}

export async function inboxChoices(context: MemberContext, inboxId: string): Promise<InboxChoices> {
  const { db, orgId } = context;
  await requireInbox(context, inboxId);
  const forms = await db
    .selectFrom('forms')
    .select(['id', 'name'])
    .where(holdsItemsOf(context, inboxId, sql`forms.id`))
    .orderBy(BY_NAME)
    .execute();
  const versions = await db
    .selectFrom('formVersions')
    .select(['formId', 'workflow'])
    .where(
      isAmong(
        'formId',
        forms.map(({ id }) => id),
      ),
    )
    .orderBy('version', 'desc')
    .execute();
  const buttons = versions.flatMap(({ formId, workflow }) =>
    workflow.triggers.flatMap(({ kind, id, label = {} }) =>
      kind === 'manual' ? { formId, triggerId: id, label } : [],
    ),
  );
  return {
    forms,
    layouts: await db
      .selectFrom('integrations')
      .select(['id', 'name', 'kind'])
      .where('kind', 'in', ['xsl', 'wordTemplate'])
      .orderBy(BY_NAME)
      .execute(),
    statuses: newestOfEach(
      versions.flatMap(({ workflow }) => workflow.states),
      ({ key }) => key,
    ),
    buttons: newestOfEach(buttons, ({ formId, triggerId }) => formId + triggerId),
    users: await db
      .selectFrom('users')
      .select(['id', 'name'])
      .where('source', '<>', 'token')
      .where(userCanRead(orgId, sql`users.id`, inboxId))
      .orderBy('sortName')
      .execute(),
    inboxes: await db
      .selectFrom('inboxes')
      .select(['id', 'name'])
      .where('id', '<>', inboxId)
      .orderBy(BY_NAME)
      .execute(),
  };
}
