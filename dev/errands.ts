/** What people do through the API, for the demo, the tests and the benchmarks. */
import { createApi, type Api, type Transport } from '@intray/core/api/client';
import type { FormFile } from '@intray/core/forms/form-file';
import type { MailCatcher } from './mail-catcher';

/** A way to a running server, and to the mail that it sends. */
export interface Reachable {
  transport: Transport;
  mail: MailCatcher;
}

export interface Person {
  email: string;
  token: string;
  api: Api;
}

export function latestCode(mail: MailCatcher, email: string): string {
  const code = mail
    .to(email)
    .flatMap(({ subject }) => /^\d{8}/.exec(subject) ?? [])
    .at(-1);
  if (!code) throw new Error(`No code was sent to ${email}`);
  return code;
}

/** Signs in as a person would: asks for a code, and reads it from the mail. */
export async function signIn({ transport, mail }: Reachable, email: string): Promise<Person> {
  const signedOut = createApi(transport);
  await signedOut('POST /auth/code', { body: { email } });
  const { token } = await signedOut('POST /auth/verify', {
    body: { email, code: latestCode(mail, email) },
  });
  return { email, token, api: createApi(transport, token) };
}

export async function foundOrganisation(
  server: Reachable,
  email: string,
  name: string,
): Promise<Person & { orgId: string }> {
  const founder = await signIn(server, email);
  const body = { name, defaultLanguage: 'en', timeZone: 'Europe/Berlin' };
  const { id, token } = await founder.api('POST /organisations', { body });
  return { email, token, orgId: id, api: createApi(server.transport, token) };
}

export interface Colleague {
  email: string;
  name: string;
  /** By name. Without one, they can only fill in forms. */
  role?: string;
  groupIds?: string[];
}

export async function invite(
  admin: Api,
  { role, groupIds = [], ...person }: Colleague,
): Promise<string> {
  const roleIds = (await admin('GET /roles')).items
    .filter(({ name }) => name === role)
    .map(({ id }) => id);
  const { invited } = await admin('POST /users', { body: { people: [person], roleIds, groupIds } });
  return invited[0]?.id ?? '';
}

export type PublishedForm = { id: string; inboxId: string };

export async function publishForm(api: Api, file: FormFile): Promise<PublishedForm> {
  const { id, inboxId, revision } = await api('POST /forms', { body: file });
  await api('POST /forms/{id}/publish', { params: { id }, body: { revision } });
  return { id, inboxId };
}
