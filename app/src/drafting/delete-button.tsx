import { usesOf } from '@intray/core/designing/uses';
import type { Design } from '@intray/core/forms/form-file';
import type { Field } from '@intray/core/forms/schema';
import type { Subject } from '@intray/core/publishing/problems';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';
import { useEditor } from './editor-context';
import { useSubjectName } from './names';

/** Deletes at once, since Undo brings it back, unless something else depends on what would go. */
export function useDeleting(
  findUses: (design: Design) => Subject[],
  onDelete: () => void,
): { ask: () => void; question: ReactNode } {
  const { t } = useTranslation('designer');
  const editor = useEditor();
  const nameOf = useSubjectName();
  const [uses, setUses] = useState<Subject[]>([]);

  function decide(found: Subject[]): void {
    setUses(found);
    if (found.length === 0) onDelete();
  }

  return {
    ask: () => decide(findUses(editor.state().draft)),
    question: uses.length > 0 && (
      <Dialog
        title={t('inUse')}
        action={{ label: t('deleteAnyway'), variant: 'danger', onPress: () => decide([]) }}
        onClose={() => setUses([])}
      >
        <Text>{t('inUseHint')}</Text>
        <Text variant="label">{uses.map(nameOf).join('\n')}</Text>
      </Dialog>
    ),
  };
}

export function DeleteButton({
  label,
  fields,
  onDelete,
}: {
  label: string;
  fields: Field[];
  onDelete: () => void;
}): ReactNode {
  const { ask, question } = useDeleting((design) => usesOf(design, fields), onDelete);
  return (
    <>
      <IconButton label={label} icon={Trash} onPress={ask} />
      {question}
    </>
  );
}
