import { LRUCache } from 'lru-cache';
import { minutesAfter } from '../platform/clock';
import type { OrganisationContext } from '../platform/http/context';
import { directoryOf } from './stored';

const checks = new LRUCache<string, { at: Date; isThere: boolean }>({ max: 10_000 });

/** For a respondent's pass, which outlasts the sign-in. The directory is asked every ten minutes at most, and an outage turns nobody away. */
export async function isStillThere(context: OrganisationContext, id: string): Promise<boolean> {
  const { orgId, now, services } = context;
  const settings = await directoryOf(context, 'forms');
  if (settings?.type !== 'ldap') return settings !== undefined;
  const known = checks.get(orgId + id);
  if (known && known.at > minutesAfter(now, -10)) return known.isThere;
  const isThere = await services
    .withDirectory(settings, (directory) => directory.find({ id }))
    .then(Boolean, () => known?.isThere ?? true);
  checks.set(orgId + id, { at: now, isThere });
  return isThere;
}
