/** What worker threads can do. Each loads its libraries on first use. */

import type { Paper } from '@intray/core/documents/paper';
import type { Fillers } from '@intray/core/documents/word-template';
import type { Output } from './documents/xslt';
import type { ExportJob } from './exports/write';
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

export async function makePdf(paper: Paper): Promise<Uint8Array> {
  return (await import('./documents/pdf')).pdfOf(paper);
}

export async function picturePaper(paper: Paper): Promise<Uint8Array> {
  return (await import('./documents/pdf')).pictureOf(paper);
}

export async function makeWord(paper: Paper): Promise<Uint8Array> {
  return (await import('./documents/word')).wordOf(paper);
}

export async function fillWordTemplate(
  input: [template: Uint8Array, Fillers],
): Promise<Uint8Array> {
  return (await import('./documents/word-template')).fillTemplate(...input);
}

export async function readWordTemplate(template: Uint8Array): Promise<string[]> {
  return (await import('./documents/word-template')).placeholdersIn(template);
}

export async function transformXml(input: [stylesheet: Uint8Array, xml: string]): Promise<Output> {
  return (await import('./documents/xslt')).transform(...input);
}

export async function checkStylesheet(stylesheet: Uint8Array): Promise<void> {
  (await import('./documents/xslt')).checkStylesheet(stylesheet);
}

export async function writeExport(job: ExportJob): Promise<Output> {
  return (await import('./exports/write')).writeExport(job);
}
