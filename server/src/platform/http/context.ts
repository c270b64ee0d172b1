/** What a handler is given. It follows from the access that its route declares. */
import type { Permission } from '@intray/core/access/permissions';
import type { DownloadedFile } from '@intray/core/api/client';
import type { Parsed, Reply, RouteName, Routes } from '@intray/core/api/routes';
import type { FastifyReply } from 'fastify';
import type { Services } from '../../services';
import type { Queries } from '../database/database';
import type { Download } from './downloads';

export interface Context {
  services: Services;
  now: Date;
}

export interface AccountContext extends Context {
  session: { id: string; accountId: string; directoryOrgId?: string | null };
}

export interface Member {
  id: string;
  permissions: Permission[];
  roleIds: string[];
  /** It is a designer inside another system's frame. */
  isFramed?: boolean;
  /** The inboxes that one of the member's groups owns. */
  inboxIds: string[];
}

export interface OrganisationContext extends Context {
  orgId: string;
  /** Sees this organisation's rows only. */
  db: Queries;
}

export interface MemberContext extends OrganisationContext {
  member: Member;
}

type ContextFor<Name extends RouteName> = Routes[Name]['access'] extends 'anyone'
  ? Context
  : Routes[Name]['access'] extends 'account'
    ? AccountContext | (AccountContext & MemberContext)
    : MemberContext;

export type Handlers<Group> = {
  [Name in keyof Group & RouteName]: (
    input: Parsed<Name>,
    context: ContextFor<Name>,
    reply: FastifyReply,
  ) => Reply<Name> extends undefined
    ? Promise<void>
    : Promise<Reply<Name> extends DownloadedFile ? Download : Reply<Name>>;
};

/** The same context, confined to an organisation. */
export function within<Outer extends Context>(
  context: Outer,
  orgId: string,
): Outer & OrganisationContext {
  return { ...context, orgId, db: context.services.database.within(orgId) };
}

/** Runs `work` with the same context, its queries inside one transaction. */
export function inTransaction<Outer extends OrganisationContext, Result>(
  context: Outer,
  work: (context: Outer) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute((db) => work({ ...context, db }));
}
