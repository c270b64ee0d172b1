/**
 * Hosts libxslt's WebAssembly build. Its own loader needs a newer Node and would let it fetch. Here it
 * gets memory, a clock and a place for messages; whatever else it asks of the system is refused.
 */

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { DAY_MS } from '@intray/core/calendar/days';
import { MEGABYTE } from '@intray/core/limits';

const PAGE = 65_536;
const MOST_PAGES = (512 * MEGABYTE) / PAGE;
/** The built-in stack of 64 KB overflows without a sign, and corrupts the output. */
const STACK = 8 * MEGABYTE;
const [NO_SUCH_FILE, BAD_DESCRIPTOR] = [44, 8];

type CFunction = (...values: number[]) => number;

export interface Libxslt {
  call(name: string, ...values: number[]): number;
  /** Copies bytes in, with a zero after them, and gives their address. */
  put(bytes: Uint8Array): number;
  take(address: number, length: number): Buffer;
  messages(): string;
  /** The files and addresses that it tried to reach. */
  refused: string[];
}

const compiled = new WebAssembly.Module(
  readFileSync(createRequire(import.meta.url).resolve('libxslt-wasm/output/libxslt.wasm')),
);

/** The fields of C's `struct tm`, in UTC. */
function brokenDown(time: Date): number[] {
  const year = time.getUTCFullYear();
  const dayOfYear = Math.floor((time.getTime() - Date.UTC(year, 0)) / DAY_MS);
  return [
    time.getUTCSeconds(),
    time.getUTCMinutes(),
    time.getUTCHours(),
    time.getUTCDate(),
    time.getUTCMonth(),
    year - 1900,
    time.getUTCDay(),
    dayOfYear,
    0,
    0,
  ];
}

/** Each instance is used once and dropped whole, so nothing in it needs freeing. */
export function startLibxslt(): Libxslt {
  const memory = new WebAssembly.Memory({ initial: 256, maximum: MOST_PAGES, shared: true });
  const heap = (): Buffer => Buffer.from(memory.buffer);
  const textAt = (address: number): string =>
    heap().toString('utf8', address, heap().indexOf(0, address));
  const store = (address: number, ...values: number[]): void =>
    new Int32Array(memory.buffer, address).set(values);
  const storeTime = (seconds: bigint, address: number): void =>
    store(address, ...brokenDown(new Date(Number(seconds) * 1000)));
  const refused: string[] = [];
  let messages = '';

  const system: Record<string, WebAssembly.ImportValue> = {
    memory,
    emscripten_resize_heap(wanted: number) {
      const [pages, needed] = [memory.buffer.byteLength / PAGE, Math.ceil((wanted >>> 0) / PAGE)];
      if (needed > MOST_PAGES) throw new Error('The stylesheet needs more than 512 MB.');
      return memory.grow(Math.min(MOST_PAGES, Math.ceil(needed * 1.25)) - pages);
    },
    __asyncjs__fetchBytes(url: number, content: number, length: number, status: number) {
      refused.push(textAt(url));
      store(content, 0);
      store(length, 0);
      store(status, 403);
    },
    __syscall_openat(_folder: number, path: number) {
      if (!textAt(path).endsWith('/xml/catalog')) refused.push(textAt(path));
      return -NO_SUCH_FILE;
    },
    __syscall_stat64: () => -NO_SUCH_FILE,
    __syscall_mkdirat: () => -NO_SUCH_FILE,
    __syscall_dup: () => -BAD_DESCRIPTOR,
    fd_read: () => BAD_DESCRIPTOR,
    fd_seek: () => BAD_DESCRIPTOR,
    fd_write(_descriptor: number, pieces: number, count: number, written: number) {
      let total = 0;
      for (let index = 0; index < count; index++) {
        const [start = 0, length = 0] = new Uint32Array(memory.buffer, pieces + 8 * index, 2);
        messages = (messages + heap().toString('utf8', start, start + length)).slice(0, 2_000);
        total += length;
      }
      store(written, total);
    },
    environ_sizes_get: (...addresses: number[]) =>
      addresses.forEach((address) => store(address, 0)),
    clock_time_get: (_clock: number, _precision: bigint, address: number) =>
      void heap().writeBigInt64LE(BigInt(Date.now()) * 1_000_000n, address),
    emscripten_date_now: Date.now,
    emscripten_get_now: Date.now,
    _gmtime_js: storeTime,
    _localtime_js: storeTime,
    _emscripten_init_main_thread_js(thread: number) {
      call('_emscripten_thread_init', thread, 1, 1, 1, PAGE, 0);
      call('_emscripten_tls_init');
    },
    _abort_js() {
      throw new Error(`The stylesheet stopped the processor. ${messages}`);
    },
  };
  const everything = new Proxy(system, { get: (known, name: string) => known[name] ?? (() => 0) });
  const { exports } = new WebAssembly.Instance(compiled, {
    env: everything,
    wasi_snapshot_preview1: everything,
  });

  function call(name: string, ...values: number[]): number {
    return (exports[name] as CFunction)(...values);
  }

  call('__wasm_call_ctors');
  const stackEnd = call('malloc', STACK);
  const stackTop = (stackEnd + STACK) & ~15;
  call('emscripten_stack_set_limits', stackTop, stackEnd);
  call('_emscripten_stack_restore', stackTop);
  call('main', 0, 0);
  call('exsltRegisterAll');

  return {
    call,
    refused,
    messages: () => messages,
    take: (address, length) => heap().subarray(address, address + length),
    put(bytes) {
      const address = call('malloc', bytes.length + 1);
      heap().set(bytes, address);
      heap()[address + bytes.length] = 0;
      return address;
    },
  };
}
