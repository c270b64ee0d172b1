/** The typed client of the route table, for the app, the form page and the tests. */
import { ApiError, isProblemDocument } from './problems';
import type { Input, Reply, RouteName } from './routes';

export const API_ROOT = '/api/v1';

/** For following, or giving up on, a transfer that takes a while. */
export interface Watch {
  /** The share of the upload that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** The same for the reply. */
  onReceived?: (share: number) => void;
  /** The server may take minutes before it answers. */
  isSlow?: boolean;
  /** Is handed the function that cancels the request. */
  onStart?: (cancel: () => void) => void;
}

export interface TransportRequest extends Watch {
  method: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export interface TransportResponse {
  status: number;
  headers: { get(name: string): string | null };
  json(): Promise<unknown>;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** The part of `fetch` that the client needs. It adds the server's address and a time-out. */
export type Transport = (path: string, request: TransportRequest) => Promise<TransportResponse>;

export interface DownloadedFile {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

type Arguments<Name extends RouteName> = keyof Input<Name> extends never
  ? []
  : [input: Input<Name> & Watch];

/** Calls a route, and throws an `ApiError` for every failure. */
export type Api = <Name extends RouteName>(
  name: Name,
  ...input: Arguments<Name>
) => Promise<Reply<Name>>;

interface AnyInput extends Watch {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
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

async function contentOf(response: TransportResponse): Promise<unknown> {
  if (response.status === 204) return undefined;
  const name = /filename\*=UTF-8''(.*)/.exec(
    response.headers.get('content-disposition') ?? '',
  )?.[1];
  if (!name) return response.json();
  const type = response.headers.get('content-type') ?? '';
  return {
    name: decodeURIComponent(name),
    type,
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}

export function createApi(transport: Transport, token?: string): Api {
  async function exchange(
    name: string,
    input: AnyInput,
  ): Promise<{ ok: boolean; content: unknown }> {
    const [method, template] = name.split(' ') as [string, string];
    const { onProgress, onReceived, onStart, isSlow } = input;
    const isBytes = ArrayBuffer.isView(input.body);
    const body = isBytes ? (input.body as Uint8Array<ArrayBuffer>) : JSON.stringify(input.body);
    const headers: Record<string, string> = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (input.body !== undefined)
      headers['content-type'] = isBytes ? 'application/octet-stream' : 'application/json';
    const response = await transport(pathOf(template, input), {
      method,
      headers,
      body,
      onReceived,
      isSlow,
      onProgress,
      onStart,
    });
    return { ok: response.status < 300, content: await contentOf(response) };
  }

  return async <Name extends RouteName>(name: Name, ...[input]: Arguments<Name>) => {
    const { ok, content } = await exchange(name, input ?? {}).catch((cause: unknown) => {
      throw new ApiError('unavailable', {}, { cause });
    });
    if (ok) return content as Reply<Name>;
    // Anything but our own problem document comes from a proxy that did not reach the server.
    throw isProblemDocument(content)
      ? new ApiError(content.code, content)
      : new ApiError('unavailable');
  };
}
