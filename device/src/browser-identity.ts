import { createStore, get, update } from 'idb-keyval';

/** This browser's key for one owner. Scripts can use it, but not read it. Nothing, where it cannot be made or kept. */
export async function browserIdentity(owner: string): Promise<CryptoKey | undefined> {
  try {
    const keys = createStore('intray keys', 'keys');
    const { privateKey } = await crypto.subtle.generateKey({ name: 'X25519' }, false, [
      'deriveBits',
    ]);
    await update<CryptoKey>(owner, (known) => known ?? privateKey, keys);
    return await get(owner, keys);
  } catch {
    return undefined;
  }
}
