import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Settings } from './settings';

type Secrets = Pick<Settings, 'SECRET' | 'FORMER_SECRETS'>;

/** A keyed hash under the operator's secret. `purpose` keeps one use from standing in for another. */
export function keyedHash(secret: string, purpose: string, ...parts: (string | number)[]): Buffer {
  return createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...parts]))
    .digest();
}

export function isSameSecret(given: Buffer, expected: Buffer): boolean {
  return given.length === expected.length && timingSafeEqual(given, expected);
}

/** A JWT that is good for one purpose, for a time such as "1h". */
export function sign(
  secret: string,
  purpose: string,
  claims: object,
  lifetime: string,
): Promise<string> {
  return new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt()
    .setExpirationTime(lifetime)
    .sign(keyedHash(secret, purpose));
}

export async function readSigned<Claims>(
  secret: string,
  purpose: string,
  token: string,
): Promise<Claims | undefined> {
  try {
    return (await jwtVerify<Claims>(token, keyedHash(secret, purpose), { algorithms: ['HS256'] }))
      .payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

/** Encrypts what an organisation entrusts to us, so that a copy of the database does not give it away. */
export function seal({ SECRET }: Secrets, orgId: string, content: object): Buffer {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', keyedHash(SECRET, 'sealing', orgId), nonce);
  const sealed = Buffer.concat([cipher.update(JSON.stringify(content)), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), sealed]);
}

/** Returns undefined if neither `SECRET` nor any of `FORMER_SECRETS` decrypts `sealed`. */
export function unseal<Content>(
  { SECRET, FORMER_SECRETS }: Secrets,
  orgId: string,
  sealed: Buffer,
): Content | undefined {
  for (const secret of [SECRET, ...FORMER_SECRETS]) {
    const decipher = createDecipheriv(
      'aes-256-gcm',
      keyedHash(secret, 'sealing', orgId),
      sealed.subarray(0, 12),
    );
    const content = decipher.setAuthTag(sealed.subarray(12, 28)).update(sealed.subarray(28));
    try {
      decipher.final();
    } catch {
      continue;
    }
    return JSON.parse(content.toString()) as Content;
  }
  return undefined;
}

/** For hashes that are stored for good, and so must not change with the secret. */
export function firstSecret({ SECRET, FORMER_SECRETS }: Secrets): string {
  return FORMER_SECRETS[0] ?? SECRET;
}
