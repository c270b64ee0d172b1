import { daysOf } from '@intray/core/analysis/periods';
import { summarise } from '@intray/core/analysis/summarise';
import type { Analysis, analysisRoutes } from '@intray/core/api/routes/analysis';
import { sql } from 'kysely';
import { allDesignsOf } from '../forms/versions';
import { readableBy } from '../inboxes/access';
import { holdsItemsOf } from '../inboxes/choices';
import { catchUp } from '../indexing/backlog';
import { BY_NAME } from '../platform/database/expressions';
import type { Handlers, MemberContext } from '../platform/http/context';

async function analyse(
  context: MemberContext,
  formId: string,
  range: { from: string; to: string },
): Promise<Analysis> {
  const { db, member } = context;
  const designs = await allDesignsOf(context, formId);
  const { isPartial } = await catchUp(context, null);
  const inRange = db
    .selectFrom('totals')
    .select(sql<number>`sum(count)::integer`.as('count'))
    .where('formId', '=', formId)
    .where((eb) => eb.between('day', range.from, range.to));
  const [perDay, totals, inboxes] = await Promise.all([
    inRange.select('day').where('kind', '=', 'status').groupBy('day').execute(),
    inRange
      .select(['kind', 'key', 'option', sql<number>`sum(sum)::float8`.as('sum')])
      .groupBy(['kind', 'key', 'option'])
      .execute(),
    db
      .selectFrom('inboxes')
      .select(['id', 'name'])
      .where(readableBy(member, 'id'))
      .where(holdsItemsOf(context, sql`inboxes.id`, formId))
      .orderBy(BY_NAME)
      .execute(),
  ]);
  const counts = new Map(perDay.map(({ day, count }) => [day, count]));
  return {
    ...summarise(designs, totals),
    total: perDay.reduce((total, { count }) => total + count, 0),
    days: daysOf(range).map((day) => ({ day, count: counts.get(day) ?? 0 })),
    inboxes,
    isPartial,
  };
}

export const analysisHandlers: Handlers<typeof analysisRoutes> = {
  'GET /analysis': async (_, { db }) => ({
    items: await db
      .selectFrom('forms')
      .innerJoin('formCounts', 'formId', 'id')
      .select(['id', 'name'])
      .orderBy('received', 'desc')
      .execute(),
  }),
  'GET /analysis/{id}': ({ params, query }, context) => analyse(context, params.id, query),
};
