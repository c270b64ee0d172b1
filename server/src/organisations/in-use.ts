/** Nothing is deleted from under what depends on it. The refusal says where it is used. */
import { QUEUE_DAYS } from '@intray/core/answers/today';
import { ApiError, type Problem, type UseKind } from '@intray/core/api/problems';
import { sql, type Expression } from 'kysely';
import { daysAfter } from '../platform/clock';
import { holdsText } from '../platform/database/expressions';
import type { OrganisationContext } from '../platform/http/context';

const MOST_NAMED = 4;

interface Names {
  limit(count: number): { execute(): Promise<{ name: string }[]> };
}

export async function refuseIfUsed(uses: Partial<Record<UseKind, Names>>): Promise<void> {
  const problems: Problem[] = [];
  for (const [code, query] of Object.entries(uses)) {
    const rows = await query.limit(MOST_NAMED + 1).execute();
    problems.push(
      ...rows.map(({ name }, index) => ({ code, key: index < MOST_NAMED ? name : '…' })),
    );
  }
  if (problems.length > 0) throw new ApiError('in_use', { problems });
}

export function usersAmong(
  { db }: OrganisationContext,
  ids: Expression<unknown>,
): Record<'user' | 'token', Names> {
  const active = db
    .selectFrom('users')
    .select('name')
    .where('active', '=', true)
    .where(sql<boolean>`id in ${ids}`);
  return {
    user: active.where('source', '!=', 'token'),
    token: active.where('source', '=', 'token'),
  };
}

/** Forms that name an id in the draft's workflow, or in one that takes submissions or has open items. */
export function formsReferringTo({ db, now }: OrganisationContext, id: string): Names {
  const inLiveVersion = sql<boolean>`exists (
    select from form_versions v
    where v.org_id = forms.org_id and v.form_id = forms.id and ${holdsText(sql`v.workflow::text`, id)}
      and (
        not exists (
          select from form_versions later
          where later.org_id = v.org_id and later.form_id = v.form_id and later.version > v.version
            and later.published_at <= ${daysAfter(now, -QUEUE_DAYS)})
        or exists (
          select from submissions s
          where s.org_id = v.org_id and s.form_id = v.form_id and s.workflow_version = v.version
            and (s.closed_at is null or s.progress -> 'runs' <> '[]'))))`;
  return db
    .selectFrom('forms')
    .select('name')
    .where((eb) => eb.or([holdsText(sql`workflow::text`, id), inLiveVersion]));
}
