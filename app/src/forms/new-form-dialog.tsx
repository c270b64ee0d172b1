import { blankForm } from '@intray/core/designing/new-parts';
import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../server/errors';
import { useGoTo } from '../shell/links';
import { to } from '../shell/routes';
import { useMember } from '../sign-in/queries';
import { Dialog } from '../ui/dialog';
import { TextField } from '../ui/text-field';
import { useCreateForm } from './queries';

export function NewFormDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('forms');
  const { defaultLanguage, languages } = useMember().organisation;
  const goTo = useGoTo();
  const creation = useCreateForm();
  const [name, setName] = useState('');
  const [wasTried, setWasTried] = useState(false);

  function create(): void {
    setWasTried(true);
    if (!name.trim() || creation.isPending) return;
    creation.mutate(blankForm(name.trim(), defaultLanguage, languages), {
      onSuccess({ id }) {
        onClose();
        goTo(to.form(id));
      },
    });
  }

  return (
    <Dialog
      title={t('newForm')}
      action={{ label: t('create'), isBusy: creation.isPending, onPress: create }}
      error={useErrorText(creation.error)}
      onClose={onClose}
    >
      <TextField
        label={t('name')}
        error={wasTried && !name.trim() ? t('nameMissing') : undefined}
        value={name}
        onChange={setName}
        onSubmitEditing={create}
        maxLength={limits.nameLength}
        autoFocus
      />
    </Dialog>
  );
}
