/** The respondent's page at /f/{formId}, with its scripts and logos. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import accepts from '@fastify/accepts';
import fastifyStatic from '@fastify/static';
import { id } from '@intray/core/api/shapes';
import { formLanguage } from '@intray/core/forms/form-language';
import {
  pageDataFor,
  renderFormPage,
  renderMissingPage,
  type PageAssets,
} from '@intray/form-page/render';
import type { FastifyInstance } from 'fastify';
import { addCasePage } from '../cases/page';
import { allowFraming } from '../embedding/framing';
import { bundleIn } from '../platform/http/built-site';
import type { Services } from '../services';
import { findLiveForm } from './live-form';
import { publicFormOf } from './public-form';

interface PageRequest {
  Params: { id: string };
  Querystring: { lang?: string | string[] };
}

export async function formPages(
  server: FastifyInstance,
  { services }: { services: Services },
): Promise<void> {
  const folder = join(services.bundles, 'form-page');
  const assets = JSON.parse(await readFile(join(folder, 'assets.json'), 'utf8')) as PageAssets;

  await server.register(accepts);
  await server.register(fastifyStatic, { ...bundleIn(folder), prefix: '/assets/' });

  addCasePage(server, services, assets);

  // Once a respondent has signed in, the page asks for itself again with the token, as data.
  server.get<PageRequest>('/:id', async (request, reply) => {
    const { authorization } = request.headers;
    const context = { services, now: services.clock.now() };
    const formId = id.safeParse(request.params.id).data;
    const live = formId && (await findLiveForm(context, formId));
    const wishes = [request.query.lang ?? [], request.languages()].flat();

    reply.headers({
      'cache-control': authorization ? 'no-store' : 'no-cache',
      vary: 'accept-language, authorization',
    });
    allowFraming(reply, live ? live.settings.embedOrigins : []);
    if (!live)
      return reply
        .code(404)
        .type('text/html; charset=utf-8')
        .send(renderMissingPage(wishes, assets));
    const form = await publicFormOf(context, live, authorization);
    const data = pageDataFor(
      form,
      formLanguage(form.definition, [...wishes, form.organisation.defaultLanguage]),
    );
    return authorization
      ? data
      : reply.type('text/html; charset=utf-8').send(renderFormPage(data, assets));
  });

  server.get<PageRequest>('/logos/:id', async ({ params }, reply) => {
    const { logo, logoType } = await services.database.acrossOrganisations
      .selectFrom('organisations')
      .select(['logo', 'logoType'])
      .where('logoId', '=', id.safeParse(params.id).data ?? null)
      .executeTakeFirstOrThrow();
    return reply
      .type(logoType ?? '')
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(logo);
  });
}
