import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';
import { StartupError } from '../startup-error';
import { migrate } from './migrate';
import { organisationScope } from './organisation-scope';
import type { Tables } from './tables';

export type Queries = Kysely<Tables>;

/** Plain SQL that each connection plans only once, for the few statements on hot paths. */
export interface Statement {
  name: string;
  text: string;
}

export interface Database {
  /** Queries that see only one organisation's rows. */
  within(orgId: string): Queries;
  /** For what precedes knowing the organisation: accounts, sessions and public links. */
  acrossOrganisations: Queries;
  /** For the job queue, which brings its own queries. */
  pool: pg.Pool;
  close(): Promise<void>;
}

const namesByText = new Map<string, string>();

export async function prepared<Row>(
  db: Queries,
  { name, text }: Statement,
  values: unknown[],
): Promise<Row[]> {
  namesByText.set(text, name);
  return (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/** Kysely gives the driver only a statement's text. This adds the name under which it stays prepared. */
function naming(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ text, values, name: namesByText.get(text) });
      return { query, release: () => client.release() } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

export function isUniqueViolation(error: unknown): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === '23505';
}

/** Whether a statement lost a race that one of the schema's constraints decides. */
export function isConstraintViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && /^23/.test(error.code ?? '');
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23503';
}

/** Whether the database is away or restarting. The driver gives a lost connection no code. */
export function isOutage({ code = '', message }: NodeJS.ErrnoException): boolean {
  return (
    /^(08|57P|ECONNRE|EPIPE)/.test(code) ||
    /^(Connection terminated|timeout exceeded when|Client has encountered a connection error)/.test(
      message,
    )
  );
}

/** Why a connection failed, without the address's password. */
export function connectionFault(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || (code ?? 'no answer');
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(url: string): Promise<Database> {
  // Compiling a query costs more than any of ours takes to run.
  const pool = new pg.Pool({
    connectionString: url,
    options: '-c jit=off',
    max: 16,
    connectionTimeoutMillis: 5_000,
  });
  // A lost connection fails the query that is using it, and the pool replaces it. Unheard, the
  // same error would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  await pool.query('select').catch((error: unknown) => {
    throw new StartupError(`Cannot connect to DATABASE_URL: ${connectionFault(error)}.`);
  });
  const connection = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: naming(pool) }) });
  await migrate(connection, pool);

  const queries = connection.withPlugin(new CamelCasePlugin({ maintainNestedObjectKeys: true }));
  return {
    within: (orgId) => queries.withPlugin(organisationScope(orgId)),
    acrossOrganisations: queries,
    pool,
    close: () => queries.destroy(),
  };
}
