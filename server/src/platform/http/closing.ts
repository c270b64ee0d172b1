import type { Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

/**
 * Node drops only the connections that are idle when closing begins. One that falls idle later, or
 * that a browser opened in advance, would hold the shutdown up for a minute.
 */
export function dropUnusedConnectionsOnClose(server: FastifyInstance): void {
  const http = server.server;
  const sockets = new Set<Socket>();
  http.on('connection', (socket: Socket) =>
    sockets.add(socket.once('close', () => sockets.delete(socket))),
  );

  server.addHook('preClose', (done) => {
    const timer = setInterval(() => {
      http.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
      if (sockets.size === 0) clearInterval(timer);
    }, 500).unref();
    done();
  });
}

const MAX_DRAIN_ITERATIONS = 1_000;

/**
 * Closing the listening socket resets the connections in its accept queue. Node accepts one per
 * event loop iteration, so this waits for an iteration that accepts none.
 */
export function drainAcceptQueueOnClose(server: FastifyInstance): void {
  let acceptedCount = 0;
  server.server.on('connection', () => acceptedCount++);

  server.addHook('preClose', async () => {
    await setImmediate();
    for (let iteration = 0; iteration < MAX_DRAIN_ITERATIONS; iteration++) {
      const previousCount = acceptedCount;
      await setImmediate();
      if (acceptedCount === previousCount) return;
    }
  });
}
