/** Parts for building workflows in tests. */
import { randomUUID } from 'node:crypto';
import type { Api } from '@intray/core/api/client';
import type { Input } from '@intray/core/api/routes';
import type { FormFile } from '@intray/core/forms/form-file';
import type { Action, ActionOf, Params, Trigger } from '@intray/core/workflow/schema';
import { claimForm } from './forms';

export function mail(
  to: string,
  subject = 'About {{ reference }}',
  body = 'Hello',
  more = {},
): Action {
  return { type: 'email', params: { to, subject: { en: subject }, body: { en: body }, ...more } };
}

export function setStatus(state: string): Action {
  return { type: 'setStatus', params: { state } };
}

export function onSubmit(...actions: Action[]): Trigger {
  return { id: randomUUID(), kind: 'submit', actions };
}

/** The claim form with further rules. */
export function claimWith(...triggers: Trigger[]): FormFile {
  const file = structuredClone(claimForm);
  file.workflow?.triggers.push(...triggers);
  return file;
}

/** Adds a web service, and gives a maker of actions that call it. */
export async function addWebService(
  api: Api,
  url: string,
  { config = {}, secrets = {} } = {},
): Promise<(params?: Partial<Params<'webService'>>) => ActionOf<'webService'>> {
  const { id } = await api('POST /integrations', {
    body: {
      name: randomUUID(),
      kind: 'webService',
      config: { url, auth: 'none', ...config },
      secrets,
    },
  });
  return (params) => ({
    type: 'webService',
    params: { integrationId: id, method: 'POST', path: '', format: 'json', ...params },
  });
}

export function databaseIntegration(
  url: string,
  engine = 'postgresql',
): Input<'POST /integrations'>['body'] {
  const { hostname: host, port, username, password, pathname } = new URL(url);
  const config = {
    engine,
    host,
    port: port || 5432,
    user: decodeURIComponent(username),
    database: pathname.slice(1),
    security: 'none',
  };
  return {
    name: 'Warehouse',
    kind: 'database',
    config,
    secrets: { password: decodeURIComponent(password) },
  };
}

/** An answer that would break out of any place that failed to escape it. */
export const AWKWARD = `O'Neil "<b>&</b>" \\ {{ reference }} ?a=1#/\nBcc: x@example.org'); drop table claims; -- 李`;
