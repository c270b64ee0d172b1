import type { Reply } from '@intray/core/api/routes';
import type { Difference } from '@intray/core/api/routes/workflows';
import { consequencesOf } from '@intray/core/workflow/replay';
import { readForm } from '../forms/read';
import { designOf } from '../forms/versions';
import { mayRead } from '../inboxes/access';
import type { MemberContext } from '../platform/http/context';

const ITEMS = 1_000;
const AT_ONCE = 50;
const EXAMPLES = 12;

export async function replay(
  context: MemberContext,
  formId: string,
): Promise<Reply<'POST /forms/{id}/replay'>> {
  const { db, member } = context;
  const draft = await readForm(context, formId);
  const newest = await db
    .selectFrom('submissions')
    .select('id')
    .where('formId', '=', formId)
    .orderBy('submittedAt', 'desc')
    .limit(ITEMS)
    .execute();
  const differences = new Map<string, Difference>();

  for (let start = 0; start < newest.length; start += AT_ONCE) {
    const live = await designOf(context, formId, draft.version);
    const ids = newest.slice(start, start + AT_ONCE).map(({ id }) => id);
    for (const item of await db
      .selectFrom('submissions')
      .select(['id', 'inboxId', 'reference', 'answers'])
      .where('id', 'in', ids)
      .execute()) {
      const [before = [], after = []] = [live, draft].map((design) =>
        consequencesOf(design, item.answers, draft.inboxId),
      );
      for (const consequence of new Set([...before, ...after])) {
        const surplus =
          after.filter((one) => one === consequence).length -
          before.filter((one) => one === consequence).length;
        if (surplus === 0) continue;
        const direction = surplus > 0 ? 'more' : 'fewer';
        const [kind, key] = consequence.split(' ') as [Difference['kind'], string];
        const difference = differences.get(direction + consequence) ?? {
          kind,
          key,
          direction,
          count: 0,
          examples: [],
        };
        differences.set(direction + consequence, difference);
        difference.count++;
        if (difference.examples.length < EXAMPLES && mayRead(member, item.inboxId))
          difference.examples.push(item);
      }
    }
  }
  return {
    total: newest.length,
    differences: [...differences.values()].sort((one, other) =>
      other.direction.localeCompare(one.direction),
    ),
  };
}
