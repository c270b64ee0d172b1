import { buffer } from 'node:stream/consumers';
import { attachmentsIn } from '@intray/core/answers/attachments';
import { getRunActions } from '@intray/core/workflow/item';
import type { Params } from '@intray/core/workflow/schema';
import { documentsOf } from '../documents/stored';
import { uploadPath } from '../filling/uploads';
import { CallFailure } from '../platform/outbound/failure';
import type { CallContext } from './performer';

/** A stored file that goes with a call. */
export interface Enclosure {
  /** The field that it answers. */
  key: string;
  name: string;
  type: string;
  path: string;
}

export function uploadsOf(
  { item, orgId }: CallContext,
  definition = item.design.definition,
): Enclosure[] {
  return attachmentsIn(definition, item.values).map(({ id, key, name, type }) => ({
    key,
    name,
    type,
    path: uploadPath(orgId, id),
  }));
}

export async function contentOf(
  { services, isSample }: CallContext,
  { path }: Enclosure,
): Promise<Buffer<ArrayBuffer>> {
  return isSample ? Buffer.from('A sample file') : buffer(await services.files.read(path));
}

/** A call that lacks its document fails, and so waits for a retry rather than going out without. */
export async function documentsFor(
  context: CallContext,
  which: Params<'email'>['documents'],
): Promise<Enclosure[]> {
  if (!which) return [];
  if (context.isSample)
    return [{ key: 'documents', name: 'sample.txt', type: 'text/plain', path: '' }];
  const { runId = 0 } = context;
  const found = (await documentsOf(context, context.item.id)).filter(
    ({ key }) => which === 'all' || key.startsWith(`${runId}-`),
  );
  const { progress, design } = context.item;
  const run = progress.runs.find(({ id }) => id === runId);
  const actions = run && getRunActions(design.workflow, run);
  const hasPendingDocument = run?.calls.some(
    ({ action }) => actions?.[action]?.type === 'document',
  );
  if (found.length === 0 || hasPendingDocument) throw new CallFailure('no_document');
  return found.map((stored) => ({ ...stored, key: 'documents' }));
}
