/** An account is an address. A user is its membership in one organisation. */
import type { Me, Member } from '@intray/core/api/routes/sign-in';
import { describeOrganisation } from '../organisations/describe';
import type { Queries } from '../platform/database/database';
import type { AccountContext, MemberContext } from '../platform/http/context';

export async function accountIdFor(db: Queries, email: string): Promise<string> {
  const { id } = await db
    .insertInto('accounts')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function describeMember(context: MemberContext): Promise<Member> {
  const { id, permissions } = context.member;
  const [{ name }, organisation] = await Promise.all([
    context.db.selectFrom('users').select('name').where('id', '=', id).executeTakeFirstOrThrow(),
    describeOrganisation(context),
  ]);
  return { id, name, permissions, organisation };
}

export async function describeAccount(
  context: AccountContext | (AccountContext & MemberContext),
): Promise<Me> {
  const db = context.services.database.acrossOrganisations;
  const { accountId } = context.session;
  const [account, organisations, member] = await Promise.all([
    db
      .selectFrom('accounts')
      .select(['email', 'language'])
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('users')
      .innerJoin('organisations', 'organisations.id', 'users.orgId')
      .select(['organisations.id', 'organisations.name'])
      .where('accountId', '=', accountId)
      .orderBy('organisations.name')
      .execute(),
    'member' in context ? describeMember(context) : null,
  ]);
  return { ...account, organisations, member };
}

export async function setLanguage(
  { services, session }: AccountContext,
  language: Me['language'],
): Promise<void> {
  await services.database.acrossOrganisations
    .updateTable('accounts')
    .set({ language })
    .where('id', '=', session.accountId)
    .execute();
}
