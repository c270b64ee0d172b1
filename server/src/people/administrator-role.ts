import { sql } from 'kysely';

/** SQL predicate on a row of `roles`. */
export const IS_ADMINISTRATOR_ROLE = sql<boolean>`'manage_users' = any(permissions)`;
