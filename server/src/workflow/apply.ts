/** Stores what the workflow function decides. Every change to an item passes through here. */
import type { Design } from '@intray/core/forms/form-file';
import { searchWords } from '@intray/core/inboxes/search-words';
import { advance } from '@intray/core/workflow/advance';
import type { Item, Outcome, Progress, WorkflowEvent } from '@intray/core/workflow/item';
import { userCanRead } from '../inboxes/access';
import { prepared, type Statement } from '../platform/database/database';
import { inTransaction, type OrganisationContext } from '../platform/http/context';
import { buildItemUpdate } from './effects';
import { findItem, getTiming, lockItem, type StoredItem } from './items';

/** One statement, which does nothing if the item was written since it was read. */
const saveItem: Statement = {
  name: 'save item',
  text: /* sql */ `
    with saved as (
      update submissions s set
        status = c.status, inbox_id = c."inboxId", assignee_id = c."assigneeId", progress = c.progress,
        action_failed = c."actionFailed", revision = $4, writes = $3 + 1, changed_in = pg_current_xact_id(),
        unread = unread or inbox_id <> c."inboxId" or c."isCorrected",
        closed_at = case when c."isClosed" then coalesce(closed_at, $5) end,
        due_at = c."dueAt", entered_at = c."enteredAt", workflow_version = c."workflowVersion",
        answers = coalesce(c.answers, s.answers), amendment = coalesce(c.amendment, s.amendment),
        search_text = coalesce(lower(reference) || ' ' || c."searchText", search_text)
      from jsonb_to_record($6) c (
        status text, "inboxId" uuid, "assigneeId" uuid, progress jsonb, "actionFailed" boolean,
        "isClosed" boolean, "isCorrected" boolean, "dueAt" timestamptz, "enteredAt" timestamptz,
        "workflowVersion" integer, answers jsonb, amendment text, "searchText" text)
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

export function listOpenCallKeys({ runs }: Progress): string[] {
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
  if (effects.length === 0 && event.kind !== 'reschedule') return true;

  const { design, workflowVersion } = before;
  const hasNewValues = item.values !== before.values;
  const hasEnteredStatus = item.progress.visit !== before.progress.visit;
  const enteredAt = hasEnteredStatus && event.kind !== 'upgrade' ? context.now : before.enteredAt;
  const changes = {
    ...buildItemUpdate(context, design, before.id, outcome, { ...getTiming(before), enteredAt }),
    workflowVersion,
    isCorrected: event.kind === 'correct' && !event.actorId,
    ...(hasNewValues && {
      answers: item.values,
      amendment: 'change' in event ? event.change?.ciphertext : undefined,
      searchText: searchWords(
        { definition: design.definition, values: item.values },
        before.respondent,
      ).join(' '),
    }),
  };
  // A mail that went out in the background is no reason to refuse a clerk's decision.
  const isNews =
    event.kind === 'press' ||
    hasNewValues ||
    hasEnteredStatus ||
    item.inboxId !== before.inboxId ||
    item.assigneeId !== before.assigneeId;
  const rows = await prepared(context.db, saveItem, [
    context.orgId,
    before.id,
    before.writes,
    before.revision + Number(isNews),
    context.now,
    JSON.stringify(changes),
    listOpenCallKeys(item.progress),
    hasNewValues || hasEnteredStatus || item.inboxId !== before.inboxId,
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
