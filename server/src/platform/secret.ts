import { createHmac, timingSafeEqual } from 'node:crypto';

/** A keyed hash under the operator's secret. `purpose` keeps one use from standing in for another. */
export function keyedHash(secret: string, purpose: string, ...parts: (string | number)[]): Buffer {
  return createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...parts]))
    .digest();
}

export function isSameSecret(given: Buffer, expected: Buffer): boolean {
  return given.length === expected.length && timingSafeEqual(given, expected);
}
