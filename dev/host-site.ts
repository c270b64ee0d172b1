/** The least that a CMS does with Intray: an editor's page that frames the designer, and a public page with the chosen form. */

import escapeHtml from 'escape-html';
import Fastify, { type FastifyInstance } from 'fastify';

function page(language: string, title: string, content: string): string {
  return `<!doctype html><html lang="${escapeHtml(language)}"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>${title}</title><body style="font-family:Georgia,serif;margin:16px"><main><h1>${title}</h1>${content}</main></html>`;
}

export function hostSite(intray: string, apiToken: string): FastifyInstance {
  const site = Fastify({ forceCloseConnections: true });

  // A real CMS lets only its editors here. The API token never leaves this server.
  site.get('/', async ({ host }, reply) => {
    const response = await fetch(`${intray}/api/v1/designer-links`, {
      method: 'POST',
      headers: { authorization: `Bearer ${apiToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ origin: `http://${host}` }),
    });
    if (!response.ok) return response.text();
    const { url } = (await response.json()) as { url: string };
    return reply.type('text/html').send(
      page(
        'en',
        'Choose a form for the page',
        `
      <iframe src="${url}" title="Forms" style="width:100%;height:85vh;border:1px solid #ccc"></iframe>
      <script>
        addEventListener('message', ({ origin, data }) => {
          if (origin === '${intray}' && data.type === 'intray:chosen') location = '/page?form=' + data.formId;
        });
      </script>`,
      ),
    );
  });

  site.get<{ Querystring: { form: string; lang?: string; prefill?: string } }>(
    '/page',
    ({ query }, reply) =>
      reply.type('text/html').send(
        page(
          query.lang ?? 'en',
          'Town of Example',
          `
      <script src="${intray}/embed.js" data-form="${escapeHtml(query.form)}" data-prefill="${escapeHtml(query.prefill ?? '')}"></script>
      <output></output>
      <script>
        addEventListener('intray:submitted', ({ detail }) => (document.querySelector('output').value = 'This page was told of ' + detail.reference));
      </script>`,
        ),
      ),
  );

  return site;
}
