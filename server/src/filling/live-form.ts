import { QUEUE_DAYS } from '@intray/core/answers/today';
import { ApiError } from '@intray/core/api/problems';
import type { PublicForm } from '@intray/core/api/routes/respondents';
import type { WorkCalendar } from '@intray/core/calendar/working-days';
import type { FormSettings } from '@intray/core/forms/form-file';
import { designOf } from '../forms/versions';
import { planOf } from '../organisations/editions';
import { daysAfter } from '../platform/clock';
import { prepared, type Statement } from '../platform/database/database';
import { within, type Context } from '../platform/http/context';

export interface Receipt {
  id: string;
  requestHash: string;
  reference: string;
  caseKey: string;
}

/** What can change about a published form from one request to the next. */
export interface LiveForm {
  id: string;
  orgId: string;
  prefix: string;
  inboxId: string;
  version: number;
  /** The oldest version that still takes submissions. */
  oldestVersion: number;
  /** The organisation's, whether or not this form is encrypted. */
  recipient: string | null;
  directory: 'ldap' | 'oidc' | null;
  organisation: {
    slug: string;
    name: string;
    defaultLanguage: string;
    timeZone: string;
    calendar: WorkCalendar;
    colour: string | null;
    logoId: string | null;
  };
  settings: FormSettings;
  isArchived: boolean;
  received: number;
  trialEndsAt: Date | null;
  /** For those of the ids asked about that were received before. */
  receipts: Receipt[];
}

const selectLiveForm: Statement = {
  name: 'live form',
  text: /* sql */ `
    select f.id, f.org_id as "orgId", f.prefix, f.inbox_id as "inboxId", f.version,
      f.settings, f.is_archived as "isArchived",
      coalesce((select received from form_counts where org_id = f.org_id and form_id = f.id), 0) as received,
      (select coalesce(max(version), 1) from form_versions
       where org_id = f.org_id and form_id = f.id and published_at <= $2) as "oldestVersion",
      json_build_object(
        'slug', o.slug, 'name', o.name, 'defaultLanguage', o.default_language, 'timeZone', o.time_zone,
        'colour', o.colour, 'logoId', o.logo_id, 'calendar', o.calendar
      ) as organisation,
      (select type from directories where org_id = o.id and enabled_for <> 'admin' and f.settings ->> 'access' = 'members') as directory,
      (select recipient from encryption_keys where org_id = o.id order by serial desc limit 1) as recipient,
      o.trial_ends_at as "trialEndsAt",
      array(
        select json_build_object('id', id, 'requestHash', encode(request_hash, 'hex'), 'reference', reference, 'caseKey', case_key)
        from unnest($3::uuid[]) asked,
          lateral (select * from receipts where org_id = f.org_id and id = asked limit 1) found
      ) as receipts
    from forms f join organisations o on o.id = f.org_id
    where f.id = $1 and f.version > 0`,
};

export function whyClosed(context: Context, form: LiveForm): PublicForm['closed'] {
  const { opensAt, closesAt, maxSubmissions = Infinity } = form.settings;
  if (form.isArchived || (closesAt && new Date(closesAt) <= context.now)) return 'form_closed';
  if (opensAt && new Date(opensAt) > context.now) return 'not_open_yet';
  if (form.received >= maxSubmissions) return 'form_full';
  return planOf(context, form.trialEndsAt) === 'expired' ? 'trial_expired' : undefined;
}

export async function findLiveForm(
  { services, now }: Context,
  formId: string,
  submissionIds: string[] = [],
): Promise<LiveForm | undefined> {
  const values = [formId, daysAfter(now, -QUEUE_DAYS), submissionIds];
  const [form] = await prepared<LiveForm>(
    services.database.acrossOrganisations,
    selectLiveForm,
    values,
  );
  return form;
}

/** The key to encrypt to, if the current version is encrypted. */
export async function recipientOf(context: Context, form: LiveForm): Promise<string | undefined> {
  return form.recipient &&
    (await designOf(within(context, form.orgId), form.id, form.version)).definition.encrypted
    ? form.recipient
    : undefined;
}

export async function liveForm(context: Context, id: string): Promise<LiveForm> {
  const form = await findLiveForm(context, id);
  if (!form) throw new ApiError('not_found');
  return form;
}
