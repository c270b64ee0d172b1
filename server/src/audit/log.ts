import { auditActions, type AuditAction } from '@intray/core/access/audit';
import type { Parsed, Reply } from '@intray/core/api/routes';
import { fold } from '@intray/core/languages/fold';
import { sql } from 'kysely';
import { z } from 'zod';
import { minutesAfter } from '../platform/clock';
import { holdsText } from '../platform/database/expressions';
import { pageFrom, positionIn } from '../platform/database/pages';
import type { MemberContext, OrganisationContext } from '../platform/http/context';

/** An open item is read again every few seconds. That counts as one opening for this long. */
const ONE_VISIT_MINUTES = 30;

type Actor = Pick<OrganisationContext, 'db' | 'orgId' | 'now'> & { member?: { id: string } };

export async function audit(
  { db, orgId, now, member }: Actor,
  action: AuditAction,
  subjects: string | string[],
  details: string[] = [],
): Promise<void> {
  const rows = [subjects]
    .flat()
    .map((subject) => ({ orgId, at: now, actorId: member?.id, action, subject, details }));
  if (rows.length > 0) await db.insertInto('auditLog').values(rows).execute();
}

export async function auditOpening(
  { db, orgId, now, member }: MemberContext,
  reference: string,
): Promise<void> {
  await sql`
    insert into audit_log (org_id, at, actor_id, action, subject, details)
    select ${orgId}, ${now}, ${member.id}, 'itemOpened', ${reference}, '{}'
    where not exists (
      select from audit_log
      where org_id = ${orgId} and subject = ${reference} and at > ${minutesAfter(now, -ONE_VISIT_MINUTES)}
        and actor_id = ${member.id} and action = 'itemOpened')`.execute(db);
}

export async function readAuditLog(
  { db }: OrganisationContext,
  { kind, q, cursor, limit }: Parsed<'GET /audit-log'>['query'],
): Promise<Reply<'GET /audit-log'>> {
  let query = db
    .selectFrom('auditLog')
    .leftJoin('users', 'users.id', 'actorId')
    .leftJoin('accounts', 'accounts.id', 'accountId')
    // People choose their own names, so only the address says for certain who it was.
    .select(
      sql<string | null>`coalesce(nullif(name, email) || ' (' || email || ')', name)`.as('actor'),
    )
    .select(['auditLog.id', 'at', 'action', 'subject', 'details'])
    .orderBy('auditLog.id', 'desc')
    .limit(limit + 1);
  if (kind) query = query.where('action', 'in', auditActions[kind]);
  if (cursor)
    query = query.where('auditLog.id', '<', positionIn(cursor, z.string().regex(/^\d{1,18}$/)));
  if (q) {
    query = query.where((eb) =>
      eb.or([
        holdsText(eb.fn('lower', ['subject']), q.toLowerCase()),
        holdsText(eb.ref('sortName'), fold(q)),
      ]),
    );
  }
  const rows = (await query.execute()).map((row) => ({ ...row, at: row.at.toISOString() }));
  return pageFrom(rows, limit, ({ id }) => id);
}
