import Check from 'lucide-react-native/icons/check';
import Redo from 'lucide-react-native/icons/redo-2';
import Save from 'lucide-react-native/icons/save';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { useMay } from '../sign-in/queries';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { flex, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { useEditor, useEditorState } from './editor-context';

export function DraftBadges(): ReactNode {
  const { t } = useTranslation(['drafting', 'forms']);
  const { isCompact } = useTheme();
  const version = useEditorState(({ form }) => form.version);
  const hasChanges = useEditorState(({ form, isSaved }) => form.hasUnpublishedChanges || !isSaved);
  const status = useEditorState(({ form }) => form.status);
  if (status !== 'published') return <Badge label={t(`forms:status.${status}`)} />;
  return (
    <>
      <Badge label={isCompact ? `v${version}` : t('published', { version })} tone="green" />
      {hasChanges && !isCompact && <Badge label={t('unpublishedChanges')} />}
    </>
  );
}

export function DraftActions(): ReactNode {
  const { t } = useTranslation('drafting');
  const { isCompact, isSplit } = useTheme();
  const services = useServices();
  const editor = useEditor();
  const isSaved = useEditorState((state) => state.isSaved);
  const canUndo = useEditorState((state) => state.canUndo);
  const canRedo = useEditorState((state) => state.canRedo);
  if (!useMay('design')) return null;

  async function save(): Promise<void> {
    await editor.save();
    if (editor.state().isSaved) services.toast(t('draftSaved'));
  }

  const variant = isCompact ? 'quiet' : 'secondary';
  return (
    <Row gap={isCompact ? 0 : 2} fill={!isSplit}>
      <Row gap={1} fill={!isSplit}>
        {isSaved && !isCompact && <Icon glyph={Check} size={14} />}
        <Text variant="caption" ink="muted" numberOfLines={2} style={flex.shrink}>
          {isSaved ? t('saved') : t('notSaved')}
        </Text>
      </Row>
      <Button
        variant={variant}
        label={t('undo')}
        icon={Undo}
        isIconOnly
        disabled={!canUndo}
        onPress={editor.undo}
      />
      <Button
        variant={variant}
        label={t('redo')}
        icon={Redo}
        isIconOnly
        disabled={!canRedo}
        onPress={editor.redo}
      />
      <Button
        variant={variant}
        label={t('saveDraft')}
        icon={isCompact ? Save : undefined}
        isIconOnly={isCompact}
        onPress={() => void save()}
      />
    </Row>
  );
}
