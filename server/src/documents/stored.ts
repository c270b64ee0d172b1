import { ApiError } from '@intray/core/api/problems';
import type { Params } from '@intray/core/workflow/schema';
import type { CallContext } from '../actions/performer';
import { isForeignKeyViolation } from '../platform/database/database';
import type { Context, OrganisationContext } from '../platform/http/context';
import type { Download } from '../platform/http/downloads';

export interface StoredDocument {
  isShared: boolean;
  key: string;
  name: string;
  type: string;
  path: string;
  format: string;
}

export function getDocumentPath(orgId: string, submissionId: string, key: string): string {
  return `orgs/${orgId}/docs/${submissionId}-${key}`;
}

/** Oldest first. Each one's key is that of the call that made it. */
export async function documentsOf(
  { db, orgId }: OrganisationContext,
  submissionId: string,
): Promise<StoredDocument[]> {
  const rows = await db
    .selectFrom('documents')
    .select(['key', 'format', 'name', 'type', 'isShared'])
    .where('submissionId', '=', submissionId)
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => ({ ...row, path: getDocumentPath(orgId, submissionId, row.key) }));
}

export async function downloadDocument(
  { services }: Context,
  documents: StoredDocument[],
  key: string,
): Promise<Download> {
  const stored = documents.find((candidate) => candidate.key === key);
  if (!stored) throw new ApiError('not_found');
  return { ...stored, content: await services.files.read(stored.path) };
}

export async function storeDocument(
  { db, orgId, now, item, callId, services }: CallContext,
  { format, isShared = false }: Params<'document'>,
  { name, type, content }: Pick<Download, 'name' | 'type'> & { content: Uint8Array },
): Promise<void> {
  const key = callId.slice(item.id.length + 1);
  const path = getDocumentPath(orgId, item.id, key);
  await services.files.write(path, content);
  await db
    .insertInto('documents')
    .values({ orgId, submissionId: item.id, key, format, name, type, isShared, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
    .catch(async (error: unknown) => {
      const wasItemErased = isForeignKeyViolation(error);
      if (wasItemErased) await services.files.remove(path);
      throw error;
    });
}
