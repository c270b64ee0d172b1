import { holds } from '../conditions/holds';
import type { Design } from '../forms/form-file';
import type { Item } from './advance';
import type { Trigger } from './schema';
import { isFinal } from './states';

/** The manual triggers that someone with these roles may press on an item that they may process. */
export function buttonsFor(
  { definition, workflow }: Design,
  { status, values }: Item,
  roleIds: readonly string[],
): Trigger[] {
  return workflow.triggers.filter(({ kind, fromState, allowedRoleIds = [], condition }) => {
    const fitsStatus = fromState ? fromState === status : !isFinal(workflow, status);
    const fitsRole =
      allowedRoleIds.length === 0 || allowedRoleIds.some((id) => roleIds.includes(id));
    return kind === 'manual' && fitsStatus && fitsRole && holds(condition, { definition, values });
  });
}
