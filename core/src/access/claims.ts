import { may, type Permission } from './permissions';

/** A claimed item is changed only by its assignee or an Administrator. */
export function mayChangeItem(
  member: { id: string; permissions: readonly Permission[] },
  assigneeId: string | null | undefined,
): boolean {
  return !assigneeId || assigneeId === member.id || may(member, 'administer');
}

/** Only an Administrator may correct an item that is in a final status. */
export function mayCorrect(
  member: { permissions: readonly Permission[] },
  item: { closedAt: unknown },
): boolean {
  return !item.closedAt || may(member, 'administer');
}
