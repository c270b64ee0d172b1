import { sql } from 'kysely';
import { enqueue, type Task } from '../platform/jobs/tasks';
import { applyLater } from './apply';
import { findItemsByIds } from './items';

const BATCH_SIZE = 200;

/** Reschedules timers with `workingDays` after a calendar change, one batch per job. */
export const rescheduleTask: Task<{ after?: string }> = {
  name: 'reschedule',
  async run(context, { after }) {
    const { db } = context;
    const affectedVersions = db
      .selectFrom('formVersions')
      .select(['formId', 'version'])
      .where(sql<boolean>`workflow @? '$.triggers[*].workingDays'`);
    const rows = await db
      .selectFrom('submissions')
      .select('id')
      .where(sql<boolean>`(form_id, workflow_version) in ${affectedVersions}`)
      .where((eb) => eb('closedAt', 'is', null).or('dueAt', 'is not', null))
      .where((eb) => (after ? eb('id', '>', after) : eb.and([])))
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    const ids = rows.map(({ id }) => id);
    for (const item of await findItemsByIds(context, ids))
      await applyLater(context, item, { kind: 'reschedule' });
    if (ids.length === BATCH_SIZE)
      await enqueue(context, rescheduleTask, [{ payload: { after: ids.at(-1) } }]);
  },
};
