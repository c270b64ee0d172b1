import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { foundOrganisation, publishForm } from '../../dev/errands';
import { claimAnswers } from '../support/forms';
import { startProduction } from '../support/production';
import { startReceiver } from '../support/receiver';
import { addWebService, claimWith, onSubmit } from '../support/workflows';

test("a killed worker's call is made again under the same key, and recorded once", async ({
  onTestFinished,
}) => {
  const server = await startProduction();
  onTestFinished(() => server.stop());
  await using backEnd = await startReceiver(() => (backEnd.answer = (response) => response.end()));
  const { api } = await foundOrganisation(server, 'admin@example.org', 'Example');
  const form = await publishForm(
    api,
    claimWith(onSubmit((await addWebService(api, backEnd.url))())),
  );
  const body = { id: randomUUID(), version: 1, language: 'en', values: claimAnswers };
  await api('POST /public/forms/{id}/submissions', { params: form, body });
  await expect.poll(() => backEnd.requests, { timeout: 10_000 }).toHaveLength(1);

  await server.crashAndRestart();

  const history = async () =>
    (await api('GET /submissions/{id}', { params: { id: body.id } })).history;
  await expect
    .poll(history, { timeout: 90_000, interval: 500 })
    .toMatchObject([{ event: 'submitted' }, { event: 'called', ok: true }]);
  expect(backEnd.requests[1]).toEqual(backEnd.requests[0]);
});
