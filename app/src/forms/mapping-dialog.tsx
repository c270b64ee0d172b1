import type { DesignChoices } from '@intray/core/api/routes/forms';
import { unknownReferences, withMappedIds } from '@intray/core/designing/outside-references';
import type { FormFile } from '@intray/core/forms/form-file';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui/dialog';
import { Select } from '../ui/select';
import { Text } from '../ui/text';

interface Props {
  file: FormFile;
  choices: DesignChoices;
  onMapped: (file: FormFile) => void;
  onClose: () => void;
}

/** Asks what, here, stands for the inboxes and roles that a form file brings from elsewhere. */
export function MappingDialog({ file, choices, onMapped, onClose }: Props): ReactNode {
  const { t } = useTranslation('forms');
  const references = unknownReferences(file, choices);
  const [ids, setIds] = useState(
    Object.fromEntries(references.map(({ id, match }) => [id, match])),
  );
  const lacksInbox = file.inboxId !== undefined && file.inboxId in ids && !ids[file.inboxId];
  return (
    <Dialog
      title={file.name}
      action={{
        label: t('import.button'),
        disabled: lacksInbox,
        onPress: () => onMapped(withMappedIds(file, ids)),
      }}
      onClose={onClose}
    >
      <Text>{t('import.mapHint')}</Text>
      {references.map(({ kind, id, name }) => (
        <Select
          key={id}
          label={t(`references.${kind}`, { name })}
          options={choices[kind].map((choice) => ({ value: choice.id, label: choice.name }))}
          value={ids[id]}
          onChange={(chosen) => setIds({ ...ids, [id]: chosen })}
        />
      ))}
    </Dialog>
  );
}
