/** Creating and dropping databases, for development, tests and benchmarks. */
import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/intray';

const NO_SUCH_DATABASE = '3D000';

function nameIn(url: string): string {
  return pg.escapeIdentifier(parseIntoClientConfig(url).database ?? '');
}

function withDatabase(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const advice =
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${message || code}): start it, ` +
      'or set DATABASE_URL to postgres://user:password@host:5432/intray for a user who may create databases.';
    throw new Error(advice, { cause: error });
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await run(url, 'select').catch((error: unknown) => {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError) || cause.code !== NO_SUCH_DATABASE) throw error;
    return run(
      withDatabase(url, 'postgres'),
      `create database ${nameIn(url)} template template0 encoding utf8`,
    );
  });
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new, empty database on the server that DATABASE_URL names. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const url = withDatabase(DATABASE_URL, `intray_scratch_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () => run(withDatabase(url, 'postgres'), `drop database ${nameIn(url)} with (force)`),
  };
}
