import { hash, randomBytes } from 'node:crypto';
import { ApiError } from '@intray/core/api/problems';
import type { Encryption, encryptionRoutes } from '@intray/core/api/routes/encryption';
import { audit } from '../audit/log';
import { loadNames } from '../audit/names';
import { takeTurns } from '../platform/database/expressions';
import {
  inTransaction,
  type Handlers,
  type MemberContext,
  type OrganisationContext,
} from '../platform/http/context';
import { deviceName } from '../sign-in/devices';

function presentKey({
  db,
}: OrganisationContext): Promise<
  (NonNullable<Encryption['key']> & { proofHash: string }) | undefined
> {
  return db
    .selectFrom('encryptionKeys')
    .select(['recipient', 'challenge', 'proofHash', 'isExposed'])
    .orderBy('serial', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Only someone who can decrypt this may name holders, since holders are handed each next key. */
async function challengeFor(recipient: string): Promise<{ challenge: string; proofHash: string }> {
  const proof = randomBytes(32).toString('hex');
  const encrypter = new (await import('age-encryption')).Encrypter();
  try {
    encrypter.addRecipient(recipient);
    return {
      challenge: Buffer.from(await encrypter.encrypt(proof)).toString('base64'),
      proofHash: hash('sha256', proof),
    };
  } catch {
    throw new ApiError('invalid_request', {
      problems: [{ code: 'invalid_format', key: 'recipient' }],
    });
  }
}

function changeKeys(
  outer: MemberContext,
  change: (context: MemberContext) => Promise<void>,
): Promise<void> {
  return inTransaction(outer, (context) =>
    takeTurns(`keys ${context.orgId}`)
      .execute(context.db)
      .then(() => change(context)),
  );
}

export const encryptionHandlers: Handlers<typeof encryptionRoutes> = {
  async 'GET /encryption'({ query }, context) {
    const { db, member } = context;
    const [key, keys, holders] = await Promise.all([
      presentKey(context),
      db.selectFrom('encryptionKeys').select('earlier').orderBy('serial', 'desc').execute(),
      db
        .selectFrom('keyHolders')
        .innerJoin('users', 'users.id', 'userId')
        .select([
          'keyHolders.id',
          'userId',
          'recipient',
          'device',
          'wrapped',
          'name as user',
          'active',
        ])
        .orderBy('sortName')
        .execute(),
    ]);
    return {
      key: key
        ? {
            ...key,
            isExposed: key.isExposed || holders.some(({ active, wrapped }) => !active && wrapped),
          }
        : null,
      earlier: keys.flatMap(({ earlier }) => earlier ?? []),
      holders: holders
        .filter(({ active }) => active)
        .map((holder) => ({ ...holder, isGranted: holder.wrapped !== null })),
      wrapped:
        holders.find(({ userId, recipient }) => userId === member.id && recipient === query.device)
          ?.wrapped ?? null,
    };
  },

  'POST /encryption/keys': ({ body: { recipient, replaces, earlier, grants } }, outer) =>
    changeKeys(outer, async (context) => {
      const { db, orgId } = context;
      if (replaces !== undefined && replaces !== ((await presentKey(context))?.recipient ?? null))
        throw new ApiError('stale_revision');
      await db
        .insertInto('encryptionKeys')
        .values({ orgId, recipient, earlier, ...(await challengeFor(recipient)) })
        .execute();
      await db.updateTable('keyHolders').set({ wrapped: null }).execute();
      for (const { id, wrapped } of grants)
        await db.updateTable('keyHolders').set({ wrapped }).where('id', '=', id).execute();
      await audit(context, 'keyMade', recipient);
    }),

  'POST /encryption/holders': ({ body: { recipient } }, { db, orgId, member }, { request }) =>
    db
      .insertInto('keyHolders')
      .values({
        orgId,
        userId: member.id,
        recipient,
        device: deviceName(request.headers['user-agent']),
      })
      .onConflict((conflict) =>
        conflict.columns(['orgId', 'userId', 'recipient']).doUpdateSet({ recipient }),
      )
      .returning('id')
      .executeTakeFirstOrThrow(),

  'PUT /encryption/holders/{id}': ({ params, body: { wrapped, proof } }, outer) =>
    changeKeys(outer, async (context) => {
      const { userId, device } = await context.db
        .updateTable('keyHolders')
        .set({ wrapped })
        .where('id', '=', params.id)
        .returning(['userId', 'device'])
        .executeTakeFirstOrThrow();
      if (hash('sha256', proof) !== (await presentKey(context))?.proofHash)
        throw new ApiError('wrong_key');
      await audit(context, 'keyGranted', device, await loadNames(context, { users: [userId] }));
    }),

  'DELETE /encryption/holders/{id}': ({ params }, outer) =>
    changeKeys(outer, async (context) => {
      const { userId, device, wrapped } = await context.db
        .deleteFrom('keyHolders')
        .where('id', '=', params.id)
        .returning(['userId', 'device', 'wrapped'])
        .executeTakeFirstOrThrow();
      if (wrapped)
        await context.db.updateTable('encryptionKeys').set({ isExposed: true }).execute();
      await audit(context, 'keyWithdrawn', device, await loadNames(context, { users: [userId] }));
    }),
};
