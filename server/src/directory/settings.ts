import { ApiError } from '@intray/core/api/problems';
import type { Parsed, Reply } from '@intray/core/api/routes';
import type { DirectorySettings, DirectoryStep } from '@intray/core/api/routes/directory';
import { sql } from 'kysely';
import { audit } from '../audit/log';
import { changeAccess } from '../people/change-access';
import { LOCAL_USER_COLUMNS } from '../people/users';
import type { MemberContext } from '../platform/http/context';
import { resultOfError } from '../platform/outbound/failure';
import { seal } from '../platform/secret';
import type { Directory } from './directory';
import { providerOf } from './openid';
import { mappedGroups } from './provision';
import { directoryOf } from './stored';
import { scheduleSync } from './sync';

export function withoutSecret(settings: DirectorySettings): DirectorySettings {
  return settings.type === 'ldap'
    ? { ...settings, bindPassword: undefined }
    : { ...settings, clientSecret: undefined };
}

/** The stored secret fills in only while it would go where it went before. */
async function withSecret(
  context: MemberContext,
  given: DirectorySettings,
): Promise<DirectorySettings> {
  if (!/^https:|^http:\/\/(127\.0\.0\.1|localhost)(:|$)/.test(context.services.settings.PUBLIC_URL))
    throw new ApiError('needs_https');
  const stored = await directoryOf(context);
  const settings = { ...(stored?.url === given.url && stored), caCertificate: undefined, ...given };
  const key = given.type === 'ldap' ? 'bindPassword' : 'clientSecret';
  if (!Object.hasOwn(settings, key))
    throw new ApiError('invalid_request', { problems: [{ code: 'required', key }] });
  return settings;
}

export async function saveDirectory(
  context: MemberContext,
  given: DirectorySettings,
): Promise<void> {
  const { db, orgId, services } = context;
  const { type, enabledFor, url } = given;
  const row = {
    type,
    enabledFor,
    sealedSettings: seal(services.settings, orgId, await withSecret(context, given)),
  };
  await db
    .insertInto('directories')
    .values({ orgId, ...row })
    .onConflict((conflict) =>
      conflict.column('orgId').doUpdateSet(row).where('directories.type', '=', type),
    )
    .returning('type')
    .executeTakeFirstOrThrow(
      () => new ApiError('in_use', { detail: 'Disconnect the other kind of directory first.' }),
    );
  if (enabledFor === 'forms')
    await db.deleteFrom('sessions').where('directoryOrgId', '=', orgId).execute();
  await scheduleSync(context);
  await audit(context, 'directorySaved', url);
}

/** Its users are taken up again, by their addresses, by whichever directory comes next. */
export function removeDirectory(outer: MemberContext): Promise<void> {
  return changeAccess(outer, async (context) => {
    const { db } = context;
    await db.deleteFrom('directories').execute();
    await db
      .updateTable('users')
      .set({
        ...LOCAL_USER_COLUMNS,
        active: false,
        isSuspended: sql`active or is_suspended`,
      })
      .where('source', '=', 'directory')
      .execute();
    await audit(context, 'directoryRemoved', '');
  });
}

export async function testDirectory(
  context: MemberContext,
  { directory: given, username }: Parsed<'POST /directory/test'>['body'],
): Promise<Reply<'POST /directory/test'>> {
  const settings = await withSecret(context, given);
  const report: Reply<'POST /directory/test'> = { passed: [], groups: [] };
  const pass = (step: DirectoryStep): void => void report.passed.push(step);

  async function lookUp(directory: Directory): Promise<void> {
    const person = await directory.find({ username: username || '-' });
    if (!person?.email) return;
    report.person = [person.name, person.email].filter(Boolean).join(' · ');
    report.groups = (await mappedGroups(context, person)).map(({ name }) => name);
    pass('user');
    if (report.groups.length > 0) pass('groups');
  }

  const testing =
    settings.type === 'ldap'
      ? context.services.withDirectory(settings, lookUp, pass)
      : providerOf(context, settings).then(() => pass('connect'));
  return testing.then(
    () => report,
    (error: unknown) => ({ ...report, ...resultOfError(error) }),
  );
}

export async function searchDirectoryGroups(
  context: MemberContext,
  words: string,
): Promise<Reply<'GET /directory/groups'>['items']> {
  const settings = await directoryOf(context);
  if (settings?.type !== 'ldap') return [];
  return context.services
    .withDirectory(settings, (directory) => directory.searchGroups(words))
    .catch(() => Promise.reject(new ApiError('connection_failed')));
}
