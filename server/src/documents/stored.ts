import type { CallContext } from '../actions/performer';
import type { OrganisationContext } from '../platform/http/context';
import type { Download } from '../platform/http/downloads';

interface StoredDocument {
  key: string;
  name: string;
  type: string;
  path: string;
  format: string;
}

function documentPath(orgId: string, submissionId: string, key: string): string {
  return `orgs/${orgId}/docs/${submissionId}-${key}`;
}

/** Oldest first. Each one's key is that of the call that made it. */
export async function documentsOf(
  { db, orgId }: OrganisationContext,
  submissionId: string,
): Promise<StoredDocument[]> {
  const rows = await db
    .selectFrom('documents')
    .select(['key', 'format', 'name', 'type'])
    .where('submissionId', '=', submissionId)
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => ({ ...row, path: documentPath(orgId, submissionId, row.key) }));
}

export async function storeDocument(
  { db, orgId, now, item, callId, services }: CallContext,
  format: string,
  { name, type, content }: Pick<Download, 'name' | 'type'> & { content: Uint8Array },
): Promise<void> {
  const key = callId.slice(item.id.length + 1);
  await services.files.write(documentPath(orgId, item.id, key), content);
  await db
    .insertInto('documents')
    .values({ orgId, submissionId: item.id, key, format, name, type, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
