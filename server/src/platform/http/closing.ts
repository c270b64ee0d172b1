import type { Socket } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';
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

const MOST_TURNS = 1_000;

/**
 * When a port closes, the system resets the connections that still wait to be accepted. Node accepts
 * one per turn of its event loop, so closing waits for a turn that brings none.
 */
export function acceptWaitingConnectionsOnClose(server: FastifyInstance): void {
  let accepted = 0;
  server.server.on('connection', () => accepted++);

  server.addHook('preClose', async () => {
    await nextTurn();
    for (let turns = 0, before = -1; accepted > before && turns < MOST_TURNS; turns++) {
      before = accepted;
      await nextTurn();
    }
  });
}
