import { createOfficeScope } from '@intray/core/amending/scopes';
import type { CommandOfKind } from '@intray/core/api/commands';
import { ApiError } from '@intray/core/api/problems';
import { buttonsFor, pendingRuns, violatesFourEyes } from '@intray/core/workflow/buttons';
import type { WorkflowEvent } from '@intray/core/workflow/item';
import type { Trigger } from '@intray/core/workflow/schema';
import type { MemberContext } from '../platform/http/context';
import type { StoredItem } from '../workflow/items';
import { acceptAmendment } from './amendments';

type Press = Omit<CommandOfKind<'press'>, 'kind'>;

export function requireButton(
  { member }: MemberContext,
  item: StoredItem,
  { triggerId, formId = item.formId }: Press,
): Trigger {
  const button = buttonsFor(item.design, item, member.roleIds).find(({ id }) => id === triggerId);
  const isPending = pendingRuns(item.design.workflow, item.progress).length > 0;
  if (!button || isPending || formId !== item.formId) throw new ApiError('button_unavailable');
  if (violatesFourEyes(button, item.progress, member.id)) throw new ApiError('needs_second_person');
  return button;
}

export async function createPressEvent(
  context: MemberContext,
  item: StoredItem,
  press: Press,
): Promise<WorkflowEvent> {
  if (item.isSealed && press.comment) throw new ApiError('encryption_required');
  const { id: triggerId, asks = [] } = requireButton(context, item, press);
  const change =
    asks.length > 0 || (press.values && !item.isSealed)
      ? await acceptAmendment(context, item, createOfficeScope(item.design, asks), press)
      : undefined;
  return {
    kind: 'press',
    triggerId,
    comment: press.comment || undefined,
    actorId: context.member.id,
    change,
  };
}
