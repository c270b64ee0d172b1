/** Every request pays for these, so sign-in, roles and inboxes come in one indexed statement. */
import { daysAfter } from '../platform/clock';
import { prepared, type Statement } from '../platform/database/database';
import type { Context, Member } from '../platform/http/context';
import { hashOfApiToken } from './api-token';
import { SESSION_DAYS, SESSION_FITS_USER } from './sessions';

export interface Caller {
  /** Absent for an API token. */
  session?: { id: string; accountId: string };
  orgId: string | null;
  member: Member | null;
}

/** The user `u` as a `Member`. */
const MEMBER = /* sql */ `(
  select json_build_object(
    'id', u.id,
    'roleIds', held.role_ids,
    'permissions', array(
      select distinct unnest(permissions) from roles where org_id = u.org_id and id = any(held.role_ids)),
    'inboxIds', array(
      select inbox_id from inbox_owners where org_id = u.org_id and group_id = any(array(
        select group_id from memberships where org_id = u.org_id and user_id = u.id))))
  from (
    select coalesce(array_agg(distinct role_id), '{}') from held_roles
    where org_id = u.org_id and user_id = u.id
  ) held (role_ids))`;

export const callerOfSession: Statement = {
  name: 'caller of session',
  text: /* sql */ `
    select json_build_object('id', s.id, 'accountId', s.account_id, 'directoryOrgId', s.directory_org_id) as session, $2::uuid as "orgId",
      (select ${MEMBER} from users u where u.account_id = s.account_id and u.org_id = $2 and u.active and ${SESSION_FITS_USER}) as member
    from sessions s
    where s.id = $1 and s.refreshed_at > $3`,
};

const callerOfApiToken: Statement = {
  name: 'caller of API token',
  text: /* sql */ `
    with used as (
      update users set last_seen_at = $2
      where token_hash = $1 and (last_seen_at > $2::timestamptz - interval '1 hour') is not true
    )
    select u.org_id as "orgId", ${MEMBER} as member from users u where u.token_hash = $1`,
};

/** Who holds a live session, and what they are in an organisation right now. */
export async function findCaller(
  { services, now }: Context,
  sessionId: string,
  orgId: string | null,
): Promise<Caller | undefined> {
  const [caller] = await prepared<Caller>(services.database.acrossOrganisations, callerOfSession, [
    sessionId,
    orgId,
    daysAfter(now, -SESSION_DAYS),
  ]);
  return caller;
}

export async function findApiCaller(
  { services, now }: Context,
  token: string,
): Promise<Caller | undefined> {
  const [caller] = await prepared<Caller>(services.database.acrossOrganisations, callerOfApiToken, [
    hashOfApiToken(token),
    now,
  ]);
  return caller;
}

const memberOfToken: Statement = {
  name: 'member of token',
  text: `select ${MEMBER} as member from users u where u.org_id = $1 and u.id = $2 and u.token_hash is not null`,
};

/** What an API token is right now, by its id. */
export async function findTokenMember(
  { services }: Context,
  orgId: string,
  id: string,
): Promise<Member | undefined> {
  return (
    await prepared<{ member: Member }>(services.database.acrossOrganisations, memberOfToken, [
      orgId,
      id,
    ])
  )[0]?.member;
}
