import type { DownloadedFile } from '@intray/core/api/client';
import type { PickedFile } from '@intray/core/filling/attaching';

/** Getting files from the user and to them. */
export interface FileServices {
  /** `types` are media types; without any, every kind is offered. */
  pickFiles(options?: { types?: string[]; multiple?: boolean }): Promise<PickedFile[]>;
  /** A browser has none: its own picker offers the camera. */
  takePhoto?: () => Promise<PickedFile[]>;
  /** A download in a browser, the share sheet on a phone. */
  saveFile(file: DownloadedFile): Promise<void>;
}

export function textFile(name: string, type: string, text: string): DownloadedFile {
  return { name, type, bytes: new TextEncoder().encode(text) };
}

export async function textOf(file: PickedFile): Promise<string> {
  return new TextDecoder('utf-8', { fatal: true }).decode(await file.bytes());
}
