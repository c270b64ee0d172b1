import { may } from '@intray/core/access/permissions';
import type { Form, FormSummary } from '@intray/core/api/routes/forms';
import type { AliasedExpression, ExpressionBuilder, Selectable } from 'kysely';
import { BY_NAME } from '../platform/database/expressions';
import type { Tables } from '../platform/database/tables';
import type { MemberContext, OrganisationContext } from '../platform/http/context';

const SUMMARY = [
  'id',
  'name',
  'version',
  'languages',
  'inboxId',
  'updatedAt',
  'isArchived',
] as const;

function summaryOf(row: Pick<Selectable<Tables['forms']>, (typeof SUMMARY)[number]>): FormSummary {
  const status = row.version > 0 ? 'published' : 'draft';
  return {
    ...row,
    status: row.isArchived ? 'archived' : status,
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function hasUnpublishedChanges(
  eb: ExpressionBuilder<Tables, 'forms'>,
): AliasedExpression<boolean, 'hasUnpublishedChanges'> {
  const sameAsDraft = eb
    .selectFrom('formVersions as current')
    .whereRef('current.formId', '=', 'forms.id')
    .whereRef('current.version', '=', 'forms.version')
    .whereRef('current.definition', '=', 'forms.definition')
    .whereRef('current.workflow', '=', 'forms.workflow');
  return eb.not(eb.exists(sameAsDraft)).$castTo<boolean>().as('hasUnpublishedChanges');
}

export async function listForms({ db, member }: MemberContext): Promise<FormSummary[]> {
  const rows = await db
    .selectFrom('forms')
    .select(SUMMARY)
    .$if(!may(member, 'readDrafts'), (query) =>
      query.where('version', '>', 0).where('isArchived', '=', false),
    )
    .orderBy(BY_NAME)
    .orderBy('id')
    .execute();
  return rows.map(summaryOf);
}

export async function readForm({ db }: OrganisationContext, id: string): Promise<Form> {
  const row = await db
    .selectFrom('forms')
    .select(SUMMARY)
    .select(['prefix', 'settings', 'revision', 'definition', 'workflow', 'publishedKeys'])
    .select(hasUnpublishedChanges)
    .select((eb) =>
      eb
        .exists(eb.selectFrom('formCounts').whereRef('formId', '=', 'forms.id'))
        .$castTo<boolean>()
        .as('hasSubmissions'),
    )
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...row, ...summaryOf(row) };
}
