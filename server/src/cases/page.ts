import { createHash } from 'node:crypto';
import { id } from '@intray/core/api/shapes';
import {
  CASE_LOADER_SCRIPT,
  renderCase,
  renderCaseShell,
  renderMissingCase,
  type PageAssets,
} from '@intray/form-page/render';
import type { FastifyInstance } from 'fastify';
import { findLiveForm } from '../filling/live-form';
import { toPublicOrganisation } from '../filling/public-form';
import type { Services } from '../services';
import { findCase } from './authorise';
import { describeCase } from './describe';

const LOADER_HASH = createHash('sha256').update(CASE_LOADER_SCRIPT).digest('base64');

/**
 * Without an Authorization header the route returns the HTML shell, whose script requests it again
 * with the token.
 */
export function addCasePage(server: FastifyInstance, services: Services, assets: PageAssets): void {
  server.get<{ Params: { id: string } }>('/:id/case', async (request, reply) => {
    const { authorization } = request.headers;
    const context = { services, now: services.clock.now() };
    const formId = id.safeParse(request.params.id).data;
    const form = formId ? await findLiveForm(context, formId) : undefined;
    const organisation = form && toPublicOrganisation(form);
    const policy = String(reply.raw.getHeader('content-security-policy'));
    reply.type('text/html; charset=utf-8').headers({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
      'content-security-policy': `${policy};script-src 'self' 'sha256-${LOADER_HASH}'`,
    });
    if (!authorization) return renderCaseShell(organisation, request.languages(), assets);

    const authorisedCase = form && (await findCase(context, form, authorization));
    if (!authorisedCase || !organisation)
      return reply.code(404).send(renderMissingCase(organisation, request.languages()));
    const { item, definition } = authorisedCase;
    return renderCase(
      { id: form.id, version: item.version, definition, organisation },
      await describeCase(authorisedCase),
    );
  });
}
