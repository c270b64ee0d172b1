import { ApiError } from '@intray/core/api/problems';
import type { Parsed } from '@intray/core/api/routes';
import {
  integrationConfigs,
  type Integration,
  type IntegrationKind,
} from '@intray/core/api/routes/integrations';
import { localDay } from '@intray/core/calendar/days';
import { sampleAnswers } from '@intray/core/documents/sample';
import { unknownInWord } from '@intray/core/documents/word-template';
import type { CallResult } from '@intray/core/workflow/history';
import { audit } from '../audit/log';
import { makeDocument } from '../documents/make';
import { readForm } from '../forms/read';
import { formsReferringTo, refuseIfUsed } from '../organisations/in-use';
import { BY_NAME } from '../platform/database/expressions';
import type { MemberContext } from '../platform/http/context';
import type { Download } from '../platform/http/downloads';
import { resultOfError } from '../platform/outbound/failure';
import { seal } from '../platform/secret';
import { sampleCall } from '../workflow/test-run';
import { withDatabase } from './databases';
import { mailerFor } from './mail-server';
import { openIntegration, type Opened } from './open';
import { describePlugin } from './plugins';
import { testEndpoint } from './web-endpoint';

type Input = Parsed<'POST /integrations'>['body'];

export function listIntegrations({ db }: MemberContext): Promise<Integration[]> {
  return db
    .selectFrom('integrations')
    .select(['id', 'name', 'kind', 'config', 'secretNames', 'plugin'])
    .orderBy(BY_NAME)
    .execute();
}

/** Stored secrets fill in only while they would go where they went before. */
async function completed(
  context: MemberContext,
  { kind, config, secrets, file }: Input,
  id?: string,
): Promise<Opened<IntegrationKind>> {
  const { data, error } = integrationConfigs[kind].safeParse(config);
  if (error)
    throw new ApiError('invalid_request', {
      problems: error.issues.map(({ code, path, message }) => ({
        code,
        key: ['config', ...path].join('.'),
        message,
      })),
    });
  if (id)
    await context.db
      .selectFrom('integrations')
      .select('id')
      .where((eb) => eb.and({ id, kind }))
      .executeTakeFirstOrThrow();

  const stored = id
    ? await openIntegration(context, kind, id, { mayLackSecrets: true })
    : undefined;
  const targetOf = ({ host, port, security, url, tokenUrl }: Record<string, unknown>): string =>
    [
      host,
      port,
      security,
      ...[url, tokenUrl].map((one) => one && new URL(one as string).origin),
    ].join();
  if (
    stored?.secrets.password &&
    secrets?.password === undefined &&
    targetOf(stored.config) !== targetOf(data)
  ) {
    const message = 'Give the password again, since it would go somewhere else.';
    throw new ApiError('invalid_request', {
      problems: [{ code: 'required', key: 'secrets.password', message }],
    });
  }
  const all = { ...stored?.secrets, ...secrets };
  return {
    config: data,
    secrets: Object.fromEntries(Object.entries(all).filter(([, secret]) => secret)),
    file: file === undefined && stored ? stored.file : Buffer.from(file ?? '', 'base64'),
  };
}

export function refuseFile(error: unknown): never {
  throw new ApiError('faulty_file', { detail: resultOfError(error).detail });
}

/** A template serves any form, so a placeholder is refused only if none of them has it. */
async function placeholdersOf(context: MemberContext, template: Buffer): Promise<string[]> {
  const names = await context.services.threads
    .run('readWordTemplate', template, context)
    .catch(refuseFile);
  const detail = unknownInWord(
    names,
    await context.db.selectFrom('forms').select(['definition', 'workflow']).execute(),
  );
  if (detail) throw new ApiError('unknown_placeholders', { detail });
  return names;
}

export async function sampleDocument(
  context: MemberContext,
  { id, formId, ...input }: Parsed<'POST /integrations/sample'>['body'],
): Promise<Download> {
  const { file } = await completed(context, input, id);
  const { definition } = await readForm(context, formId);
  const sample = await sampleCall(context, formId, {
    language: definition.defaultLanguage,
    values: sampleAnswers(definition, localDay(context.now)),
  });
  return makeDocument(sample, { format: input.kind === 'xsl' ? 'xslOutput' : 'docx' }, file).catch(
    refuseFile,
  );
}

export async function saveIntegration(
  context: MemberContext,
  input: Input,
  id?: string,
): Promise<{ id: string }> {
  const { db, orgId, services } = context;
  const { name, kind } = input;
  const { config, secrets, file } = await completed(context, input, id);
  if (kind === 'xsl')
    await services.threads.run('checkStylesheet', file, context).catch(refuseFile);
  const row = {
    placeholders: kind === 'wordTemplate' ? await placeholdersOf(context, file) : [],
    ...{ name, kind, file },
    config: JSON.stringify(config),
    sealedSecrets: seal(services.settings, orgId, secrets),
    secretNames: Object.keys(secrets),
    plugin: JSON.stringify(
      kind === 'plugin' ? await describePlugin(context, file).catch(refuseFile) : null,
    ),
  };
  const saving = id
    ? db.updateTable('integrations').set(row).where('id', '=', id).returning('id')
    : db
        .insertInto('integrations')
        .values({ ...row, orgId })
        .returning('id');
  const saved = await saving.executeTakeFirstOrThrow();
  await audit(context, 'integrationSaved', name);
  return saved;
}

export async function deleteIntegration(context: MemberContext, id: string): Promise<void> {
  await refuseIfUsed({ workflow: formsReferringTo(context, id) });
  const { name } = await context.db
    .deleteFrom('integrations')
    .where('id', '=', id)
    .returning('name')
    .executeTakeFirstOrThrow();
  await audit(context, 'integrationDeleted', name);
}

const TESTS: {
  [Kind in IntegrationKind]?: (context: MemberContext, opened: Opened<Kind>) => Promise<unknown>;
} = {
  smtp: async ({ services }, opened) => (await mailerFor(services, opened)).verify(),
  webService: testEndpoint,
  database: ({ services }, opened) =>
    withDatabase(services, opened, (database) => database.tables()),
};

export async function testIntegration(
  context: MemberContext,
  input: Input & { id?: string },
): Promise<CallResult> {
  const opened = await completed(context, input, input.id);
  return Promise.resolve(TESTS[input.kind]?.(context, opened as never)).then(
    (detail) => (typeof detail === 'string' ? { detail } : {}),
    resultOfError,
  );
}
