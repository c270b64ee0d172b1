import { getRandomValues } from 'expo-crypto';
import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

/** Hermes has no `crypto`. Told that there is no WebCrypto, age does its own arithmetic. */
export function lendRandomness(): void {
  const importKey = (): Promise<never> =>
    Promise.reject(new ReferenceError('There is no WebCrypto here'));
  Object.assign(globalThis, { crypto: { getRandomValues, subtle: { importKey } } });
}

const keys = new Map<string, Promise<string>>();

async function loadOrMake(name: string): Promise<string> {
  const known = await getItemAsync(name);
  if (known) return known;
  const made = await (await import('age-encryption')).generateX25519Identity();
  await setItemAsync(name, made, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
  return made;
}

export function phoneKeyOf(owner: string): Promise<string> {
  const key =
    keys.get(owner)?.catch(() => loadOrMake(`key-${owner}`)) ?? loadOrMake(`key-${owner}`);
  keys.set(owner, key);
  return key;
}
