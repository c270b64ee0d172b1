import { sql } from 'kysely';
import { enqueue, type Task } from '../platform/jobs/tasks';
import { applyLater } from './apply';
import { itemsAmong } from './items';

const BATCH = 200;

/** After the organisation's working days have changed, moves the running timers that count by them. */
export const rescheduleTask: Task<{ after?: string }> = {
  name: 'reschedule',
  async run(context, { after }) {
    const { db } = context;
    const affected = db
      .selectFrom('formVersions')
      .select(['formId', 'version'])
      .where(sql<boolean>`workflow @? '$.triggers[*].workingDays'`);
    const rows = await db
      .selectFrom('submissions')
      .select('id')
      .where(sql<boolean>`(form_id, workflow_version) in ${affected}`)
      .where((eb) => eb('closedAt', 'is', null).or('dueAt', 'is not', null))
      .where((eb) => (after ? eb('id', '>', after) : eb.and([])))
      .orderBy('id')
      .limit(BATCH)
      .execute();
    const ids = rows.map(({ id }) => id);
    for (const item of await itemsAmong(context, ids))
      await applyLater(context, item, { kind: 'reschedule' });
    if (ids.length === BATCH)
      await enqueue(context, rescheduleTask, [{ payload: { after: ids.at(-1) } }]);
  },
};
