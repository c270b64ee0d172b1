import type { Bytes } from '../outbox/entries';

const AGE_HEADER = 'age-encryption.org/v1\n';

export const RECIPIENT = /^age1[02-9ac-hj-np-z]{58}$/;

export function isSealed(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, AGE_HEADER.length)) === AGE_HEADER;
}

/** A device's own key. What it seals opens with that, and with the recipient's if one is given. */
export interface Cipher {
  seal(content: Bytes, recipient?: string): Promise<Bytes>;
  open(sealed: Bytes): Promise<Bytes>;
  /** Sealed text is Base64. */
  sealText(text: string, recipient?: string): Promise<string>;
  openText(sealed: string): Promise<string>;
}
