/** Runs on Hermes, with the streams and the decoder that Expo adds there, and prints a round trip. */

import 'web-streams-polyfill/polyfill/es5';
import '@bacons/text-decoder/install';
import { cipherOf } from '@intray/device/age';
import { generateX25519Identity } from 'age-encryption';

declare function print(line: string): void;

const getRandomValues = (bytes: Uint8Array) =>
  Object.assign(
    bytes,
    bytes.map(() => Math.random() * 256),
  );
Object.assign(globalThis, {
  crypto: { getRandomValues, subtle: { importKey: () => Promise.reject(new ReferenceError()) } },
});

generateX25519Identity()
  .then(cipherOf)
  .then(async (cipher) => cipher.openText(await cipher.sealText('Grüße 李')))
  .catch((error) => `${error} ${error.stack}`)
  .then((result) => print(JSON.stringify(result)));
