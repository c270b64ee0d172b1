import type { Device } from '@intray/core/api/routes/sign-in';
import Bowser from 'bowser';
import { daysAfter } from '../platform/clock';
import type { AccountContext } from '../platform/http/context';
import { SESSION_DAYS } from './sessions';

/** "Firefox · Windows". The phone app names itself, as in "Intray (iOS)". */
export function deviceName(userAgent = ''): string {
  if (/^Intray \(\w{1,20}\)$/.test(userAgent)) return userAgent;
  const { browser, os } = Bowser.parse(userAgent.slice(0, 300) || '-');
  return [browser.name, os.name].filter(Boolean).join(' · ').slice(0, 60);
}

export async function listDevices({ services, session, now }: AccountContext): Promise<Device[]> {
  const rows = await services.database.acrossOrganisations
    .selectFrom('sessions')
    .select(['id', 'device', 'refreshedAt'])
    .where('accountId', '=', session.accountId)
    .where('directoryOrgId', 'is not distinct from', session.directoryOrgId ?? null)
    .where('refreshedAt', '>', daysAfter(now, -SESSION_DAYS))
    .orderBy('refreshedAt', 'desc')
    .execute();
  return rows.map(({ id, device, refreshedAt }) => ({
    id,
    name: device,
    lastSeenAt: refreshedAt.toISOString(),
    isCurrent: id === session.id,
  }));
}

export async function signOutDevice(
  { services, session }: AccountContext,
  id: string,
): Promise<void> {
  await services.database.acrossOrganisations
    .deleteFrom('sessions')
    .where((eb) => eb.and({ id, accountId: session.accountId }))
    .where('directoryOrgId', 'is not distinct from', session.directoryOrgId ?? null)
    .returning('id')
    .executeTakeFirstOrThrow();
}
