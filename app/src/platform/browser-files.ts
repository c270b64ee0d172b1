import { saveFile } from '@intray/device/save-file';
import { getDocumentAsync } from 'expo-document-picker';
import type { FileServices } from './files';

export const browserFiles: FileServices = {
  async pickFiles({ types, multiple } = {}) {
    const { assets } = await getDocumentAsync({
      type: types?.length ? types : '*/*',
      multiple,
      base64: false,
    });
    return (assets ?? []).flatMap(({ file }) =>
      file
        ? {
            name: file.name,
            size: file.size,
            type: file.type,
            bytes: async () => new Uint8Array(await file.arrayBuffer()),
          }
        : [],
    );
  },

  saveFile,
};
