import type { z } from 'zod';
import type { Ability } from '../access/permissions';

/**
 * Who may call a route: `anyone`; an `account` that is signed in, with or without an organisation;
 * any `member` of the token's organisation; or a member with an ability.
 */
export type Access = 'anyone' | 'account' | 'member' | Ability;

export interface Route {
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** In bytes, where the body may be larger than usual. */
  bodyLimit?: number;
  /** Without one, the route answers 204. */
  reply?: z.ZodType;
  /** Answers 201 in place of 200. */
  creates?: true;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Routes are keyed by method and path, so a client needs the table's types and none of its code. */
export type RouteGroup = Record<`${Method} /${string}`, Route>;
