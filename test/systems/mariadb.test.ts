import { rm } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { suggestedColumns } from '@intray/core/workflow/placeholders';
import type { Action } from '@intray/core/workflow/schema';
import { execa } from 'execa';
import getPort from 'get-port';
import mysql from 'mysql2/promise';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../dev/scratch';
import { claimAnswers, claimForm } from '../support/forms';
import { openOffice } from '../support/office';
import { untilPrinted } from '../support/production';
import { builtServerCode, startServer } from '../support/server';
import { AWKWARD, claimWith, databaseIntegration, onSubmit } from '../support/workflows';

test('a row reaches MariaDB once, with its answers as they were given', async ({
  onTestFinished,
}) => {
  const [folder, port, server] = await Promise.all([
    scratchFolder(),
    getPort(),
    builtServerCode().then(startServer),
  ]);
  const options = ['--no-defaults', `--datadir=${folder}`, `--user=${userInfo().username}`];
  await execa('mariadb-install-db', [...options, '--auth-root-authentication-method=normal']);
  const daemon = execa(
    'mariadbd',
    [...options, `--port=${port}`, '--bind-address=127.0.0.1', `--socket=${folder}/socket`],
    { reject: false, env: { PATH: `${process.env.PATH}:/usr/sbin` } },
  );
  onTestFinished(async () => {
    daemon.kill();
    await Promise.all([daemon, server.stop()]);
    await rm(folder, { recursive: true });
  });
  await untilPrinted(daemon.stderr, 'ready for connections');
  const uri = `mysql://root@127.0.0.1:${port}/test`;
  const database = await mysql.createConnection({ uri, dateStrings: true });
  await database.query(
    'create table claims (reference varchar(40), description text, amount decimal(9,2), incident_date date, consent boolean) charset utf8mb4',
  );

  const office = await openOffice(server);
  const params = await office.admin.api('POST /integrations', {
    body: databaseIntegration(uri, 'mysql'),
  });
  const [table] = (await office.admin.api('GET /integrations/{id}/tables', { params })).items;
  const write: Action = {
    type: 'dbWrite',
    params: {
      integrationId: params.id,
      table: table.name,
      columns: suggestedColumns(table.columns, claimForm.definition),
    },
  };
  const { reference } = await office.submit(
    await office.publish(claimWith(onSubmit(write, write))),
    { ...claimAnswers, description: AWKWARD },
  );
  await server.drainJobs();

  const [rows] = await database.query('select * from claims');
  await database.end();
  expect(rows).toEqual([
    { reference, description: AWKWARD, amount: '500.00', incident_date: '2026-10-13', consent: 1 },
  ]);
});
