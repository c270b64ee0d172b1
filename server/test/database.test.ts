import { sql } from 'kysely';
import { expect } from 'vitest';
import { openOffice } from '../../test/support/office';
import { test } from './support';

test('a scoped query sees one organisation, in its joins and subqueries and whatever its condition', async ({
  server,
  office,
}) => {
  await Promise.all([office.publish(), (await openOffice(server)).publish()]);
  const rows = await server.services.database
    .within(office.orgId)
    .selectFrom('forms as form')
    .innerJoin('inboxes', (join) => join.onTrue())
    .select((eb) =>
      eb.selectFrom('formVersions').select(eb.fn.countAll().as('count')).as('versions'),
    )
    .where(sql<boolean>`false or true`)
    .execute();
  expect(rows).toEqual([{ versions: '1' }]);
});

test('a scoped update or delete without a condition touches one organisation', async ({
  server,
  office,
}) => {
  const other = await openOffice(server);
  await Promise.all([office.publish(), other.publish()]);
  const db = server.services.database.within(office.orgId);
  await db.updateTable('forms').set({ name: 'Changed' }).execute();
  await db.deleteFrom('forms').execute();
  expect(await other.admin.api('GET /forms')).toMatchObject({
    items: [{ name: 'Insurance claim' }],
  });
});

test('every table but those of signing in belongs to an organisation', async ({ server }) => {
  const tables = await server.services.database.acrossOrganisations.introspection.getTables();
  const shared = tables.filter(
    ({ schema, columns }) => schema === 'public' && !columns.some(({ name }) => name === 'org_id'),
  );
  expect(shared.map(({ name }) => name)).toEqual([
    'accounts',
    'organisations',
    'sessions',
    'sign_in_codes',
    'workers',
  ]);
});
