/** Asks the directory about its users every ten minutes. If it does not answer, nothing changes. */
import type { OpenIdSettings } from '@intray/core/api/routes/directory';
import { minutesAfter } from '../platform/clock';
import type { OrganisationContext } from '../platform/http/context';
import { enqueue, type Task } from '../platform/jobs/tasks';
import { seal, unseal } from '../platform/secret';
import { askAgain, providerOf } from './openid';
import { followDirectory } from './provision';
import { directoryOf } from './stored';

const EVERY_MINUTES = 10;
/** How long a sign-in lasts where the provider gives no way to ask again. */
const UNCHECKED_MINUTES = 8 * 60;

function activeUsers({ db }: OrganisationContext): Promise<
  {
    id: string;
    accountId: string | null;
    directoryId: string | null;
    sealedRefreshToken: Buffer | null;
  }[]
> {
  return db
    .selectFrom('users')
    .select(['id', 'accountId', 'directoryId', 'sealedRefreshToken'])
    .where((eb) => eb.and({ source: 'directory', active: true }))
    .execute();
}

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

async function followProvider(
  context: OrganisationContext,
  settings: OpenIdSettings,
): Promise<void> {
  const { db, orgId, now, services } = context;
  const provider = await providerOf(context, settings);
  for (const { id, accountId, sealedRefreshToken } of await activeUsers(context)) {
    const signOut = db
      .deleteFrom('sessions')
      .where('accountId', '=', accountId)
      .where('directoryOrgId', '=', orgId);
    if (!sealedRefreshToken) {
      await signOut.where('startedAt', '<', minutesAfter(now, -UNCHECKED_MINUTES)).execute();
      continue;
    }
    const { token } = unseal<{ token: string }>(services.settings, orgId, sealedRefreshToken);
    const vouched = await askAgain(provider, settings, token);
    await keepRefreshToken(context, id, vouched && (vouched.refreshToken ?? token));
    await (vouched ? followDirectory(context, id, vouched.person) : signOut.execute());
  }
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
        : services.withDirectory(settings, async (directory) => {
            for (const { id, directoryId } of await activeUsers(context))
              await followDirectory(context, id, await directory.find({ id: directoryId ?? '' }));
          });
    await following.catch((error: Error) =>
      services.log.warn(`A directory could not be asked: ${error.message}`),
    );
  },
};
