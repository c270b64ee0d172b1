import { ApiError } from '@intray/core/api/problems';
import { auditOpening } from '../audit/log';
import { mayRead } from '../inboxes/access';
import type { MemberContext } from '../platform/http/context';
import { findItem, type StoredItem } from '../workflow/items';

/** Loads an item for `context.member` and audits the access. Throws `not_found` without read access. */
export async function openItem(context: MemberContext, id: string): Promise<StoredItem> {
  const item = await findItem(context, id);
  if (!item || !mayRead(context.member, item.inboxId)) throw new ApiError('not_found');
  await auditOpening(context, item.reference);
  return item;
}
