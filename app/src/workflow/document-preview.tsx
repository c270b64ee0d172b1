import type { Preview } from '@intray/core/api/routes/workflows';
import { toUint8Array } from 'js-base64';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useDownload } from '../server/download';
import { Button } from '../ui/button';

function Pages({ uri, name }: { uri: string; name: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(210 / 297);
  useEffect(
    () => void Image.getSize(uri, (width, height) => setAspectRatio(width / height)),
    [uri],
  );
  return (
    <Image source={{ uri }} alt={name} aria-label={name} style={{ width: '100%', aspectRatio }} />
  );
}

export function DocumentPreview({
  name,
  file: { type, content, picture },
}: {
  name: string;
  file: NonNullable<Preview['file']>;
}): ReactNode {
  const { t } = useTranslation('submissions');
  const { mutate } = useDownload();
  return (
    <>
      <Button
        variant="link"
        label={t('download')}
        icon={Download}
        onPress={() =>
          mutate(() =>
            Promise.resolve({ name, type, bytes: new Uint8Array(toUint8Array(content)) }),
          )
        }
      />
      {picture ? <Pages uri={`data:image/png;base64,${picture}`} name={name} /> : null}
    </>
  );
}
