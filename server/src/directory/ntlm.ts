/**
 * Windows sign-in for forms. The challenge is kept in the database under an id in the address, so each
 * step may reach another instance, and no identity is ever tied to a connection.
 */

import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { ApiError } from '@intray/core/api/problems';
import { id } from '@intray/core/api/shapes';
import type { FastifyInstance } from 'fastify';
import { liveForm } from '../filling/live-form';
import { directoryPass, windowsDomainOf } from '../filling/respondents';
import { minutesAfter } from '../platform/clock';
import { within, type OrganisationContext } from '../platform/http/context';
import type { Settings } from '../platform/settings';
import type { Services } from '../services';
import type { DirectoryPerson } from './directory';
import { challengeMessage, ntlmTypeOf, readAnswer, type NtlmAnswer } from './ntlm-messages';
import { throttled } from './password';
import { asOutage, directoryOf } from './stored';

interface Step {
  Params: { id: string; attempt?: string };
}

/** Samba's helper passes the answer to the domain controller. */
async function isVerified(
  { NTLM_AUTH }: Settings,
  challenge: Buffer,
  { user, domain, proof }: NtlmAnswer,
): Promise<boolean> {
  const base64 = (text: string): string => Buffer.from(text).toString('base64');
  const running = promisify(execFile)(NTLM_AUTH, ['--helper-protocol=ntlm-server-1'], {
    timeout: 8_000,
  });
  running.child.stdin
    ?.on('error', () => undefined)
    .end(
      `Username:: ${base64(user)}\nNT-Domain:: ${base64(domain)}\nLANMAN-Challenge: ${challenge.toString('hex')}\nNT-Response: ${proof.toString('hex')}\n.\n`,
    );
  return /^Authenticated: Yes$/m.test((await running).stdout);
}

async function newChallenge(
  { db, orgId, now }: OrganisationContext,
  attempt: string,
): Promise<Buffer> {
  const row = { challenge: randomBytes(8), expiresAt: minutesAfter(now, 1) };
  await db.deleteFrom('ntlmChallenges').where('expiresAt', '<', now).execute();
  await db
    .insertInto('ntlmChallenges')
    .values({ orgId, id: attempt, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return row.challenge;
}

async function personAnswering(
  context: OrganisationContext,
  domain: string,
  attempt: string,
  answer: NtlmAnswer | undefined,
): Promise<DirectoryPerson | undefined> {
  const { db, now, services } = context;
  const asked = await db
    .deleteFrom('ntlmChallenges')
    .where('id', '=', attempt)
    .where('expiresAt', '>', now)
    .returning('challenge')
    .executeTakeFirst();
  const settings = await directoryOf(context, 'forms');
  // A name with a domain of its own could be verified by a trusted domain in place of this one.
  if (
    !asked ||
    settings?.type !== 'ldap' ||
    answer?.domain.toUpperCase() !== domain ||
    /[@\\]/.test(answer.user)
  )
    return undefined;

  return services.withDirectory({ ...settings, userAttribute: 'sAMAccountName' }, (directory) =>
    throttled(context, directory, answer.user, () =>
      isVerified(services.settings, asked.challenge, answer),
    ),
  );
}

export function addWindowsSignIn(server: FastifyInstance, services: Services): void {
  server.get<Step>('/f/:id/windows/:attempt?', async ({ params, headers }, reply) => {
    const outer = { services, now: services.clock.now() };
    const form = await liveForm(outer, id.safeParse(params.id).data ?? randomUUID());
    const context = within(outer, form.orgId);
    const domain = windowsDomainOf(context, form);
    const attempt = id.safeParse(params.attempt).data;
    reply.header('cache-control', 'no-store');
    if (!domain) throw new ApiError('not_found');
    if (!attempt) return reply.redirect(`/f/${form.id}/windows/${randomUUID()}`);

    const message = Buffer.from(
      /^NTLM (.*)/.exec(headers.authorization ?? '')?.[1] ?? '',
      'base64',
    );
    if (ntlmTypeOf(message) === 3) {
      const person = await personAnswering(context, domain, attempt, readAnswer(message)).catch(
        asOutage(context),
      );
      if (!person) throw new ApiError('forbidden');
      return directoryPass(context, form, person);
    }
    const challenge =
      ntlmTypeOf(message) === 1 &&
      challengeMessage(
        await newChallenge(context, attempt),
        domain,
        services.settings.NTLM_MACHINE,
      );
    return reply
      .code(401)
      .header('www-authenticate', challenge ? `NTLM ${challenge.toString('base64')}` : 'NTLM')
      .send();
  });
}
