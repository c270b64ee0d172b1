/** A back end on loopback that keeps what it is sent. */

import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Receiver extends AsyncDisposable {
  url: string;
  requests: { method?: string; url?: string; headers: Record<string, string>; body: string }[];
  answer: (response: ServerResponse, request: Receiver['requests'][number]) => unknown;
}

export async function startReceiver(
  answer: Receiver['answer'] = (response) => response.end('{}'),
): Promise<Receiver> {
  const http = createServer((request, response) => {
    void text(request).then((body) => {
      const received = {
        method: request.method,
        url: request.url,
        headers: request.headers as Record<string, string>,
        body,
      };
      receiver.requests.push(received);
      receiver.answer(response, received);
    });
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const receiver: Receiver = {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    requests: [],
    answer,
    async [Symbol.asyncDispose]() {
      http.close().closeAllConnections();
      await once(http, 'close');
    },
  };
  return receiver;
}
