/** An organisation's own PostgreSQL or MySQL database. Values are always bound, and names quoted. */
import { connect } from 'node:net';
import type { Table } from '@intray/core/api/routes/integrations';
import pg from 'pg';
import type { Services } from '../services';
import type { Opened } from './open';

type Target = Opened<'database'>;

interface Connection {
  query(text: string, values?: (string | null)[]): Promise<Record<string, string>[]>;
  quote(name: string): string;
  mark(index: number): string;
  /** Takes a lock by name, until the connection closes. */
  lock: string;
  /** Lists `name` and `field` for every column of every table. */
  columns: string;
  close(): Promise<void>;
}

const ENGINES: Record<
  Target['config']['engine'],
  (target: Target, address: string, timeout: number) => Promise<Connection>
> = {
  async postgresql(
    { config: { host, port, database, user, security }, secrets },
    address,
    timeout,
  ) {
    const client = new pg.Client({
      ...{ host: address, port, database, user: user || 'postgres' },
      // A function, since for an empty string the driver would send the operator's PGPASSWORD.
      password: () => secrets.password ?? '',
      ssl: security === 'tls' && { host, servername: host === address ? undefined : host },
      connectionTimeoutMillis: timeout,
      query_timeout: timeout,
    });
    await client
      .on('error', () => undefined)
      .connect()
      .catch(async (error: unknown) => {
        // The driver leaves the connection open if it gives up on signing in.
        await client.end();
        throw error;
      });
    return {
      query: async (text, values) =>
        (await client.query<Record<string, string>>(text, values)).rows,
      quote: pg.escapeIdentifier,
      mark: (index) => `$${index + 1}`,
      lock: 'select pg_advisory_lock(hashtextextended($1, 0))',
      columns: `select table_schema || '.' || table_name as name, column_name as field from information_schema.columns
        where table_schema not in ('pg_catalog', 'information_schema')`,
      close: () => client.end(),
    };
  },

  async mysql({ config: { host, port, database, user, security }, secrets }, address, timeout) {
    const { default: mysql } = await import('mysql2/promise');
    const client = await mysql.createConnection({
      ...{ host, database, user, password: secrets.password },
      stream: () => connect(port, address),
      ssl: security === 'tls' ? { verifyIdentity: true } : undefined,
      connectTimeout: timeout,
    });
    client.on('error', () => undefined);
    return {
      query: async (sql, values = []) =>
        (await client.execute({ sql, timeout }, values))[0] as Record<string, string>[],
      quote: (name) => mysql.escapeId(name, true),
      mark: () => '?',
      lock: 'select get_lock(md5(?), 60)',
      columns:
        'select table_name as name, column_name as field, data_type as type from information_schema.columns where table_schema = database()',
      close: () => Promise.resolve(client.destroy()),
    };
  },
};

async function tables(connection: Connection): Promise<Table[]> {
  const columns = new Map<string, string[]>();
  for (const { name = '', field = '' } of await connection.query(
    `${connection.columns} order by name, ordinal_position limit 20000`,
  )) {
    columns.set(name, [...(columns.get(name) ?? []), field]);
  }
  return [...columns].map(([name, own]) => ({ name, columns: own }));
}

/** MySQL's booleans are small integers, which do not take the words. */
async function withBits(
  connection: Connection,
  table: string,
  row: Record<string, string>,
): Promise<Record<string, string>> {
  const bits = await connection.query(
    `${connection.columns} and table_name = ? and data_type = 'tinyint'`,
    [table],
  );
  const asBit = ([column, value]: [string, string]): [string, string] =>
    bits.some(({ field }) => field === column)
      ? [column, { true: '1', false: '0' }[value] ?? value]
      : [column, value];
  return Object.fromEntries(Object.entries(row).map(asBit));
}

/** The lock makes a retry wait for an earlier attempt that timed out here but still runs there. */
async function insertOnce(
  connection: Connection,
  table: string,
  row: Record<string, string>,
  keyColumn: string,
): Promise<boolean> {
  const name = table
    .split('.')
    .map((part) => connection.quote(part))
    .join('.');
  const columns = Object.keys(row);
  const key = row[keyColumn] ?? '';
  await connection.query(connection.lock, [`intray ${table} ${key}`]);
  const existing = await connection.query(
    `select 1 from ${name} where ${connection.quote(keyColumn)} = ${connection.mark(0)} limit 1`,
    [key],
  );
  if (existing.length > 0) return false;
  await connection.query(
    `insert into ${name} (${columns.map((column) => connection.quote(column)).join(', ')}) values (${columns.map((_, index) => connection.mark(index)).join(', ')})`,
    Object.values(row).map((value) => value || null),
  );
  return true;
}

interface OwnDatabase {
  tables(): Promise<Table[]>;
  /** An empty value is written as NULL. Gives false if the row was there already. */
  insertOnce(table: string, row: Record<string, string>, keyColumn: string): Promise<boolean>;
}

export async function withDatabase<Result>(
  services: Services,
  target: Target,
  work: (database: OwnDatabase) => Promise<Result>,
): Promise<Result> {
  const { engine, host } = target.config;
  const connection = await ENGINES[engine](
    target,
    await services.guard(host),
    services.settings.CALL_TIMEOUT_SECONDS * 1000,
  );
  try {
    return await work({
      tables: () => tables(connection),
      insertOnce: async (table, row, key) =>
        insertOnce(
          connection,
          table,
          engine === 'mysql' ? await withBits(connection, table, row) : row,
          key,
        ),
    });
  } finally {
    await connection.close();
  }
}
