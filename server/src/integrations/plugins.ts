import { MessageChannel } from 'node:worker_threads';
import { cleanText } from '@intray/core/answers/clean-text';
import { pluginManifest, type PluginManifest } from '@intray/core/api/routes/integrations';
import type { CallResult } from '@intray/core/workflow/history';
import { z } from 'zod';
import type { OrganisationContext } from '../platform/http/context';
import { CallFailure, resultOfError } from '../platform/outbound/failure';
import { guardedRequest } from '../platform/outbound/http';
import type { Services } from '../services';
import { openIntegration } from './open';
import type { SandboxRequest } from './sandbox';

const fetchRequest = z.object({
  url: z.url({ protocol: /^https?$/ }),
  method: z.string(),
  headers: z.record(z.string(), z.string()),
  body: z.string().optional(),
});
const kept = z.coerce.string().max(1_000).transform(cleanText);
const actionReply = z.object({
  keep: z
    .record(kept, kept)
    .refine((all) => Object.keys(all).length <= 20)
    .optional(),
});

async function fetchFor(services: Services, request: string): Promise<object> {
  try {
    return await guardedRequest(services, fetchRequest.parse(JSON.parse(request)));
  } catch (error) {
    const { failure, detail } = resultOfError(error);
    return { error: `${failure}: ${detail}` };
  }
}

async function run<Value>(
  { services, orgId }: OrganisationContext,
  file: Buffer,
  call: SandboxRequest['call'],
  shape: z.ZodType<Value>,
): Promise<{ value: Value; log: string }> {
  const { port1, port2: port } = new MessageChannel();
  port1.on('message', ([index, request]: [number, string]) => {
    const reply =
      'action' in call
        ? fetchFor(services, request)
        : Promise.resolve({ error: 'Only an action can fetch' });
    void reply.then((content) => port1.postMessage([index, JSON.stringify(content)]));
  });
  try {
    const options = { orgId, seconds: services.settings.CALL_TIMEOUT_SECONDS, transfer: [port] };
    const { value, error, log } = await services.sandbox.run(
      'runPlugin',
      { source: file.toString(), call, port },
      options,
    );
    if (error) throw new Error(`${error}\n${log}`);
    return { value: shape.parse(value), log: cleanText(log) };
  } catch (error) {
    throw new CallFailure(
      'plugin',
      error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message,
    );
  } finally {
    port1.close();
  }
}

export async function describePlugin(
  context: OrganisationContext,
  file: Buffer,
): Promise<PluginManifest> {
  return (await run(context, file, { describe: true }, pluginManifest)).value;
}

export async function runPluginAction(
  context: OrganisationContext,
  file: Buffer,
  action: string,
  input: object,
): Promise<CallResult> {
  const { value, log } = await run(context, file, { action, input }, actionReply);
  return { detail: log, kept: value.keep };
}

/** The functions that the organisation's plug-ins offer to templates, by name. */
export async function pluginFunctions(
  context: OrganisationContext,
): Promise<Map<string, (given: unknown[]) => Promise<unknown>>> {
  const plugins = await context.db
    .selectFrom('integrations')
    .select(['id', 'plugin'])
    .where('kind', '=', 'plugin')
    .execute();
  const caller = (id: string, name: string) => async (given: unknown[]) =>
    (
      await run(
        context,
        (await openIntegration(context, 'plugin', id)).file,
        { function: name, given },
        z.unknown(),
      )
    ).value;
  return new Map(
    plugins.flatMap(
      ({ id, plugin }) => plugin?.functions.map((name) => [name, caller(id, name)] as const) ?? [],
    ),
  );
}
