/** The typed client of the route table, for the app, the form page and the tests. */
import { ApiError, isProblemDocument } from './problems';
import type { Input, Reply, RouteName } from './routes';

export const API_ROOT = '/api/v1';

/** Ten seconds, and as long again as the body takes at 20 KB a second. */
export function timeoutFor(body: { length: number } = ''): number {
  return 10_000 + Math.ceil(body.length / 20);
}

/** The part of `fetch` that the client needs. The caller adds the server's address and a time-out. */
export type Transport = (
  path: string,
  request: { method: string; headers: Record<string, string>; body?: string },
) => Promise<{ status: number; json(): Promise<unknown> }>;

type Arguments<Name extends RouteName> = keyof Input<Name> extends never
  ? []
  : [input: Input<Name>];

/** Calls a route, and throws an `ApiError` for every failure. */
export type Api = <Name extends RouteName>(
  name: Name,
  ...input: Arguments<Name>
) => Promise<Reply<Name>>;

interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

function pathOf(template: string, { params = {}, query = {} }: AnyInput): string {
  const path = template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return API_ROOT + path + (pairs.length > 0 ? `?${pairs.join('&')}` : '');
}

export function createApi(transport: Transport, token?: string): Api {
  async function exchange(name: string, input: AnyInput): Promise<{ ok: boolean; body: unknown }> {
    const [method, template] = name.split(' ') as [string, string];
    const headers: Record<string, string> = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (input.body !== undefined) headers['content-type'] = 'application/json';
    const request = { method, headers, body: JSON.stringify(input.body) };
    const response = await transport(pathOf(template, input), request);
    const body = response.status === 204 ? undefined : await response.json();
    return { ok: response.status < 300, body };
  }

  return async <Name extends RouteName>(name: Name, ...[input]: Arguments<Name>) => {
    const { ok, body } = await exchange(name, input ?? {}).catch(() => {
      throw new ApiError('unavailable');
    });
    if (ok) return body as Reply<Name>;
    // Anything but our own problem document comes from a proxy that did not reach the server.
    throw isProblemDocument(body) ? new ApiError(body.code, body) : new ApiError('unavailable');
  };
}
