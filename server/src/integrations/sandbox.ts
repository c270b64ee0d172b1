/** Runs a plug-in in QuickJS, inside a worker thread. All that it gets from outside is text over `port`. */
import type { MessagePort } from 'node:worker_threads';
import {
  newQuickJSWASMModuleFromVariant,
  newVariant,
  RELEASE_SYNC,
  type QuickJSDeferredPromise,
} from 'quickjs-emscripten';

/** In pages of 64 KB. QuickJS's own memory limit does not hold, but WebAssembly's does. */
const MEMORY = { initial: 256, maximum: 1024 };
const LONGEST_LOG = 2_000;
const MOST_FETCHES = 20;
const LARGEST_FETCH = 3_000_000;

export interface SandboxRequest {
  source: string;
  call:
    { describe: true } | { action: string; input: object } | { function: string; given: unknown[] };
  port: MessagePort;
}

export interface SandboxReply {
  value?: unknown;
  error?: string;
  log: string;
}

const HARNESS = /* js */ `
  import plugin from 'plugin';

  globalThis.console = { log: (...parts) => host.log(parts.map((part) => (typeof part === 'string' ? part : JSON.stringify(part))).join(' ')) };
  globalThis.fetch = async (url, { method = 'GET', headers = {}, body } = {}) => {
    const { error, status, text } = JSON.parse(await host.fetch(JSON.stringify({ url, method, headers, body })));
    if (error) throw new Error(error);
    return { status, ok: status >= 200 && status < 300, text: async () => text, json: async () => JSON.parse(text) };
  };

  const { actions = {}, functions = {} } = plugin;
  export async function run(json) {
    const call = JSON.parse(json);
    if (call.action) return JSON.stringify((await actions[call.action].run(call.input)) ?? {});
    if (call.function) return JSON.stringify((await functions[call.function](...call.given)) ?? null);
    return JSON.stringify({
      actions: Object.entries(actions).map(([name, { label = name, parameters = [] }]) => ({ name, label, parameters })),
      functions: Object.keys(functions),
    });
  }`;

export async function runInSandbox({ source, call, port }: SandboxRequest): Promise<SandboxReply> {
  // A fresh instance each time, dropped whole afterwards, so no handle needs disposing.
  const engine = await newQuickJSWASMModuleFromVariant(
    newVariant(RELEASE_SYNC, { wasmMemory: new WebAssembly.Memory(MEMORY) }),
  );
  const runtime = engine.newRuntime({
    moduleLoader: (name) =>
      name === 'plugin' ? source : { error: new Error(`A plug-in cannot import ${name}`) },
  });
  const vm = runtime.newContext();
  const fetches: QuickJSDeferredPromise[] = [];
  let log = '';

  const host = vm.newObject();
  vm.setProp(vm.global, 'host', host);
  vm.setProp(
    host,
    'log',
    vm.newFunction(
      'log',
      (line) => void (log = `${log}${vm.getString(line)}\n`.slice(0, LONGEST_LOG)),
    ),
  );
  vm.setProp(
    host,
    'fetch',
    vm.newFunction('fetch', (request) => {
      const json = vm.getString(request);
      if (fetches.length >= MOST_FETCHES || json.length > LARGEST_FETCH)
        throw new Error(`A plug-in can fetch ${MOST_FETCHES} times per run, sending 3 MB each`);
      const reply = vm.newPromise();
      port.postMessage([fetches.push(reply) - 1, json]);
      return reply.handle;
    }),
  );
  port.on('message', ([index, reply]: [number, string]) => {
    fetches[index]?.resolve(vm.newString(reply));
    runtime.executePendingJobs();
  });

  try {
    const loading = vm.resolvePromise(
      vm.unwrapResult(vm.evalCode(HARNESS, 'harness', { type: 'module' })),
    );
    runtime.executePendingJobs();
    const run = vm.getProp(vm.unwrapResult(await loading), 'run');
    const running = vm.resolvePromise(
      vm.unwrapResult(vm.callFunction(run, vm.undefined, vm.newString(JSON.stringify(call)))),
    );
    runtime.executePendingJobs();
    return { value: JSON.parse(vm.getString(vm.unwrapResult(await running))), log };
  } catch (error) {
    return { error: String(error), log };
  }
}
