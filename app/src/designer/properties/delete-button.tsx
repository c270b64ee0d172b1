import { usesOf } from '@intray/core/designing/references';
import type { Field } from '@intray/core/forms/schema';
import type { Subject } from '@intray/core/publishing/problems';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../drafting/editor-context';
import { IconButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useSubjectName } from '../names';

interface Props {
  label: string;
  /** The fields that would go. */
  fields: Field[];
  onDelete: () => void;
}

/** Deletes at once, since Undo brings it back, unless something else depends on these fields. */
export function DeleteButton({ label, fields, onDelete }: Props): ReactNode {
  const { t } = useTranslation('designer');
  const editor = useEditor();
  const nameOf = useSubjectName();
  const [uses, setUses] = useState<Subject[]>([]);

  function ask(): void {
    const found = usesOf(editor.state().draft, fields);
    if (found.length > 0) setUses(found);
    else onDelete();
  }

  return (
    <>
      <IconButton label={label} icon={Trash} onPress={ask} />
      {uses.length > 0 && (
        <Dialog
          title={t('inUse')}
          action={{ label: t('deleteAnyway'), variant: 'danger', onPress: onDelete }}
          onClose={() => setUses([])}
        >
          <Text>{t('inUseHint')}</Text>
          <Stack gap={1}>
            {uses.map((use, index) => (
              <Text key={index} variant="label">
                {nameOf(use)}
              </Text>
            ))}
          </Stack>
        </Dialog>
      )}
    </>
  );
}
