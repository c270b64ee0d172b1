import type { FirstSteps, Organisation } from '@intray/core/api/routes/organisations';
import { DAY_MS } from '@intray/core/calendar/days';
import type { OrganisationContext } from '../platform/http/context';
import { brandingOf } from './branding';
import { planOf } from './editions';

export async function describeOrganisation(context: OrganisationContext): Promise<Organisation> {
  const { trialEndsAt, upgradeRequestedAt, ...organisation } = await context.db
    .selectFrom('organisations')
    .select([
      'id',
      'name',
      'slug',
      'defaultLanguage',
      'languages',
      'timeZone',
      'calendar',
      'colour',
      'logoId',
      'designerOrigins',
      'trialEndsAt',
      'upgradeRequestedAt',
    ])
    .executeTakeFirstOrThrow();
  const plan = planOf(context, trialEndsAt);
  const trial = plan &&
    trialEndsAt && {
      endsAt: trialEndsAt.toISOString(),
      daysLeft: Math.max(0, Math.ceil((trialEndsAt.getTime() - context.now.getTime()) / DAY_MS)),
    };
  return {
    ...organisation,
    ...brandingOf(organisation),
    plan,
    trial,
    upgradeRequestedAt: upgradeRequestedAt?.toISOString() ?? null,
  };
}

export async function firstStepsOf({ db }: OrganisationContext): Promise<FirstSteps> {
  const [form, people, counter] = await Promise.all([
    db
      .selectFrom('forms')
      .select(['id', 'version'])
      .orderBy('version', 'desc')
      .limit(1)
      .executeTakeFirst(),
    db.selectFrom('users').select('id').where('source', '!=', 'token').limit(2).execute(),
    db.selectFrom('referenceCounters').select('series').limit(1).executeTakeFirst(),
  ]);
  return {
    form: form ? { id: form.id, isPublished: form.version > 0 } : null,
    hasColleagues: people.length > 1,
    hasSubmissions: counter !== undefined,
  };
}
