import { buffer } from 'node:stream/consumers';
import { attachmentsIn } from '@intray/core/answers/attachments';
import { uploadPath } from '../filling/uploads';
import type { CallContext } from './performer';

/** A stored file that goes with a call. */
export interface Enclosure {
  /** The field that it answers. */
  key: string;
  name: string;
  type: string;
  path: string;
}

export function uploadsOf({ item, orgId }: CallContext): Enclosure[] {
  return attachmentsIn(item.design.definition, item.values).map(({ id, key, name, type }) => ({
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
