import type { MemberContext } from '../platform/http/context';
import { apply, lockItem } from '../workflow/apply';

export async function releaseClaimsOf(context: MemberContext, userId: string): Promise<void> {
  const claimed = await context.db
    .selectFrom('submissions')
    .select('id')
    .where('assigneeId', '=', userId)
    .forNoKeyUpdate()
    .execute();
  for (const { id } of claimed) {
    await apply(context, await lockItem(context, id), {
      kind: 'assign',
      assigneeId: null,
      actorId: context.member.id,
    });
  }
}
