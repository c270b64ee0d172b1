/** What this device can do with the organisation's keys. They are only ever in memory here. */

import type { Api } from '@intray/core/api/client';
import { ApiError } from '@intray/core/api/problems';
import type { Encryption, Holder } from '@intray/core/api/routes/encryption';
import type { Bytes } from '@intray/core/outbox/entries';
import { cipherOf, encrypt, encryptText, openerWith, type Identity } from '@intray/device/age';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { decrypting, type Decrypting } from './decrypting';
import { keysOnSheet } from './sheet';

export interface NewKey {
  identity: string;
  /** The recovery sheet, which the age command takes as it is. */
  sheet: (explanation: string) => string;
  register: () => Promise<void>;
}

export interface Keyring extends Encryption, Decrypting {
  isHolder: boolean;
  device: string;
  fingerprintOf: (recipient: string) => string;
  sealText: (text: string) => Promise<string>;
  sealFile: (content: Bytes) => Promise<Bytes>;
  ask: () => Promise<{ id: string }>;
  grant: (holder: Holder) => Promise<unknown>;
  recover: (sheet: string) => Promise<unknown>;
  newKey: () => Promise<NewKey>;
}

function fingerprintOf(recipient: string): string {
  return bytesToHex(sha256(utf8ToBytes(recipient)))
    .slice(0, 20)
    .toUpperCase()
    .replace(/.{4}(?!$)/g, '$& ');
}

export async function openKeyring(api: Api, own: Identity | undefined): Promise<Keyring> {
  const cipher = await cipherOf(own);
  const state = await api('GET /encryption', { query: { device: cipher.recipient } });
  const held = state.wrapped
    ? keysOnSheet(await cipher.openText(state.wrapped).catch(() => ''))
    : [];
  const wrap = (identities: string[], { recipient }: { recipient: string }): Promise<string> =>
    encryptText(identities.join('\n'), recipient);
  const ask: Keyring['ask'] = () =>
    own
      ? api('POST /encryption/holders', { body: { recipient: cipher.recipient } })
      : Promise.reject(new ApiError('no_device_key'));

  async function proofBy(identities: string[]): Promise<string> {
    const { key } = await api('GET /encryption', { query: {} });
    return Promise.resolve()
      .then(() => openerWith(identities).openText(key?.challenge ?? ''))
      .catch(() => Promise.reject(new ApiError('wrong_key')));
  }

  /** Without a holder, to this device. */
  async function grant(identities: string[], holder?: Holder): Promise<unknown> {
    const body = {
      proof: await proofBy(identities),
      wrapped: await wrap(identities, holder ?? cipher),
    };
    return api('PUT /encryption/holders/{id}', { params: holder ?? (await ask()), body });
  }

  return {
    ...state,
    ...decrypting(held),
    isHolder: held.length > 0,
    device: cipher.recipient,
    fingerprintOf,
    sealFile: (content) => encrypt(content, [state.key?.recipient]),
    sealText: (text) => encryptText(text, state.key?.recipient),
    ask,
    grant: (holder) => grant(held, holder),
    async recover(sheet) {
      if (keysOnSheet(sheet).length === 0) throw new ApiError('wrong_key');
      // A holder may add a sheet that was once thought lost.
      const identities = [...held, ...keysOnSheet(sheet)];
      await proofBy(identities);
      for (const earlier of state.earlier)
        identities.push(
          ...keysOnSheet(
            await openerWith(identities)
              .openText(earlier)
              .catch(() => ''),
          ),
        );
      return grant([...new Set(identities)]);
    },
    async newKey() {
      const identity = await generateX25519Identity();
      const [recipient, all] = [await identityToRecipient(identity), [identity, ...held]];
      return {
        identity,
        sheet: (explanation) => `${explanation.replace(/^/gm, '# ')}\n${all.join('\n')}\n`,
        async register() {
          const grants = state.holders
            .filter(({ isGranted }) => isGranted)
            .map(async (holder) => ({ id: holder.id, wrapped: await wrap(all, holder) }));
          await api('POST /encryption/keys', {
            body: {
              recipient,
              replaces: state.key?.recipient ?? null,
              earlier: await wrap(held, { recipient }),
              grants: await Promise.all(grants),
            },
          });
          await grant(all);
        },
      };
    },
  };
}
