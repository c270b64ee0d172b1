import { matchesPattern } from '@intray/core/answers/patterns';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import type { Cipher } from '@intray/core/encryption/cipher';
import { checkDecrypted, type Unsealed } from '@intray/core/encryption/unseal';
import type { Definition } from '@intray/core/forms/schema';
import { openerWith } from '@intray/device/age';

type SealedItem = Pick<
  SubmissionSummary,
  'id' | 'values' | 'submittedAt' | 'ciphertext' | 'amendment'
>;

export interface Decrypting extends Pick<Cipher, 'open' | 'openText'> {
  /** Never rejects. */
  unseal: (item: SealedItem, definition: Definition) => Promise<Unsealed>;
}

export function decrypting(identities: string[]): Decrypting {
  const opener = openerWith(identities);
  const known = new Map<string, Promise<Unsealed>>();

  async function unseal(item: SealedItem, definition: Definition): Promise<Unsealed> {
    if (!item.ciphertext) return { values: item.values, seal: 'open' };
    if (identities.length === 0) return { values: item.values, seal: 'locked' };
    try {
      return checkDecrypted(
        definition,
        await opener.openText(item.ciphertext),
        item,
        matchesPattern,
        item.amendment ? await opener.openText(item.amendment) : undefined,
      );
    } catch {
      return { values: item.values, seal: 'broken' };
    }
  }

  return {
    ...opener,
    unseal(item, definition) {
      const key = JSON.stringify([item.id, item.values, item.amendment?.slice(-40)]);
      const result = known.get(key) ?? unseal(item, definition);
      known.set(key, result);
      return result;
    },
  };
}
