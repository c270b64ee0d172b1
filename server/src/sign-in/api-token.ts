import { createHash, randomBytes } from 'node:crypto';

/** Tells an API token from a session's, and lets secret scanners find one that has leaked. */
const PREFIX = 'intray_';

export function newApiToken(): string {
  return PREFIX + randomBytes(32).toString('base64url');
}

export function isApiToken(token: string): boolean {
  return token.startsWith(PREFIX);
}

export function hashOfApiToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
