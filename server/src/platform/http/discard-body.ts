import type { FastifyReply } from 'fastify';

const DISCARD_TIMEOUT_MS = 10_000;

/**
 * Reads and discards the rest of an oversized request body. Fastify would close the connection
 * instead, and a client that is still writing would get a TCP reset and not the 413 response.
 */
export function discardRequestBody(reply: FastifyReply): void {
  const { raw: request, socket } = reply.request;
  reply.removeHeader('connection');
  request.resume();
  const timer = setTimeout(() => {
    if (!request.complete) socket.destroy();
  }, DISCARD_TIMEOUT_MS);
  timer.unref();
  request.once('close', () => clearTimeout(timer));
}
