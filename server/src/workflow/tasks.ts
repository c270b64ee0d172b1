import type { CallResult } from '@intray/core/workflow/history';
import { getRunActions } from '@intray/core/workflow/item';
import type { Call } from '@intray/core/workflow/schema';
import type { CallContext } from '../actions/performer';
import { performerOf } from '../actions/performers';
import { prepared, type Statement } from '../platform/database/database';
import type { Task } from '../platform/jobs/tasks';
import { resultOfError } from '../platform/outbound/failure';
import { applyLater, callKey } from './apply';
import type { JobOf } from './effects';
import { findItem } from './items';

export const timerTask: Task<JobOf<'timer'>> = {
  name: 'timer',
  async run(context, { itemId, triggerId, visit }) {
    const item = await findItem(context, itemId);
    if (item) await applyLater(context, item, { kind: 'timer', triggerId, visit });
  },
};

/** If an attempt crashed after preparing, its version is the one that counts. */
const fixCall: Statement = {
  name: 'fix call',
  text: `insert into calls values ($1, $2, $3, $4) on conflict (org_id, submission_id, key) do update set key = $3 returning prepared`,
};

async function perform(
  context: CallContext,
  action: Call,
  key: string,
  isFirst: boolean,
): Promise<CallResult> {
  const { db, orgId, item } = context;
  const performer = performerOf(action);
  const earlier = isFirst
    ? []
    : await db
        .selectFrom('calls')
        .select('prepared')
        .where((eb) => eb.and({ submissionId: item.id, key }))
        .execute();
  const fix = async (): Promise<{ prepared: unknown }[]> =>
    prepared(db, fixCall, [
      orgId,
      item.id,
      key,
      JSON.stringify(await performer.prepare(context, action.params)),
    ]);
  const [fixed] = earlier.length > 0 ? earlier : await fix();
  return performer.perform(context, fixed?.prepared, action.params);
}

export const callTask: Task<JobOf<'call'>> = {
  name: 'call',
  async run(context, { itemId, run: runId, action: index, attempt }) {
    const item = await findItem(context, itemId);
    const run = item?.progress.runs.find(({ id }) => id === runId);
    const isAwaited = run?.calls.some(
      (call) => call.action === index && call.attempt === attempt && !call.hasFailed,
    );
    if (!item || !run || !isAwaited) return;

    const action = getRunActions(item.design.workflow, run)[index] as Call;
    const key = callKey(runId, index);
    const call = {
      ...context,
      item,
      callId: `${item.id}-${key}`,
      runId,
      comment: run.comment,
    };
    const result = await perform(call, action, key, attempt === 1).catch(resultOfError);
    const later = { ...context, now: context.services.clock.now() };
    await applyLater(later, item, { kind: 'outcome', run: runId, action: index, attempt, result });
  },
};
