/** Runs on Hermes, and prints a round trip. */
import './hermes-globals';
import { cipherOf } from '@intray/device/age';
import { generateX25519Identity } from 'age-encryption';

declare function print(line: string): void;

generateX25519Identity()
  .then(cipherOf)
  .then(async (cipher) => cipher.openText(await cipher.sealText('Grüße 李')))
  .catch((error) => `${error} ${error.stack}`)
  .then((result) => print(JSON.stringify(result)));
