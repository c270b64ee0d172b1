import type { Transport, TransportResponse } from '@intray/core/api/client';

/** A request is given up when nothing has moved for this long, however large it is. */
const SILENCE_MS = 10_000;
const SLOW_SILENCE_MS = 180_000;

/** Handing a body to the network is not yet sending it, so each byte buys time at 20 KB a second. */
const BYTES_PER_MS = 20;

function responseOf(request: XMLHttpRequest): TransportResponse {
  const content = request.response as ArrayBuffer;
  return {
    status: request.status,
    headers: { get: (name) => request.getResponseHeader(name) },
    arrayBuffer: () => Promise.resolve(content),
    json: () =>
      Promise.resolve(content).then((bytes): unknown =>
        JSON.parse(new TextDecoder().decode(bytes)),
      ),
  };
}

/** XMLHttpRequest, because `fetch` tells nothing of an upload's progress. */
export function httpTransport(origin = '', commonHeaders: Record<string, string> = {}): Transport {
  return (path, { method, headers, body, onProgress, onReceived, onStart, isSlow }) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      let timer: ReturnType<typeof setTimeout> | undefined;
      function keepWaiting(): void {
        clearTimeout(timer);
        timer = setTimeout(
          () => request.abort(),
          (isSlow ? SLOW_SILENCE_MS : SILENCE_MS) + (body?.length ?? 0) / BYTES_PER_MS,
        );
      }

      request.open(method, origin + path);
      request.responseType = 'arraybuffer';
      for (const [name, value] of Object.entries({ ...commonHeaders, ...headers }))
        request.setRequestHeader(name, value);
      request.onprogress = ({ loaded, total }) => {
        keepWaiting();
        if (total > 0) onReceived?.(loaded / total);
      };
      if (onProgress) request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onloadend = () => {
        clearTimeout(timer);
        if (request.status > 0) resolve(responseOf(request));
        else reject(new Error('The server did not answer'));
      };
      keepWaiting();
      request.send(body);
      onStart?.(() => request.abort());
    });
}

/** How long Submit waits for the server before it says "queued". */
export function waitForSendTimeout(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 5_000));
}
