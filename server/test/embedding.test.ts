import { createApi } from '@intray/core/api/client';
import { expect } from 'vitest';
import { outcomeOf, test, times } from './support';

const origin = 'https://cms.example.org';
const framers = async (url: string) =>
  /frame-ancestors ([^;]*)/.exec(
    (await fetch(url)).headers.get('content-security-policy') ?? '',
  )?.[1];

test('a form can be framed by any site until some are listed, and the management site by none', async ({
  server,
  office,
}) => {
  const params = await office.publish();
  expect([
    await framers(`${server.url}/f/${params.id}`),
    await framers(`${server.url}/forms?ticket=guessed`),
  ]).toEqual(['*', "'none'"]);
  await office.admin.api('PATCH /forms/{id}', {
    params,
    body: { settings: { embedOrigins: [origin] } },
  });
  expect(await framers(`${server.url}/f/${params.id}`)).toBe(origin);
});

test('a designer link works once, on a listed site, only for designing, and only while its API token does', async ({
  server,
  office,
}) => {
  const { api } = office.admin;
  const created = await api('POST /api-tokens', {
    body: { name: 'CMS', groupIds: [], roleId: await office.roleId('Administrator') },
  });
  const newLink = (token = created.token) =>
    createApi(server.transport, token)('POST /designer-links', { body: { origin } });
  const redeem = (url: string) =>
    server.api('POST /auth/designer-link', { body: { ticket: url.split('=')[1] } });
  expect(await outcomeOf(newLink())).toBe('forbidden');
  await api('PUT /designer-origins', { body: { origins: [origin] } });

  const [{ url }, late] = await times(2, () => newLink());
  expect(await framers(url)).toBe(origin);
  const { token } = await redeem(url);
  const framed = createApi(server.transport, token);
  expect(
    await Promise.all(
      [framed('GET /forms'), framed('GET /inboxes'), newLink(token), redeem(url)].map(outcomeOf),
    ),
  ).toEqual(['ok', 'forbidden', 'forbidden', 'not_signed_in']);

  await server.clock.advance(6);
  expect(await outcomeOf(redeem(late.url))).toBe('not_signed_in');
  await api('DELETE /api-tokens/{id}', { params: created });
  expect(await outcomeOf(framed('GET /forms'))).toBe('not_signed_in');
});
