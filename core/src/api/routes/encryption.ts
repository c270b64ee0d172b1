import { z } from 'zod';
import { RECIPIENT } from '../../encryption/cipher';
import { limits } from '../../limits';
import type { RouteGroup } from '../route';
import { byId, id } from '../shapes';

const recipient = z.string().regex(RECIPIENT).describe('An age public key');
const wrapped = z
  .base64()
  .max(100_000)
  .describe(
    "The organisation's private keys, a line each, encrypted to a device or to the next key",
  );

const holder = z.object({
  id,
  recipient,
  user: z.string(),
  device: z.string(),
  isGranted: z.boolean(),
});

const encryption = z.object({
  key: z
    .object({
      recipient,
      challenge: z.string().describe('Decrypted, it is the proof of holding the key'),
      isExposed: z.boolean().describe('A device that had it was removed'),
    })
    .nullable(),
  earlier: z.array(z.string()),
  holders: z.array(holder),
  wrapped: z.string().nullable().describe('For the device that was named'),
});

export type Holder = z.infer<typeof holder>;
export type Encryption = z.infer<typeof encryption>;

export const encryptionRoutes = {
  'GET /encryption': {
    summary: "Read the organisation's public key, and the devices that hold the private one",
    access: 'processItems',
    query: z.object({ device: recipient.optional() }),
    reply: encryption,
  },
  'POST /encryption/keys': {
    summary: 'Register the key for new submissions. A holder without a new grant must ask again.',
    access: 'administer',
    body: z.object({
      recipient,
      replaces: recipient.nullish().describe('Refuses unless this is the present key'),
      earlier: wrapped.optional(),
      grants: z.array(z.object({ id, wrapped })).max(500).default([]),
    }),
    bodyLimit: limits.answersBytes,
  },
  'POST /encryption/holders': {
    summary: 'Ask for the key, for a device',
    access: 'processItems',
    body: z.object({ recipient }),
    reply: byId,
  },
  'PUT /encryption/holders/{id}': {
    summary: 'Grant a device the key',
    access: 'processItems',
    params: byId,
    body: z.object({ wrapped, proof: z.string().max(100) }),
  },
  'DELETE /encryption/holders/{id}': {
    summary: 'Remove a device, or turn its request down',
    access: 'administer',
    params: byId,
  },
} as const satisfies RouteGroup;
