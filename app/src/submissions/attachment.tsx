import type { Attachment } from '@intray/core/answers/answers';
import type { DownloadedFile } from '@intray/core/api/client';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import { useKeyring } from '../encryption/queries';
import { FileCard, usePicture } from '../filling/file-card';
import { useServices } from '../platform/services';
import { useErrorToast } from '../server/errors';
import { useApi } from '../sign-in/session';
import { Dialog } from '../ui/dialog';
import { radius } from '../ui/theme';
import { Touchable } from '../ui/touchable';

/** A picture opens to be looked at; any other file is saved. */
export function AttachedFile({
  itemId,
  isSealed,
  file,
}: {
  itemId: string;
  isSealed: boolean;
  file: Attachment;
}): ReactNode {
  const { t } = useTranslation('submissions');
  const { height } = useWindowDimensions();
  const services = useServices();
  const api = useApi();
  const [isOpen, setIsOpen] = useState(false);
  const keyring = useKeyring(isSealed).data;
  async function download(): Promise<DownloadedFile> {
    const stored = await api('GET /submissions/{id}/files/{fileId}', {
      params: { id: itemId, fileId: file.id },
    });
    return isSealed && keyring
      ? { ...stored, name: file.name, bytes: await keyring.open(stored.bytes) }
      : stored;
  }
  const picture = usePicture(file, async () => (await download()).bytes);
  const saving = useMutation({
    mutationFn: async () => services.saveFile(await download()),
    onError: useErrorToast(),
  });
  return (
    <>
      <Touchable
        onPress={() => (picture ? setIsOpen(true) : saving.mutate())}
        style={{ borderRadius: radius.control }}
      >
        <FileCard name={file.name} picture={picture} />
      </Touchable>
      {isOpen && (
        <Dialog
          title={file.name}
          width={1000}
          action={{ label: t('download'), onPress: () => saving.mutate() }}
          onClose={() => setIsOpen(false)}
        >
          <Image
            source={{ uri: picture }}
            alt={file.name}
            resizeMode="contain"
            style={{ height: height * 0.62 }}
          />
        </Dialog>
      )}
    </>
  );
}
