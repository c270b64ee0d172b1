import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import type { Pool } from 'pg';
import { takeTurns } from './expressions';
import { signIn } from './migrations/001-sign-in';
import { organisations } from './migrations/002-organisations';
import { inboxes } from './migrations/003-inboxes';
import { forms } from './migrations/004-forms';
import { submissions } from './migrations/005-submissions';
import { workflow } from './migrations/006-workflow';
import { desk } from './migrations/007-desk';
import { documents } from './migrations/008-documents';
import { embedding } from './migrations/009-embedding';
import { directory } from './migrations/010-directory';
import { encryption } from './migrations/011-encryption';
import { casework } from './migrations/012-casework';
import type { Tables } from './tables';

function running(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

const migrations: Record<string, Migration> = {
  '001-sign-in': running(signIn),
  '002-organisations': running(organisations),
  '003-inboxes': running(inboxes),
  '004-forms': running(forms),
  '005-submissions': running(submissions),
  '006-workflow': running(workflow),
  '007-desk': running(desk),
  '008-documents': running(documents),
  '009-embedding': running(embedding),
  '010-directory': running(directory),
  '011-encryption': running(encryption),
  '012-casework': running(casework),
};

/** Both schemas are migrated under a lock, so instances may start together. */
export async function migrate(db: Kysely<Tables>, pgPool: Pool): Promise<void> {
  await db.transaction().execute(async (turn) => {
    await takeTurns('job queue migration').execute(turn);
    await runMigrations({ pgPool, logger: new Logger(() => () => undefined) });
  });
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });
}
