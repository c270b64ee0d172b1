/** What a clerk does to an item, and when it is refused. */
import type { ItemCommand } from '@intray/core/api/commands';
import { ApiError } from '@intray/core/api/problems';
import type { Submission } from '@intray/core/api/routes/submissions';
import { upgradeItem } from '../casework/upgrade';
import { mayRead } from '../inboxes/access';
import { inTransaction, type MemberContext } from '../platform/http/context';
import { apply } from '../workflow/apply';
import { lockItem } from '../workflow/items';
import { createWorkflowEvent } from './commands';
import { historyOf } from './history';
import { describeSubmission, setUnread } from './read';

/** With a revision, the command is refused if the item has changed since. */
export function act(
  outer: MemberContext,
  id: string,
  command: ItemCommand,
  revision?: number,
): Promise<void> {
  if (command.kind === 'unread') return setUnread(outer, id, true);
  return inTransaction(outer, async (context) => {
    const { db, member } = context;
    // Waits for a deactivation that is under way, which would not see a claim made beside it.
    await db
      .selectFrom('users')
      .select('id')
      .where('id', 'in', [member.id, ...(command.kind === 'assign' ? [command.userId] : [])])
      .where('active', '=', true)
      .forShare()
      .executeTakeFirstOrThrow();
    const item = await lockItem(context, id);
    if (!mayRead(member, item.inboxId)) throw new ApiError('not_found');
    if (revision !== undefined && revision !== item.revision) {
      throw new ApiError('stale_revision', { changes: await historyOf(context, id, revision) });
    }
    if (command.kind === 'upgrade') return upgradeItem(context, item, command);
    if (command.kind === 'press' || command.kind === 'claim') await setUnread(context, id, false);
    await apply(context, item, await createWorkflowEvent(context, command, item));
  });
}

type CommandHandler<Kind> = (
  input: {
    params: { id: string };
    body: Omit<ItemCommand & { kind: Kind }, 'kind'> & { revision?: number };
  },
  context: MemberContext,
) => Promise<Submission>;

/** Creates a route handler that runs the command `kind` and responds with the item. */
export function createCommandHandler<Kind extends ItemCommand['kind']>(
  kind: Kind,
): CommandHandler<Kind> {
  return async ({ params: { id }, body }, context) => {
    await act(context, id, { ...body, kind } as ItemCommand, body.revision);
    // A button's rule may just have moved the item to an inbox that is not the caller's.
    return describeSubmission(context, id);
  };
}
