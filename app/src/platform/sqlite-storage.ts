import type { OutboxEntry } from '@intray/core/outbox/outbox';
import type { Services } from './services';

/** The part of expo-sqlite that is needed. */
export interface Sqlite {
  execSync(statements: string): void;
  runSync(statement: string, values: string[]): unknown;
  getAllSync<Row>(statement: string, values: string[]): Row[];
  runAsync(statement: string, values: string[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, values: string[]): Promise<Row[]>;
}

export function sqliteStorage(db: Sqlite): Pick<Services, 'storage' | 'outboxOf'> {
  db.execSync(`
    create table if not exists texts (key text primary key, value text not null);
    create table if not exists outbox (id text primary key, owner text not null, entry text not null);
  `);
  return {
    storage: {
      getItem: (key) =>
        db.getAllSync<{ value: string }>('select value from texts where key = ?', [key])[0]
          ?.value ?? null,
      setItem: (key, value) => db.runSync('replace into texts values (?, ?)', [key, value]),
      removeItem: (key) => db.runSync('delete from texts where key = ?', [key]),
    },
    outboxOf: (owner) => ({
      async all() {
        const rows = await db.getAllAsync<{ entry: string }>(
          'select entry from outbox where owner = ?',
          [owner],
        );
        return rows.map(({ entry }) => JSON.parse(entry) as OutboxEntry);
      },
      async put(entry) {
        await db.runAsync('replace into outbox values (?, ?, ?)', [
          entry.id,
          owner,
          JSON.stringify(entry),
        ]);
      },
      async remove(id) {
        await db.runAsync('delete from outbox where id = ?', [id]);
      },
    }),
  };
}
