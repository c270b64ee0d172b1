/** What a clerk does to an item, and when it is refused. */
import type { Deed } from '@intray/core/api/deeds';
import { ApiError } from '@intray/core/api/problems';
import type { Submission } from '@intray/core/api/routes/submissions';
import { upgrade } from '../casework/upgrade';
import { mayRead } from '../inboxes/access';
import { inTransaction, type MemberContext } from '../platform/http/context';
import { apply } from '../workflow/apply';
import { lockItem } from '../workflow/items';
import { eventFor } from './deeds';
import { historyOf } from './history';
import { describeSubmission, setUnread } from './read';

/** With a revision, the deed is refused if the item has changed since. */
export function act(
  outer: MemberContext,
  id: string,
  deed: Deed,
  revision?: number,
): Promise<void> {
  if (deed.kind === 'unread') return setUnread(outer, id, true);
  return inTransaction(outer, async (context) => {
    const { db, member } = context;
    // Waits for a deactivation that is under way, which would not see a claim made beside it.
    await db
      .selectFrom('users')
      .select('id')
      .where('id', 'in', [member.id, ...(deed.kind === 'assign' ? [deed.userId] : [])])
      .where('active', '=', true)
      .forShare()
      .executeTakeFirstOrThrow();
    const item = await lockItem(context, id);
    if (!mayRead(member, item.inboxId)) throw new ApiError('not_found');
    if (revision !== undefined && revision !== item.revision) {
      throw new ApiError('stale_revision', { changes: await historyOf(context, id, revision) });
    }
    if (deed.kind === 'upgrade') return upgrade(context, item, deed);
    if (deed.kind === 'press' || deed.kind === 'claim') await setUnread(context, id, false);
    await apply(context, item, await eventFor(context, deed, item));
  });
}

type DeedHandler<Kind> = (
  input: {
    params: { id: string };
    body: Omit<Deed & { kind: Kind }, 'kind'> & { revision?: number };
  },
  context: MemberContext,
) => Promise<Submission>;

/** The handler of a deed that has a route of its own, which answers with the item. */
export function doing<Kind extends Deed['kind']>(kind: Kind): DeedHandler<Kind> {
  return async ({ params: { id }, body }, context) => {
    await act(context, id, { ...body, kind } as Deed, body.revision);
    // A button's rule may just have moved the item to an inbox that is not the caller's.
    return describeSubmission(context, id);
  };
}
