import { fieldKinds } from '@intray/core/designing/new-parts';
import { allFields } from '@intray/core/forms/fields';
import { limits } from '@intray/core/limits';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorState } from '../../drafting/editor-context';
import { Hint } from '../../ui/labelled';
import { MenuButton } from '../../ui/menu';
import { useCommands } from '../commands';
import { fieldIcons } from '../field-icons';

export function AddMenu({ isIconOnly }: { isIconOnly?: boolean }): ReactNode {
  const { t } = useTranslation(['designer', 'publishing']);
  const commands = useCommands();
  const isFull = useEditorState(({ draft }) => allFields(draft.definition).length >= limits.fields);
  if (isFull)
    return <Hint>{t('publishing:problems.too_many_fields', { limit: limits.fields })}</Hint>;

  const fields = fieldKinds.map((kind) => ({
    label: t(`kinds.${kind}`),
    icon: fieldIcons[kind],
    onPress: () => commands.addField(kind),
  }));
  const page = { label: t('newPage'), icon: FilePlus, onPress: commands.addPage };
  return (
    <MenuButton
      label={t('addField')}
      icon={Plus}
      isIconOnly={isIconOnly}
      items={[...fields, page]}
    />
  );
}
