import type { PickedFile } from '@intray/core/filling/attaching';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { FileServices } from './files';

function picked(uri: string, name: string, type = ''): PickedFile {
  const file = new File(uri);
  return { name, type, size: file.size, bytes: () => file.bytes() };
}

export const phoneFiles: FileServices = {
  async pickFiles({ types = [], multiple } = {}) {
    // A phone's picker knows media types only, so with an ending among them it must offer everything.
    const type = types.length > 0 && types.every((one) => one.includes('/')) ? types : '*/*';
    const { assets } = await getDocumentAsync({ type, multiple });
    return (assets ?? []).map(({ uri, name, mimeType }) => picked(uri, name, mimeType));
  },

  async takePhoto() {
    const { granted, canAskAgain } = await requestCameraPermissionsAsync();
    if (!granted && !canAskAgain) await Linking.openSettings();
    const photos = granted ? (await launchCameraAsync({ quality: 0.7 })).assets : [];
    return (photos ?? []).map(({ uri, fileName, mimeType }) =>
      picked(uri, fileName ?? 'photo.jpg', mimeType ?? 'image/jpeg'),
    );
  },

  async saveFile({ name, type, bytes }) {
    // The other app may read the file after the sheet has closed, so each one stays until the next.
    const folder = new Directory(Paths.cache, 'shared');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name.replace(/[\\/]/g, '_'));
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: type });
  },
};
