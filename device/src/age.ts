/** All encryption is the age format's. It goes through streams, since a phone's `Response` cannot read one. */

import type { Cipher } from '@intray/core/encryption/cipher';
import type { Bytes } from '@intray/core/outbox/entries';
import { Decrypter, Encrypter, generateX25519Identity, identityToRecipient } from 'age-encryption';
import { fromUint8Array, toUint8Array } from 'js-base64';

export type Identity = string | CryptoKey;

function streamOf(content: Uint8Array): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start(controller) {
      controller.enqueue(content);
      controller.close();
    },
  });
}

async function contentOf(stream: ReadableStream<Uint8Array>): Promise<Bytes> {
  const [reader, chunks] = [stream.getReader(), [] as Uint8Array[]];
  for (let next = await reader.read(); !next.done; next = await reader.read())
    chunks.push(next.value);
  const content = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) content.set(chunk, (offset += chunk.length) - chunk.length);
  return content;
}

export async function encrypt(
  content: Uint8Array,
  recipients: (string | undefined)[],
): Promise<Bytes> {
  const encrypter = new Encrypter();
  for (const recipient of recipients) if (recipient) encrypter.addRecipient(recipient);
  return contentOf(await encrypter.encrypt(streamOf(content)));
}

export async function encryptText(
  text: string,
  ...recipients: (string | undefined)[]
): Promise<string> {
  return fromUint8Array(await encrypt(new TextEncoder().encode(text), recipients));
}

export function openerWith(identities: Identity[]): Pick<Cipher, 'open' | 'openText'> {
  const decrypter = new Decrypter();
  for (const identity of identities) decrypter.addIdentity(identity);
  const open = async (sealed: Uint8Array): Promise<Bytes> =>
    contentOf(await decrypter.decrypt(streamOf(sealed)));
  return {
    open,
    openText: async (sealed) => new TextDecoder().decode(await open(toUint8Array(sealed))),
  };
}

/** Without a key that lasts, what is sealed can still be sent, but not opened after a reload. */
export async function cipherOf(
  kept: Identity | undefined,
): Promise<Cipher & { recipient: string }> {
  const identity = kept ?? (await generateX25519Identity());
  const own = await identityToRecipient(identity);
  return {
    ...openerWith([identity]),
    recipient: own,
    seal: (content, recipient) => encrypt(content, [recipient, own]),
    sealText: (text, recipient) => encryptText(text, recipient, own),
  };
}
