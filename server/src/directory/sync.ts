/** Asks the directory about its users every ten minutes. If it does not answer, nothing changes. */
import type { OpenIdSettings } from '@intray/core/api/routes/directory';
import { sql, type Selectable } from 'kysely';
import { minutesAfter } from '../platform/clock';
import type { Tables } from '../platform/database/tables';
import type { OrganisationContext } from '../platform/http/context';
import { enqueue, type Task } from '../platform/jobs/tasks';
import { seal, unseal } from '../platform/secret';
import { askAgain, providerOf } from './openid';
import { followDirectory } from './provision';
import { directoryOf } from './stored';

const EVERY_MINUTES = 10;
/** How long a sign-in lasts where the provider gives no way to ask again. */
const UNCHECKED_MINUTES = 8 * 60;

export async function keepRefreshToken(
  { db, orgId, services }: OrganisationContext,
  id: string,
  token: string | undefined,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ sealedRefreshToken: token ? seal(services.settings, orgId, { token }) : null })
    .where('id', '=', id)
    .execute();
}

export function scheduleSync(context: OrganisationContext): Promise<void> {
  return enqueue(context, syncTask, [
    {
      payload: null,
      key: `directory ${context.orgId}`,
      dueAt: minutesAfter(context.now, EVERY_MINUTES),
    },
  ]);
}

export const syncTask: Task<null> = {
  name: 'follow directory',
  async run(context) {
    const { services } = context;
    const settings = await directoryOf(context);
    if (!settings) return;
    await scheduleSync(context);
    const following =
      settings.type === 'oidc'
        ? followProvider(context, settings)
        : services.withDirectory(settings, (directory) =>
            forEachUser(context, async ({ id, directoryId }) =>
              followDirectory(context, id, await directory.find({ id: directoryId ?? '' })),
            ),
          );
    await following.catch((error: Error) =>
      services.log.warn(`A directory could not be asked: ${error.message}`),
    );
  },
};

type Followed = Pick<
  Selectable<Tables['users']>,
  'id' | 'accountId' | 'directoryId' | 'sealedRefreshToken'
>;

/** Trouble with one user keeps no other from being checked. Several in a row are an outage. */
async function forEachUser(
  { db, services }: OrganisationContext,
  follow: (user: Followed) => Promise<unknown>,
): Promise<void> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'accountId', 'directoryId', 'sealedRefreshToken'])
    .where((eb) => eb.and({ source: 'directory', active: true }))
    .orderBy(sql`random()`)
    .execute();
  let failures = 0;
  for (const user of users) {
    try {
      await follow(user);
      failures = 0;
    } catch (error) {
      if (++failures >= 5) throw error;
      services.log.warn(
        `A directory could not be asked about user ${user.id}: ${(error as Error).message}`,
      );
    }
  }
}

async function followProvider(
  context: OrganisationContext,
  settings: OpenIdSettings,
): Promise<void> {
  const { db, orgId, now, services } = context;
  const provider = await providerOf(context, settings);
  await forEachUser(context, async ({ id, accountId, sealedRefreshToken }) => {
    const signOut = db
      .deleteFrom('sessions')
      .where('accountId', '=', accountId)
      .where('directoryOrgId', '=', orgId);
    const token =
      sealedRefreshToken &&
      unseal<{ token: string }>(services.settings, orgId, sealedRefreshToken)?.token;
    if (!token)
      return signOut.where('startedAt', '<', minutesAfter(now, -UNCHECKED_MINUTES)).execute();

    const person = await askAgain(provider, settings, token, (next) =>
      keepRefreshToken(context, id, next),
    );
    if (!person) await signOut.execute();
    return followDirectory(context, id, person);
  });
}
