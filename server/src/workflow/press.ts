import { ApiError } from '@intray/core/api/problems';
import type { Parsed } from '@intray/core/api/routes';
import { advance } from '@intray/core/workflow/advance';
import { buttonsFor } from '@intray/core/workflow/buttons';
import { isFinal } from '@intray/core/workflow/states';
import { readableBy } from '../inboxes/access';
import { inTransaction, type MemberContext } from '../platform/http/context';
import { designFor, SUMMARY } from '../submissions/read';

export function pressButton(
  outer: MemberContext,
  submissionId: string,
  { triggerId, revision }: Parsed<'POST /submissions/{id}/press'>['body'],
): Promise<void> {
  return inTransaction(outer, async (context) => {
    const { db, orgId, member, now } = context;
    const before = await db
      .selectFrom('submissions')
      .select([...SUMMARY, 'revision', 'closedAt'])
      .where('id', '=', submissionId)
      .where(readableBy(member, 'inboxId'))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (before.revision !== revision) throw new ApiError('stale_revision');

    const design = await designFor(context, before);
    const isOffered = buttonsFor(design, before, member.roleIds).some(({ id }) => id === triggerId);
    if (!isOffered) throw new ApiError('button_unavailable');

    const { item, effects } = advance(design, before, {
      kind: 'press',
      triggerId,
      actorId: member.id,
    });
    const closedAt = isFinal(design.workflow, item.status) ? (before.closedAt ?? now) : null;
    await db
      .updateTable('submissions')
      .set({ status: item.status, closedAt, unread: false, revision: revision + 1 })
      .where('id', '=', submissionId)
      .execute();
    const entries = effects.map(({ event, actorId }) => ({
      orgId,
      submissionId,
      actorId,
      at: now,
      event: JSON.stringify(event),
    }));
    await db.insertInto('history').values(entries).execute();
  });
}
