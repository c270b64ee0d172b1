import type { DownloadedFile } from '@intray/core/api/client';

/** Starts a browser download of `bytes`. */
export function saveFile({ name, type, bytes }: DownloadedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
}
