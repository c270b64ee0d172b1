import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './dialog';
import { TextField } from './text-field';

interface Props {
  title: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Prompts for the name of a new object. */
export function NameDialog({ title, submitLabel, onSubmit, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState('');

  function submitName(): void {
    if (!name.trim()) return;
    onSubmit(name.trim());
    onClose();
  }

  return (
    <Dialog
      title={title}
      action={{ label: submitLabel, disabled: !name.trim(), onPress: submitName }}
      onClose={onClose}
    >
      <TextField
        label={t('name')}
        value={name}
        onChange={setName}
        onSubmitEditing={submitName}
        maxLength={limits.nameLength}
        autoFocus
      />
      {children}
    </Dialog>
  );
}
