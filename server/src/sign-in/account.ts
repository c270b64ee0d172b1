/** An account is an address. A user is its membership in one organisation. */
import type { Parsed } from '@intray/core/api/routes';
import type { Me, Member } from '@intray/core/api/routes/sign-in';
import { describeOrganisation } from '../organisations/describe';
import { mayFound } from '../organisations/editions';
import { changeUser } from '../people/users';
import type { AccountContext, MemberContext } from '../platform/http/context';
import { isReachedBy } from './sessions';

export async function describeMember(context: MemberContext): Promise<Member> {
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
  const [account, memberships, member] = await Promise.all([
    db
      .selectFrom('accounts')
      .select(['email', 'language'])
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('users as u')
      .innerJoin('organisations', 'organisations.id', 'u.orgId')
      .select([
        'organisations.id',
        'organisations.name',
        'slug',
        'active',
        'ownLanguage',
        isReachedBy(context.session.id).as('isReached'),
      ])
      .where('accountId', '=', accountId)
      .orderBy('organisations.name')
      .execute(),
    'member' in context ? describeMember(context) : null,
  ]);
  const organisations = memberships.filter(({ isReached }) => isReached);
  return {
    ...account,
    byDirectoryIn: memberships.flatMap(({ isReached, active, slug }) =>
      active && !isReached ? slug : [],
    ),
    organisations: organisations.filter(({ active }) => active),
    deactivatedIn: organisations.flatMap(({ active, name }) => (active ? [] : name)),
    member,
    mayFound: mayFound(context, account.email),
    ...(context.session.directoryOrgId && {
      mayFound: false,
      byDirectoryIn: [],
      language: organisations[0]?.ownLanguage ?? null,
    }),
  };
}

export async function changeAccount(
  context: AccountContext | (AccountContext & MemberContext),
  { language, name }: Parsed<'PATCH /me'>['body'],
): Promise<void> {
  const { services, session } = context;
  if (name && 'member' in context) await changeUser(context, context.member.id, { name });
  if (language === undefined) return;
  if (session.directoryOrgId) {
    await services.database
      .within(session.directoryOrgId)
      .updateTable('users')
      .set({ ownLanguage: language })
      .where('accountId', '=', session.accountId)
      .execute();
    return;
  }
  await services.database.acrossOrganisations
    .updateTable('accounts')
    .set({ language })
    .where('id', '=', session.accountId)
    .execute();
}
