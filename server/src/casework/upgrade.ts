/** Upgrades items to the workflow of their form's current version. */
import { may } from '@intray/core/access/permissions';
import type { Answers } from '@intray/core/answers/answers';
import type { CommandOfKind, StatusMapping } from '@intray/core/api/commands';
import { ApiError } from '@intray/core/api/problems';
import type { UpgradePlan } from '@intray/core/api/routes/casework';
import { keysIn, keysQuotedBy } from '@intray/core/designing/references';
import { readablePart } from '@intray/core/encryption/readable';
import { findField } from '@intray/core/forms/fields';
import type { Design } from '@intray/core/forms/form-file';
import { recomputeOfficeValues } from '@intray/core/forms/office';
import type { Definition } from '@intray/core/forms/schema';
import {
  computeDeadline,
  computeDueTime,
  listMatchingTimers,
} from '@intray/core/workflow/deadlines';
import type { Workflow } from '@intray/core/workflow/schema';
import { findState } from '@intray/core/workflow/states';
import { sql } from 'kysely';
import { designOf } from '../forms/versions';
import { isAmong } from '../platform/database/expressions';
import type { MemberContext, OrganisationContext } from '../platform/http/context';
import { loadItemDesign } from '../submissions/design';
import { apply } from '../workflow/apply';
import { findItemsByIds, getTiming, type StoredItem } from '../workflow/items';

const BATCH_SIZE = 200;

interface CurrentVersion {
  name: string;
  version: number;
  design: Design;
}

async function loadCurrentVersion(
  context: OrganisationContext,
  formId: string,
): Promise<CurrentVersion> {
  const form = await context.db
    .selectFrom('forms')
    .select(['name', 'version'])
    .where('id', '=', formId)
    .executeTakeFirstOrThrow();
  return { ...form, design: await designOf(context, formId, form.version) };
}

/** Ignores mapping entries for any version other than the current one. */
function findMappedStatus(
  item: StoredItem,
  { version }: CurrentVersion,
  mapping: StatusMapping,
): string | undefined {
  return mapping.find(
    (candidate) =>
      candidate.formId === item.formId &&
      candidate.version === version &&
      candidate.from === item.status,
  )?.to;
}

/** Computes the item's design, values and expired unfired timers under the current workflow. */
async function simulateUpgrade(
  context: MemberContext,
  item: StoredItem,
  { version }: CurrentVersion,
  status: string,
): Promise<{ design: Design; values: Answers; expiredTimers: string[] }> {
  const design = await loadItemDesign(context, { ...item, workflowVersion: version });
  const values = item.isSealed
    ? item.values
    : recomputeOfficeValues(design.definition, item.values);
  const timers = listMatchingTimers(design, { status, values }).filter(
    (timer) =>
      !item.progress.firedTimers.includes(timer.id) &&
      computeDueTime(timer, getTiming(item)) <= context.now,
  );
  return { design, values, expiredTimers: timers.map(({ id }) => id) };
}

export async function upgradeItem(
  context: MemberContext,
  item: StoredItem,
  { mapping, runsExpiredTimers }: CommandOfKind<'upgrade'>,
): Promise<void> {
  if (!may(context.member, 'administer')) throw new ApiError('forbidden');
  const current = await loadCurrentVersion(context, item.formId);
  if (item.workflowVersion === current.version) return;
  const status = findMappedStatus(item, current, mapping);
  if (!status || !findState(current.design.workflow, status))
    throw new ApiError('status_not_mapped');

  const { design, values, expiredTimers } = await simulateUpgrade(context, item, current, status);
  await apply(
    context,
    { ...item, workflowVersion: current.version, design },
    {
      kind: 'upgrade',
      actorId: context.member.id,
      status,
      values,
      previousWorkflow: item.design.workflow,
      versions: { previousVersion: item.workflowVersion, version: current.version },
      expiredTimers: runsExpiredTimers ? [] : expiredTimers,
    },
  );
}

/** Returns the keys that `workflow` reads and that are absent or encrypted in `definition`. */
function findMissingKeys(workflow: Workflow, definition: Definition): string[] {
  const readable = definition.encrypted ? readablePart(definition) : definition;
  return workflow.triggers
    .flatMap(({ condition, actions }) => [...keysIn(condition), ...keysQuotedBy(actions)])
    .filter((key) => !findField(readable, key));
}

async function planFormUpgrade(
  context: MemberContext,
  formId: string,
  ids: string[],
  mapping: StatusMapping,
): Promise<UpgradePlan> {
  const current = await loadCurrentVersion(context, formId);
  const { workflow } = current.design;
  const groups = new Map<string, UpgradePlan['groups'][number]>();
  const definitions = new Set<Definition>();
  const emptied = new Set<string>();
  let [upToDate, expiredTimerCount] = [0, 0];

  async function addItemToPlan(item: StoredItem): Promise<void> {
    const from = item.status;
    const to = findState(workflow, findMappedStatus(item, current, mapping) ?? from)?.key;
    const { design, values, expiredTimers } = await simulateUpgrade(
      context,
      item,
      current,
      to ?? from,
    );
    if (to && expiredTimers.length > 0) expiredTimerCount++;
    for (const key of Object.keys(item.values)) if (!Object.hasOwn(values, key)) emptied.add(key);
    const label = findState(item.design.workflow, from)?.label ?? {};
    const deadline = to && computeDeadline(design, { status: to, values }, getTiming(item));
    const group = groups.get(from) ?? { from, to, label, count: 0, overdue: 0 };
    group.count++;
    if (deadline && deadline <= context.now) group.overdue++;
    groups.set(from, group);
    definitions.add(design.definition);
  }

  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    for (const item of await findItemsByIds(context, ids.slice(start, start + BATCH_SIZE))) {
      if (item.workflowVersion === current.version) upToDate++;
      else await addItemToPlan(item);
    }
  }
  const missing = new Set(
    [...definitions].flatMap((definition) => findMissingKeys(workflow, definition)),
  );
  const labelKeys = (keys: Set<string>): UpgradePlan['missing'] =>
    [...keys].map((key) => ({
      key,
      label: findField(current.design.definition, key)?.field.label ?? {},
    }));
  return {
    ...current,
    formId,
    upToDate,
    states: workflow.states,
    groups: [...groups.values()],
    missing: labelKeys(missing),
    emptied: labelKeys(emptied),
    expiredTimerCount,
  };
}

export async function planUpgrade(
  context: MemberContext,
  ids: string[],
  mapping: StatusMapping,
): Promise<UpgradePlan[]> {
  const forms = await context.db
    .selectFrom('submissions')
    .select(['formId', sql<string[]>`array_agg(id order by serial)`.as('ids')])
    .where(isAmong('id', ids))
    .groupBy('formId')
    .orderBy('formId')
    .execute();
  const plans = [];
  for (const form of forms)
    plans.push(await planFormUpgrade(context, form.formId, form.ids, mapping));
  return plans;
}
