/** Answers from what pages have kept, when the network fails or a page is slow to come. It never touches the API. */

interface FetchEvent extends Event {
  request: Request;
  respondWith(response: Promise<Response>): void;
}

const NETWORK_TIMEOUT_MS = 4_000;

async function answer(request: Request, path: string): Promise<Response> {
  const fresh = fetch(request);
  const isPage = request.mode === 'navigate';
  const timeout = new Promise<undefined>(
    (resolve) => isPage && setTimeout(resolve, NETWORK_TIMEOUT_MS),
  );
  const response = await Promise.race([fresh.catch(() => undefined), timeout]);
  if (response && response.status < 500) return response;
  const page = path.startsWith('/f/') ? path : '/';
  return (await caches.match(isPage ? page : request, { ignoreVary: true })) ?? fresh;
}

addEventListener('fetch', (event) => {
  const { request } = event as FetchEvent;
  const { pathname, searchParams } = new URL(request.url);
  const isKept =
    request.destination !== '' && !pathname.startsWith('/api/') && !searchParams.has('ticket');
  if (request.method === 'GET' && isKept)
    (event as FetchEvent).respondWith(answer(request, pathname));
});
