/** Prometheus metrics. They have a port of their own, so that no proxy passes them on by accident. */
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Services } from '../../services';
import { blame } from '../startup-error';

const OLDEST_DUE_JOB = /* sql */ `
  select coalesce(extract(epoch from now() - min(run_at)), 0)::float as seconds
  from graphile_worker.jobs where run_at < now() and locked_at is null and attempts < max_attempts`;

export async function serveMetrics(
  server: FastifyInstance,
  { database: { pool }, settings }: Services,
): Promise<void> {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  new Gauge({
    name: 'intray_database_waiting',
    help: 'Queries that wait for a connection',
    registers,
    collect(): void {
      this.set(pool.waitingCount);
    },
  });
  new Gauge({
    name: 'intray_job_delay_seconds',
    help: 'How long the oldest due job has waited; NaN while the database does not answer',
    registers,
    async collect(): Promise<void> {
      const result = await pool.query<{ seconds: number }>(OLDEST_DUE_JOB).catch(() => undefined);
      this.set(result?.rows[0]?.seconds ?? NaN);
    },
  });
  const requests = new Histogram({
    name: 'intray_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  server.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) =>
    requests.observe(
      { method, route: routeOptions.url ?? 'other', status: statusCode },
      elapsedTime / 1000,
    ),
  );

  const metrics = Fastify();
  metrics.get('/metrics', async (_, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  server.addHook('onClose', () => metrics.close());
  await metrics
    .listen({ host: settings.HOST, port: settings.METRICS_PORT })
    .catch(blame('METRICS_PORT'));
}
