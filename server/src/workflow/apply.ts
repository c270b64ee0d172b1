/** Stores what the workflow function decides. Every change to an item passes through here. */
import { ApiError } from '@intray/core/api/problems';
import type { Respondent } from '@intray/core/api/routes/respondents';
import type { ExportedItem } from '@intray/core/exports/xml';
import type { Design } from '@intray/core/forms/form-file';
import { advance } from '@intray/core/workflow/advance';
import type { Item, Outcome, Progress, WorkflowEvent } from '@intray/core/workflow/item';
import { userCanRead } from '../inboxes/access';
import { prepared, type Statement } from '../platform/database/database';
import { inTransaction, type OrganisationContext } from '../platform/http/context';
import { designFor } from '../submissions/design';
import { consequencesOf } from './effects';

export interface StoredItem extends Item, ExportedItem {
  workflowVersion: number;
  revision: number;
  isSealed?: boolean;
  /** Counts every write, where `revision` counts those that a clerk must have seen. */
  writes: number;
  respondent: Respondent | null;
  organisation: { name: string; timeZone: string };
  design: Design;
}

const SELECT_ITEM = /* sql */ `
  select s.id, reference, form_id, version, workflow_version, language, status, inbox_id, assignee_id,
    answers as values, ciphertext is not null as is_sealed, progress, revision, writes, respondent, submitted_at,
    (select json_build_object('name', name, 'timeZone', time_zone) from organisations where id = $1) as organisation
  from submissions s where org_id = $1 and s.id = $2`;

async function select(
  context: OrganisationContext,
  statement: Statement,
  id: string,
): Promise<StoredItem | undefined> {
  type Row = Omit<StoredItem, 'design' | 'submittedAt'> & { submittedAt: Date };
  const [row] = await prepared<Row>(context.db, statement, [context.orgId, id]);
  return (
    row && {
      ...row,
      submittedAt: row.submittedAt.toISOString(),
      design: await designFor(context, row),
    }
  );
}

export function findItem(
  context: OrganisationContext,
  id: string,
): Promise<StoredItem | undefined> {
  return select(context, { name: 'find item', text: SELECT_ITEM }, id);
}

/** Holds an item until the transaction ends. */
export async function lockItem(context: OrganisationContext, id: string): Promise<StoredItem> {
  const item = await select(
    context,
    { name: 'lock item', text: `${SELECT_ITEM} for no key update` },
    id,
  );
  if (!item) throw new ApiError('not_found');
  return item;
}

/** One statement, which does nothing if the item was written since it was read. */
const saveItem: Statement = {
  name: 'save item',
  text: /* sql */ `
    with saved as (
      update submissions s set
        status = c.status, inbox_id = c."inboxId", assignee_id = c."assigneeId", progress = c.progress,
        action_failed = c."actionFailed", revision = $4, writes = $3 + 1, changed_in = pg_current_xact_id(),
        unread = unread or inbox_id <> c."inboxId",
        closed_at = case when c."isClosed" then coalesce(closed_at, $5) end,
        due_at = case when s.progress -> 'visit' = c.progress -> 'visit' then due_at else c."dueAt" end
      from jsonb_to_record($6) c (
        status text, "inboxId" uuid, "assigneeId" uuid, progress jsonb, "actionFailed" boolean,
        "isClosed" boolean, "dueAt" timestamptz)
      where org_id = $1 and id = $2 and writes = $3
      returning 1
    ), entries as (
      insert into history (org_id, submission_id, at, revision, actor_id, event)
      select $1, $2, $5, $4, "actorId", event
      from saved, jsonb_to_recordset($6 -> 'entries') e ("actorId" uuid, event jsonb)
    ), stale as (
      insert into stale_items (org_id, id) select $1, $2 from saved where $8
    ), finished as (
      delete from calls using saved where org_id = $1 and submission_id = $2 and key <> all($7)
    )
    select case when $6 -> 'jobs' <> '[]' then (
      select count(*) from graphile_worker.add_jobs(array(
        select jsonb_populate_recordset(null::graphile_worker.job_spec, $6 -> 'jobs')))) end
    from saved`,
};

export function callKey(run: number, action: number): string {
  return `${run}-${action}`;
}

function openCallKeys({ runs }: Progress): string[] {
  return runs.flatMap(({ id, calls }) => calls.map(({ action }) => callKey(id, action)));
}

/** A rule or a move can leave an item with someone who cannot open it. It is then released. */
export async function withReadingAssignee(
  context: OrganisationContext,
  before: Item & { design: Design },
  outcome: Outcome,
): Promise<Outcome> {
  const { assigneeId, inboxId } = outcome.item;
  if (!assigneeId || (assigneeId === before.assigneeId && inboxId === before.inboxId))
    return outcome;
  const { can } = await context.db
    .selectNoFrom(userCanRead(context.orgId, assigneeId, inboxId).as('can'))
    .executeTakeFirstOrThrow();
  if (can) return outcome;
  const { item, effects } = advance(before.design, outcome.item, {
    kind: 'assign',
    assigneeId: null,
    actorId: null,
  });
  return { item, effects: [...outcome.effects, ...effects] };
}

/** Gives false, and does nothing, if the item is no longer as it was read. A locked one always is. */
export async function apply(
  context: OrganisationContext,
  before: StoredItem,
  event: WorkflowEvent,
): Promise<boolean> {
  const outcome = await withReadingAssignee(context, before, advance(before.design, before, event));
  const { item, effects } = outcome;
  if (effects.length === 0) return true;

  // A mail that went out in the background is no reason to refuse a clerk's decision.
  const isNews =
    event.kind === 'press' ||
    (['status', 'inboxId', 'assigneeId'] as const).some((name) => item[name] !== before[name]);
  const rows = await prepared(context.db, saveItem, [
    context.orgId,
    before.id,
    before.writes,
    before.revision + Number(isNews),
    context.now,
    JSON.stringify(consequencesOf(context, before.design, before.id, outcome)),
    openCallKeys(item.progress),
    item.progress.visit !== before.progress.visit || item.inboxId !== before.inboxId,
  ]);
  return rows.length > 0;
}

/** For a job, which read the item without a lock. It takes one only if someone came between. */
export async function applyLater(
  context: OrganisationContext,
  item: StoredItem,
  event: WorkflowEvent,
): Promise<void> {
  if ((await apply(context, item, event)) || !(await findItem(context, item.id))) return;
  await inTransaction(context, async (locked) =>
    apply(locked, await lockItem(locked, item.id), event),
  );
}
