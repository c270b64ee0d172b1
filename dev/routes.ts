import escapeHtml from 'escape-html';
import type { FastifyPluginCallback } from 'fastify';
import type { CaughtMail, MailCatcher } from './mail-catcher';
import type { MovableClock } from './movable-clock';

export const RELOAD_SCRIPT = '/dev/reload.js';

/** The stream ends when the server does, and the browser reconnects once it is back. */
const RELOAD_ON_RESTART = `
  const server = new EventSource('/dev/alive');
  server.onerror = () => (server.onopen = () => location.reload());`;

function mailPage(mails: CaughtMail[]): string {
  const articles = mails
    .toReversed()
    .map(
      ({ to, subject, text }) =>
        `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to.join(', '))}</p><pre>${escapeHtml(text)}</pre></article>`,
    );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>Caught mail</title>
    <style>
      body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; font-family: system-ui }
      article { border-top: 1px solid #ccc } h2 { font-size: 1rem } pre { white-space: pre-wrap }
    </style>
    <main><h1>Caught mail</h1>${articles.join('') || '<p>None yet.</p>'}</main>`;
}

const clockBody = {
  type: 'object',
  required: ['advanceMinutes'],
  properties: { advanceMinutes: { type: 'number', minimum: 0, maximum: 10_000_000 } },
};

export const devRoutes: FastifyPluginCallback<{ mail: MailCatcher; clock: MovableClock }> = (
  server,
  { mail, clock },
  done,
) => {
  server.get('/dev/mail', ({ headers }, reply) =>
    headers.accept?.includes('application/json')
      ? mail.all()
      : reply.type('text/html').send(mailPage(mail.all())),
  );

  server.post<{ Body: { advanceMinutes: number } }>(
    '/dev/clock',
    { schema: { body: clockBody } },
    async ({ body }) => {
      await clock.advance(body.advanceMinutes);
      return { now: clock.now() };
    },
  );

  server.get(RELOAD_SCRIPT, (_, reply) => reply.type('text/javascript').send(RELOAD_ON_RESTART));
  server.get('/dev/alive', (_, reply) => {
    reply
      .hijack()
      .raw.writeHead(200, { 'content-type': 'text/event-stream' })
      .write('retry: 300\n\n');
  });
  done();
};
