import { ApiError } from '@intray/core/api/problems';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/database';

export function addHealthChecks(server: FastifyInstance, { pool }: Database): void {
  server.get('/healthz', () => ({ status: 'ok' }));
  server.get('/readyz', async () => {
    await pool.query('select').catch(() => {
      throw new ApiError('unavailable', { detail: 'The database does not answer.' });
    });
    return { status: 'ok' };
  });
}
