import type { TextStorage } from '@intray/core/filling/draft';
import type { Bytes, OutboxEntry } from '@intray/core/outbox/entries';
import type { Services } from './services';

type Values = (string | Uint8Array)[];

/** The part of expo-sqlite that is needed. */
export interface Sqlite {
  execSync(statements: string): void;
  runSync(statement: string, values: Values): unknown;
  getAllSync<Row>(statement: string, values: Values): Row[];
  runAsync(statement: string, values: Values): Promise<unknown>;
  getAllAsync<Row>(statement: string, values: Values): Promise<Row[]>;
}

export function sqliteStorage(
  db: Sqlite,
): Pick<Services, 'storage' | 'lasting' | 'copies' | 'outboxOf'> {
  db.execSync(`
    pragma secure_delete = on;
    create table if not exists texts (key text primary key, value text not null);
    create table if not exists copies (key text primary key, value text not null);
    create table if not exists outbox (id text primary key, owner text not null, value text not null);
    create table if not exists files (id text primary key, owner text not null, value blob not null, at integer not null);
  `);

  const run = async (statement: string, ...values: Values): Promise<void> =>
    void (await db.runAsync(statement, values));
  const column = async <Value>(statement: string, ...values: Values): Promise<Value[]> =>
    (await db.getAllAsync<{ value: Value }>(statement, values)).map(({ value }) => value);

  const storage: TextStorage = {
    keys: () => db.getAllSync<{ key: string }>('select key from texts', []).map(({ key }) => key),
    getItem: (key) =>
      db.getAllSync<{ value: string }>('select value from texts where key = ?', [key])[0]?.value ??
      null,
    setItem: (key, value) => db.runSync('replace into texts values (?, ?)', [key, value]),
    removeItem: (key) => db.runSync('delete from texts where key = ?', [key]),
  };

  return {
    storage,
    lasting: storage,
    copies: {
      getItem: async (key) =>
        (await column<string>('select value from copies where key = ?', key))[0],
      setItem: (key, value) => run('replace into copies values (?, ?)', key, value),
      removeItem: (key) => run('delete from copies where key = ?', key),
      clear: () => run('delete from copies'),
    },
    outboxOf: (owner) => ({
      all: async () =>
        (await column<string>('select value from outbox where owner = ?', owner)).map(
          (json) => JSON.parse(json) as OutboxEntry,
        ),
      put: (entry) =>
        run('replace into outbox values (?, ?, ?)', entry.id, owner, JSON.stringify(entry)),
      remove: (id) => run('delete from outbox where id = ?', id),
      files: {
        olderThan: (minutes) =>
          column(
            'select id as value from files where owner = ? and at < unixepoch() - 60 * ?',
            owner,
            String(minutes),
          ),
        read: async (id) => (await column<Bytes>('select value from files where id = ?', id))[0],
        write: (id, bytes) =>
          run('replace into files values (?, ?, ?, unixepoch())', id, owner, bytes),
        remove: (id) => run('delete from files where id = ?', id),
      },
    }),
  };
}
