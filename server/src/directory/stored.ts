import { ApiError } from '@intray/core/api/problems';
import type { DirectorySettings } from '@intray/core/api/routes/directory';
import type { Context, OrganisationContext } from '../platform/http/context';
import { unseal } from '../platform/secret';

export type Purpose = 'admin' | 'forms';

/** With a purpose, only if the directory serves that. */
export async function directoryOf(
  { db, orgId, services }: OrganisationContext,
  purpose?: Purpose,
): Promise<DirectorySettings | undefined> {
  const row = await db.selectFrom('directories').select('sealedSettings').executeTakeFirst();
  const settings = row && unseal<DirectorySettings>(services.settings, orgId, row.sealedSettings);
  return !purpose || [purpose, 'both'].includes(settings?.enabledFor ?? '') ? settings : undefined;
}

/** Servers spell names differently. If this one cannot be asked now, the name stays as it was typed. */
export async function canonicalName(context: OrganisationContext, dn: string): Promise<string> {
  const settings = await directoryOf(context);
  if (settings?.type === 'ldap' && !dn.includes('=')) throw new ApiError('not_a_directory_group');
  return settings?.type === 'ldap'
    ? context.services
        .withDirectory(settings, (directory) => directory.canonical(dn))
        .catch(() => dn)
    : dn;
}

export function asOutage({ services }: Context): (error: unknown) => never {
  return (error) => {
    if (error instanceof ApiError) throw error;
    services.log.warn(`A directory could not be asked: ${(error as Error).message}`);
    throw new ApiError('unavailable');
  };
}
