import { ApiError } from '@intray/core/api/problems';
import type { Credentials } from '@intray/core/api/routes/directory';
import { fold } from '@intray/core/languages/fold';
import { audit } from '../audit/log';
import { minutesAfter } from '../platform/clock';
import { takeTurns } from '../platform/database/expressions';
import { inTransaction, type OrganisationContext } from '../platform/http/context';
import { keyedHash } from '../platform/secret';
import type { Directory, DirectoryPerson } from './directory';
import { asOutage, directoryOf, type Purpose } from './stored';

const TRIES = 5;
const MINUTES = 15;

/** Counted before the directory is asked, so that racing guesses cannot outrun it or lock the account there. */
function countTry(outer: OrganisationContext, who: string): Promise<void> {
  return inTransaction(outer, async ({ db, orgId, now }) => {
    await takeTurns(`passwords ${orgId}`).execute(db);
    await db.deleteFrom('passwordTries').where('at', '<=', minutesAfter(now, -MINUTES)).execute();
    const tries = await db
      .selectFrom('passwordTries')
      .select('at')
      .where('who', '=', who)
      .execute();
    if (tries.length >= TRIES) throw new ApiError('too_many_tries');
    await db.insertInto('passwordTries').values({ orgId, who, at: now }).execute();
  });
}

/** The person of this name, if they pass `check` within their tries. */
export async function throttled(
  context: OrganisationContext,
  directory: Directory,
  username: string,
  check: (person: DirectoryPerson) => Promise<boolean>,
): Promise<DirectoryPerson | undefined> {
  const person = await directory.find({ username });
  // By person, since a directory takes many spellings of one name; hashed, since people type passwords here.
  const who = keyedHash(
    context.services.settings.SECRET,
    'password tries',
    person?.id ?? fold(username),
  ).toString('hex');
  await countTry(context, who);
  if (!person) return undefined;
  if (!(await check(person))) return void (await audit(context, 'signInRefused', person.name));
  await context.db.deleteFrom('passwordTries').where('who', '=', who).execute();
  return person;
}

export async function personWithPassword(
  context: OrganisationContext,
  purpose: Purpose,
  { username, password }: Credentials,
): Promise<DirectoryPerson> {
  const settings = await directoryOf(context, purpose);
  if (settings?.type !== 'ldap' || !username || !password) throw new ApiError('wrong_password');
  const person = await context.services
    .withDirectory(settings, (directory) =>
      throttled(context, directory, username.replace(/^[\w-]+\\/, ''), (found) =>
        directory.isPasswordOf(found, password),
      ),
    )
    .catch(asOutage(context));
  if (!person) throw new ApiError('wrong_password');
  return person;
}
