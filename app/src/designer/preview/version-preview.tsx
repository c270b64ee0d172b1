import type { FormVersion } from '@intray/core/api/routes/forms';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createEditor } from '../../drafting/editor';
import { EditorContext, useEditor } from '../../drafting/editor-context';
import { useApi } from '../../sign-in/session';
import { IconButton } from '../../ui/button';
import { Header } from '../../ui/header';
import { Overlay } from '../../ui/overlay';
import { Preview } from './preview';

/** The designer's preview over a version. It has an editor of its own, in which nothing can be changed. */
export function VersionPreview({
  title,
  version,
  onClose,
}: {
  title: string;
  version: FormVersion;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { form } = useEditor().state();
  const [viewer] = useState(() => createEditor({ ...form, ...version }, api, {}));
  return (
    <Overlay dims isTall label={title} placement={{ width: 860 }} onClose={onClose}>
      <Header
        title={title}
        level={2}
        isSmall
        actions={<IconButton label={t('close')} icon={X} onPress={onClose} />}
      />
      <EditorContext value={viewer}>
        <Preview />
      </EditorContext>
    </Overlay>
  );
}
