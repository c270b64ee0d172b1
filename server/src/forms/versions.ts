import { ApiError } from '@intray/core/api/problems';
import type { FormVersion, VersionSummary } from '@intray/core/api/routes/forms';
import type { Design } from '@intray/core/forms/form-file';
import { LRUCache } from 'lru-cache';
import type { OrganisationContext } from '../platform/http/context';

/** A version never changes, so each instance keeps those in use, with all that `core` derives from them. */
const designs = new LRUCache<string, Design>({
  maxSize: 20_000_000,
  sizeCalculation: (design) => JSON.stringify(design).length,
});

export async function designOf(
  { db, orgId }: OrganisationContext,
  formId: string,
  version: number,
): Promise<Design> {
  const key = `${orgId} ${formId} ${version}`;
  let design = designs.get(key);
  if (!design) {
    design = await db
      .selectFrom('formVersions')
      .select(['definition', 'workflow'])
      .where((eb) => eb.and({ formId, version }))
      .executeTakeFirstOrThrow();
    designs.set(key, design);
  }
  return design;
}

export async function listVersions(
  { db }: OrganisationContext,
  formId: string,
  only?: number,
): Promise<VersionSummary[]> {
  await db.selectFrom('forms').select('id').where('id', '=', formId).executeTakeFirstOrThrow();
  const rows = await db
    .selectFrom('formVersions')
    .innerJoin('users', 'users.id', 'publishedBy')
    .select(['version', 'publishedAt', 'users.name as publishedBy'])
    .where((eb) => eb.and({ formId, version: only }))
    .orderBy('version', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() }));
}

export async function readVersion(
  context: OrganisationContext,
  formId: string,
  version: number,
): Promise<FormVersion> {
  const [summary] = await listVersions(context, formId, version);
  if (!summary) throw new ApiError('not_found');
  return { ...summary, ...(await designOf(context, formId, version)) };
}

/** Newest first. */
export async function allDesignsOf(
  context: OrganisationContext,
  formId: string,
): Promise<Design[]> {
  const form = await context.db
    .selectFrom('forms')
    .select('version')
    .where('id', '=', formId)
    .executeTakeFirstOrThrow();
  const all = [];
  for (let { version } = form; version > 0; version--)
    all.push(await designOf(context, formId, version));
  return all;
}
