import type { Answers } from '@intray/core/answers/answers';
import type { Respondent } from '@intray/core/api/routes/respondents';
import { dayIn } from '@intray/core/calendar/time-zones';
import { prepared, type Statement } from '../platform/database/database';
import type { Context } from '../platform/http/context';
import type { ItemUpdate } from '../workflow/effects';
import type { LiveForm, Receipt } from './live-form';

export interface Examined extends ItemUpdate {
  version: number;
  language: string;
  answers: Answers;
  ciphertext: string | undefined;
  respondent: Respondent | undefined;
  onBehalf: boolean;
  submittedAt: Date;
  caseKey: string;
  fileIds: string[];
  searchText: string;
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
        id uuid, "requestHash" text, version integer, language text, answers jsonb, ciphertext text, respondent jsonb,
        "fileIds" uuid[], "searchText" text, status text, "inboxId" uuid, "assigneeId" uuid,
        progress jsonb, "actionFailed" boolean, "isClosed" boolean, "dueAt" timestamptz, entries jsonb,
        "onBehalf" boolean, "submittedAt" timestamptz, "caseKey" uuid
      )) with ordinality given
    ), items as (
      insert into submissions (org_id, form_id, entered_at, closed_at, id, reference, version,
        workflow_version, language, answers, ciphertext, respondent, status, inbox_id, assignee_id, progress,
        action_failed, due_at, search_text,
        on_behalf, submitted_at, case_key)
      select $1, $2, $5::timestamptz, case when "isClosed" then $5::timestamptz end, id, reference, version, version, language, answers, ciphertext, respondent, status, "inboxId", "assigneeId", progress,
        "actionFailed", "dueAt", lower(reference) || ' ' || "searchText",
        "onBehalf", "submittedAt", "caseKey"
      from arrivals
    ), stale as (
      insert into stale_items (org_id, id) select $1, id from arrivals
    ), claims as (
      -- A file that is gone or taken gets no size here, which the table refuses.
      insert into uploads (org_id, id, form_id, submission_id, size)
      select $1, file, $2, id,
        (select size from uploads where org_id = $1 and id = file and submission_id is null for update)
      from arrivals, unnest("fileIds") file
      on conflict (org_id, id) do update set submission_id = excluded.submission_id
    ), events as (
      insert into history (org_id, submission_id, at, actor_id, event)
      select $1, id, $5, "actorId", event from arrivals, jsonb_to_recordset(entries) e ("actorId" uuid, event jsonb)
    )
    insert into receipts (org_id, id, request_hash, reference, case_key)
    select $1, id, decode("requestHash", 'hex'), reference, "caseKey" from arrivals
    -- Adding jobs sends a notification, which makes commits take turns, so it is done only if there are any.
    where case when $3::jsonb = '[]' then true else (
      select count(*) >= 0 from graphile_worker.add_jobs(array(
        select jsonb_populate_recordset(null::graphile_worker.job_spec, $3)))) end
    returning id, encode(request_hash, 'hex') as "requestHash", reference, case_key`,
};

export async function storeArrivals(
  { services, now }: Context,
  form: LiveForm,
  arrivals: Arrival[],
): Promise<Receipt[]> {
  if (arrivals.length === 0) return [];
  const year = dayIn(form.organisation.timeZone, now).slice(0, 4);
  return prepared<Receipt>(services.database.acrossOrganisations, insertArrivals, [
    form.orgId,
    form.id,
    JSON.stringify(arrivals.flatMap(({ jobs }) => jobs)),
    `${year}-${form.prefix}`,
    now,
    arrivals.length,
    JSON.stringify(arrivals),
    form.settings.maxSubmissions,
  ]);
}
