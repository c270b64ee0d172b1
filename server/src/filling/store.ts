import type { Answers } from '@intray/core/answers/answers';
import type { Respondent } from '@intray/core/api/routes/respondents';
import { dayIn } from '@intray/core/calendar/time-zones';
import type { HistoryEvent } from '@intray/core/workflow/schema';
import type { Statement } from '../platform/database/database';
import type { Context } from '../platform/http/context';
import type { LiveForm, Receipt } from './live-form';

export interface Examined {
  version: number;
  language: string;
  answers: Answers;
  respondent: Respondent | undefined;
  fileIds: string[];
  searchText: string;
  status: string;
  isClosed: boolean;
  events: HistoryEvent[];
}

export type Arrival = Examined & Omit<Receipt, 'reference'>;

/**
 * One statement, because the counter stays locked until the commit. An id that exists, a full quota
 * or a file that has just gone aborts all of it, which is what keeps the numbers free of gaps.
 */
const insertArrivals: Statement = {
  name: 'insert arrivals',
  text: /* sql */ `
    with counter as (
      insert into reference_counters (org_id, series, last_number) values ($1, $4, $6)
      on conflict (org_id, series) do update set last_number = reference_counters.last_number + $6
      returning last_number - $6 as before
    ), quota as (
      insert into form_counts (org_id, form_id, received, quota) select $1, $2, $6, $8 from counter
      on conflict (org_id, form_id) do update set received = form_counts.received + $6, quota = $8
    ), arrivals as (
      select given.*, $4 || '-' || to_char(before + ordinality, 'FM9999000000') as reference
      from counter, rows from (jsonb_to_recordset($7) as (
        id uuid, "requestHash" text, version integer, language text, answers jsonb,
        "searchText" text, status text, "isClosed" boolean, events jsonb, respondent jsonb, "fileIds" uuid[]
      )) with ordinality given
    ), items as (
      insert into submissions (org_id, form_id, inbox_id, submitted_at, closed_at, id, reference,
        version, workflow_version, language, answers, respondent, status, search_text)
      select $1, $2, $3, $5::timestamptz, case when "isClosed" then $5::timestamptz end, id, reference,
        version, version, language, answers, respondent, status, lower(reference) || ' ' || "searchText"
      from arrivals
    ), claims as (
      -- A file that is gone or taken gets no size here, which the table refuses.
      insert into uploads (org_id, id, form_id, submission_id, size)
      select $1, file, $2, id,
        (select size from uploads where org_id = $1 and id = file and submission_id is null for update)
      from arrivals, unnest("fileIds") file
      on conflict (org_id, id) do update set submission_id = excluded.submission_id
    ), events as (
      insert into history (org_id, submission_id, at, event)
      select $1, id, $5, jsonb_array_elements(events) from arrivals
    )
    insert into receipts (org_id, id, request_hash, reference)
    select $1, id, decode("requestHash", 'hex'), reference from arrivals
    returning id, encode(request_hash, 'hex') as "requestHash", reference`,
};

export async function storeArrivals(
  { services, now }: Context,
  form: LiveForm,
  arrivals: Arrival[],
): Promise<Receipt[]> {
  if (arrivals.length === 0) return [];
  const year = dayIn(form.organisation.timeZone, now).slice(0, 4);
  return services.database.run<Receipt>(insertArrivals, [
    form.orgId,
    form.id,
    form.inboxId,
    `${year}-${form.prefix}`,
    now,
    arrivals.length,
    JSON.stringify(arrivals),
    form.settings.maxSubmissions,
  ]);
}
