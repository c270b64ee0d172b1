import type { Member } from '@intray/core/api/routes/sign-in';
import { DAY_MS } from '@intray/core/calendar/days';
import type { OrganisationContext } from '../platform/http/context';

export async function describeOrganisation({
  db,
  now,
}: OrganisationContext): Promise<Member['organisation']> {
  const { trialEndsAt, ...organisation } = await db
    .selectFrom('organisations')
    .select(['id', 'name', 'slug', 'defaultLanguage', 'languages', 'timeZone', 'trialEndsAt'])
    .executeTakeFirstOrThrow();
  const trial = trialEndsAt && {
    endsAt: trialEndsAt.toISOString(),
    daysLeft: Math.max(0, Math.ceil((trialEndsAt.getTime() - now.getTime()) / DAY_MS)),
  };
  return { ...organisation, trial };
}
