import { execa } from 'execa';
import { expect } from 'vitest';
import { foundOrganisation } from '../../dev/errands';
import { claimAnswers } from '../../test/support/forms';
import { DAY_MINUTES, outcomeOf, test } from './support';

test('when the trial ends, publishing and submitting stop, and the rest goes on until the operator upgrades', async ({
  server,
  office,
}) => {
  const { api } = office.admin;
  const form = await office.publish();
  await server.clock.advance(30 * DAY_MINUTES - 5);
  const last = await office.submit(form);
  await server.clock.advance(5);

  expect(await outcomeOf(office.submit(form))).toBe('trial_expired');
  expect(await outcomeOf(office.publish())).toBe('trial_expired');
  expect(await office.submit(form, claimAnswers, last)).toEqual(last);
  expect(await server.api('GET /public/forms/{id}', { params: form })).toMatchObject({
    closed: 'trial_expired',
  });
  expect(
    await api('POST /submissions/{id}/press', { params: last, body: { triggerId: 'approve' } }),
  ).toMatchObject({ status: 'approved' });

  await api('POST /organisation/upgrade-request');
  const command = /npm run plan -- (.*)/.exec(server.mail.to('operator@example.org')[0].text)[1];
  const env = { DATABASE_URL: server.services.settings.DATABASE_URL };
  await execa('tsx', ['server/src/plan.ts', ...command.split(' ')], { env, preferLocal: true });

  expect((await api('GET /me')).member?.organisation).toMatchObject({ plan: 'paid', trial: null });
  expect(await outcomeOf(office.submit(form))).toBe('ok');
});

test('self-hosted, only the operator creates organisations, and there is no trial', async ({
  serverWith,
}) => {
  const server = await serverWith({
    settings: { EDITION: 'self-hosted', OPERATOR_EMAIL: 'IT@example.org' },
  });
  expect(await outcomeOf(foundOrganisation(server, 'anyone@example.org', 'Club'))).toBe(
    'forbidden',
  );
  const { api } = await foundOrganisation(server, 'it@example.org', 'Town hall');
  expect((await api('GET /me')).member?.organisation).toMatchObject({ plan: null, trial: null });
});
