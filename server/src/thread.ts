/** What worker threads can do. Each loads its libraries on first use. */

import type { SandboxReply, SandboxRequest } from './integrations/sandbox';

export async function runPlugin(request: SandboxRequest): Promise<SandboxReply> {
  return (await import('./integrations/sandbox')).runInSandbox(request);
}

export async function writeTextSheet(rows: string[][]): Promise<Uint8Array> {
  return (await import('./forms/text-sheets')).write(rows);
}

export async function readTextSheet(file: Uint8Array): Promise<string[][]> {
  return (await import('./forms/text-sheets')).read(file);
}
