import { daysAfter } from '../platform/clock';
import type { Statement } from '../platform/database/database';
import type { Context, Member } from '../platform/http/context';
import { SESSION_DAYS } from './sessions';

interface Caller {
  accountId: string;
  member: Member | null;
}

/** Every request pays for this, so session, roles and inboxes come in one indexed statement. */
const callerOfSession: Statement = {
  name: 'caller of session',
  text: /* sql */ `
    select s.account_id as "accountId", (
      select json_build_object(
        'id', u.id,
        'roleIds', held.role_ids,
        'permissions', array(
          select distinct unnest(permissions) from roles
          where org_id = u.org_id and id = any(held.role_ids)),
        'inboxIds', array(
          select inbox_id from group_members join inbox_owners using (org_id, group_id)
          where org_id = u.org_id and user_id = u.id))
      from users u, lateral (
        select array(select role_id from user_roles where org_id = u.org_id and user_id = u.id)
      ) held (role_ids)
      where u.account_id = s.account_id and u.org_id = $2
    ) as member
    from sessions s
    where s.id = $1 and s.refreshed_at > $3`,
};

/** Who holds a live session, and what they are in an organisation right now. */
export async function findCaller(
  { services, now }: Context,
  sessionId: string,
  orgId: string | null,
): Promise<Caller | undefined> {
  const values = [sessionId, orgId, daysAfter(now, -SESSION_DAYS)];
  const [caller] = await services.database.run<Caller>(callerOfSession, values);
  return caller;
}
