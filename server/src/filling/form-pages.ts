/** The respondent's page at /f/{formId}, and its scripts. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import accepts from '@fastify/accepts';
import fastifyStatic from '@fastify/static';
import { id } from '@intray/core/api/shapes';
import { formLanguage } from '@intray/core/forms/form-language';
import { renderFormPage, renderMissingPage, type PageAssets } from '@intray/form-page/render';
import type { FastifyInstance } from 'fastify';
import { bundleIn } from '../platform/http/built-site';
import type { Services } from '../services';
import { findPublicForm } from './public-form';

interface PageRequest {
  Params: { formId: string };
  Querystring: { lang?: string | string[] };
}

export async function formPages(
  server: FastifyInstance,
  { services }: { services: Services },
): Promise<void> {
  const manifest = await readFile(join(services.formPageFolder, 'assets.json'), 'utf8');
  const assets = JSON.parse(manifest) as PageAssets;

  await server.register(accepts);
  await server.register(fastifyStatic, {
    ...bundleIn(services.formPageFolder),
    prefix: '/assets/',
  });

  server.get<PageRequest>('/:formId', async (request, reply) => {
    const formId = id.safeParse(request.params.formId).data;
    const form = formId && (await findPublicForm({ services, now: services.clock.now() }, formId));
    const wishes = [request.query.lang ?? [], request.languages()].flat();

    reply
      .type('text/html; charset=utf-8')
      .headers({ 'cache-control': 'no-cache', vary: 'accept-language' });
    if (!form) return reply.code(404).send(renderMissingPage(wishes, assets));
    const language = formLanguage(form.definition, [...wishes, form.organisation.defaultLanguage]);
    return reply.send(renderFormPage(form, language, assets));
  });
}
