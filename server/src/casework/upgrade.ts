/** Moves items to their form's current workflow. */
import { may } from '@intray/core/access/permissions';
import type { Answers } from '@intray/core/answers/answers';
import type { DeedOf, StatusMapping } from '@intray/core/api/deeds';
import { ApiError } from '@intray/core/api/problems';
import type { UpgradePlan } from '@intray/core/api/routes/casework';
import { keysIn, keysQuotedBy } from '@intray/core/designing/references';
import { readablePart } from '@intray/core/encryption/readable';
import { findField } from '@intray/core/forms/fields';
import type { Design } from '@intray/core/forms/form-file';
import { settleOffice } from '@intray/core/forms/office';
import type { Definition } from '@intray/core/forms/schema';
import { deadlineOf, dueOf, timersOf } from '@intray/core/workflow/deadlines';
import type { Workflow } from '@intray/core/workflow/schema';
import { findState } from '@intray/core/workflow/states';
import { sql } from 'kysely';
import { designOf } from '../forms/versions';
import { isAmong } from '../platform/database/expressions';
import type { MemberContext, OrganisationContext } from '../platform/http/context';
import { designFor } from '../submissions/design';
import { apply } from '../workflow/apply';
import { itemsAmong, timingOf, type StoredItem } from '../workflow/items';

const AT_ONCE = 200;

interface Current {
  name: string;
  version: number;
  design: Design;
}

async function currentOf(context: OrganisationContext, formId: string): Promise<Current> {
  const form = await context.db
    .selectFrom('forms')
    .select(['name', 'version'])
    .where('id', '=', formId)
    .executeTakeFirstOrThrow();
  return { ...form, design: await designOf(context, formId, form.version) };
}

/** A mapping that was made for another version does not count. */
function mappedStatus(
  item: StoredItem,
  { version }: Current,
  mapping: StatusMapping,
): string | undefined {
  return mapping.find(
    (one) => one.formId === item.formId && one.version === version && one.from === item.status,
  )?.to;
}

/** What an item would be in the current workflow, with the timers that have run out without firing. */
async function prospectOf(
  context: MemberContext,
  item: StoredItem,
  { version }: Current,
  status: string,
): Promise<{ design: Design; values: Answers; passedTimers: string[] }> {
  const design = await designFor(context, { ...item, workflowVersion: version });
  const values = item.isSealed ? item.values : settleOffice(design.definition, item.values);
  const passed = timersOf(design, { status, values }).filter(
    (timer) =>
      !item.progress.firedTimers.includes(timer.id) && dueOf(timer, timingOf(item)) <= context.now,
  );
  return { design, values, passedTimers: passed.map(({ id }) => id) };
}

export async function upgrade(
  context: MemberContext,
  item: StoredItem,
  { mapping, runsPassedTimers }: DeedOf<'upgrade'>,
): Promise<void> {
  if (!may(context.member, 'administer')) throw new ApiError('forbidden');
  const current = await currentOf(context, item.formId);
  if (item.workflowVersion === current.version) return;
  const status = mappedStatus(item, current, mapping);
  if (!status || !findState(current.design.workflow, status))
    throw new ApiError('status_not_mapped');

  const { design, values, passedTimers } = await prospectOf(context, item, current, status);
  await apply(
    context,
    { ...item, workflowVersion: current.version, design },
    {
      kind: 'upgrade',
      actorId: context.member.id,
      status,
      values,
      former: item.design.workflow,
      versions: { formerVersion: item.workflowVersion, version: current.version },
      passedTimers: runsPassedTimers ? [] : passedTimers,
    },
  );
}

/** The fields that the rules read, and that an item with this definition lacks or has encrypted. */
function missingKeys(workflow: Workflow, own: Definition): string[] {
  const readable = own.encrypted ? readablePart(own) : own;
  return workflow.triggers
    .flatMap(({ condition, actions }) => [...keysIn(condition), ...keysQuotedBy(actions)])
    .filter((key) => !findField(readable, key));
}

async function planFor(
  context: MemberContext,
  formId: string,
  ids: string[],
  mapping: StatusMapping,
): Promise<UpgradePlan> {
  const current = await currentOf(context, formId);
  const { workflow } = current.design;
  const groups = new Map<string, UpgradePlan['groups'][number]>();
  const definitions = new Set<Definition>();
  const emptied = new Set<string>();
  let [upToDate, withPassedTimers] = [0, 0];

  async function count(item: StoredItem): Promise<void> {
    const from = item.status;
    const to = findState(workflow, mappedStatus(item, current, mapping) ?? from)?.key;
    const { design, values, passedTimers } = await prospectOf(context, item, current, to ?? from);
    if (to && passedTimers.length > 0) withPassedTimers++;
    for (const key of Object.keys(item.values)) if (!Object.hasOwn(values, key)) emptied.add(key);
    const label = findState(item.design.workflow, from)?.label ?? {};
    const deadline = to && deadlineOf(design, { status: to, values }, timingOf(item));
    const group = groups.get(from) ?? { from, to, label, count: 0, overdue: 0 };
    group.count++;
    if (deadline && deadline <= context.now) group.overdue++;
    groups.set(from, group);
    definitions.add(design.definition);
  }

  for (let start = 0; start < ids.length; start += AT_ONCE) {
    for (const item of await itemsAmong(context, ids.slice(start, start + AT_ONCE))) {
      if (item.workflowVersion === current.version) upToDate++;
      else await count(item);
    }
  }
  const missing = new Set(
    [...definitions].flatMap((definition) => missingKeys(workflow, definition)),
  );
  const labelled = (keys: Set<string>): UpgradePlan['missing'] =>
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
    missing: labelled(missing),
    emptied: labelled(emptied),
    withPassedTimers,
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
  for (const form of forms) plans.push(await planFor(context, form.formId, form.ids, mapping));
  return plans;
}
