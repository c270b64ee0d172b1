import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import { expect } from 'vitest';
import { startReceiver } from '../../test/support/receiver';
import { addWebService, claimWith, onSubmit } from '../../test/support/workflows';
import { seal, unseal } from '../src/platform/secret';
import { readSettings } from '../src/platform/settings';
import { createServer } from '../src/server';
import { test, times } from './support';

test.for([
  ['all', [200, 200, 200, 401]],
  ['forms', [200, 200, 200, 404]],
  ['management', [200, 404, 200, 401]],
  ['worker', [200, 404, 404, 404]],
])(
  'an instance for %s answers only its own addresses',
  async ([ROLE, expected], { server: { services }, office }) => {
    const { id } = await office.publish();
    await using instance = await createServer({
      ...services,
      settings: { ...services.settings, ROLE },
      site: async () => {},
    });
    const paths = ['/readyz', `/f/${id}`, `/api/v1/public/forms/${id}`, '/api/v1/inboxes'];
    expect(
      await Promise.all(paths.map(async (path) => (await instance.inject(path)).statusCode)),
    ).toEqual(expected);
  },
);

test('a connection that was never used does not hold up the shutdown', async ({
  server: { services },
}) => {
  const instance = await createServer(services);
  const { port } = new URL(await instance.listen({ host: '127.0.0.1', port: 0 }));
  const socket = connect(Number(port), '127.0.0.1').resume();
  await once(instance.server, 'connection');
  await Promise.all([instance.close(), once(socket, 'close')]);
  expect(socket.closed).toBe(true);
});

test('shutdown serves the connections in the accept queue', async ({ server: { services } }) => {
  const instance = await createServer(services);
  const { port } = new URL(await instance.listen({ host: '127.0.0.1', port: 0 }));
  const replies = times(20, () => {
    const socket = connect(Number(port), '127.0.0.1');
    socket.write('GET /readyz HTTP/1.0\r\n\r\n');
    return text(socket);
  });
  await once(instance.server, 'connection');
  const [answers] = await Promise.all([replies, instance.close()]);
  expect(answers).toEqual(Array(20).fill(expect.stringContaining('200 OK')));
});

test('metrics count requests by route, on their own port', async ({ serverWith }) => {
  const port = await getPort();
  const server = await serverWith({ settings: { METRICS_PORT: String(port) } });
  await server.transport('/readyz');
  const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  expect(metrics).toContain(
    'intray_request_seconds_count{method="GET",route="/readyz",status="200"} 1',
  );
  expect(metrics).toContain('intray_job_delay_seconds 0');
});

test.for([
  ['127.0.0.1', false],
  ['10.0.0.1', true],
])(
  'a forwarded address counts only from a trusted proxy (%s)',
  async ([TRUSTED_PROXIES, isLimited], { serverWith }) => {
    const server = await serverWith({ settings: { TRUSTED_PROXIES, SUBMITS_PER_MINUTE: '1' } });
    const sendFrom = (address: string) =>
      server.transport('/api/v1/public/forms/none/submissions', {
        method: 'POST',
        headers: { 'x-forwarded-for': address },
      });
    await sendFrom('192.0.2.1');
    expect((await sendFrom('192.0.2.2')).status === 429).toBe(isLimited);
  },
);

test('what was sealed under a former secret still opens', () => {
  const sealed = seal({ SECRET: 'first', FORMER_SECRETS: [] }, 'org', { password: 'kept' });
  expect(unseal({ SECRET: 'third', FORMER_SECRETS: ['first', 'second'] }, 'org', sealed)).toEqual({
    password: 'kept',
  });
});

test('after a lost secret, calls fail until the integration is saved again', async ({
  server,
  office,
}) => {
  await using receiver = await startReceiver();
  const { api } = office.admin;
  const action = (await addWebService(api, receiver.url))();
  const id = action.params.integrationId;
  await server.services.database.pool.query(
    'update integrations set sealed_secrets = $1 where id = $2',
    [seal({ SECRET: 'lost' }, office.orgId, {}), id],
  );
  await office.submit(await office.publish(claimWith(onSubmit(action))));
  await office.drainJobs();
  expect(receiver.requests).toHaveLength(0);
  await api('PUT /integrations/{id}', {
    params: { id },
    body: { name: 'Back end', kind: 'webService', config: { url: receiver.url, auth: 'none' } },
  });
  await server.clock.advance(1);
  await office.drainJobs();
  expect(receiver.requests).toHaveLength(1);
});

test.for([
  ['ALLOWED_HOSTS', 'http://backend:8080'],
  ['ALLOWED_HOSTS', '10.0.0.0/33'],
  ['NTLM_DOMAINS', 'town-hall:TOWN'],
  ['PUBLIC_URL', 'https://example.org/intray'],
  ['PUBLIC_URL', 'example.org'],
  ['MAIL_FROM', 'Town hall'],
])('%s=%s is rejected at startup', ([name, value]) => {
  expect(() => readSettings({ [name]: value })).toThrow(`Set ${name} to`);
});

test('a client can finish writing an oversized body without a connection reset', async ({
  server,
}) => {
  const body = Buffer.alloc(1024 * 1024, ' ');
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(
    `POST /api/v1/auth/code HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n`,
  );
  await once(socket, 'readable');
  socket.write(body);
  socket.write('GET /healthz HTTP/1.0\r\n\r\n');
  expect(await text(socket)).toMatch(/^HTTP\/1.1 413[^]*HTTP\/1.1 200/);
});
