import type { Api } from '@intray/core/api/client';
import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../server/errors';
import { useChange } from '../server/routes';
import { Dialog } from '../ui/dialog';
import { TextField } from '../ui/text-field';

interface Props {
  title: string;
  name: string | undefined;
  save: (api: Api, name: string) => Promise<unknown>;
  /** Delete, unless it says otherwise. */
  remove?: false | { label?: string; toast?: string; run: (api: Api) => Promise<unknown> };
  width?: number;
  onClose: () => void;
  children?: ReactNode;
}

/** Creates, changes or deletes something that has a name. */
export function EditDialog({
  title,
  name: known = '',
  save,
  remove,
  width,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(known);
  const [wasTried, setWasTried] = useState(false);
  const { label = t('delete'), toast = t('deleted'), run } = remove || {};
  const saving = useChange((api) => save(api, name), { toast: t('saved'), then: onClose });
  const removal = useChange(async (api) => run?.(api), { toast, then: onClose });
  const latest = saving.submittedAt > removal.submittedAt ? saving : removal;

  function submit(): void {
    setWasTried(true);
    if (name.trim() && !saving.isPending) saving.mutate();
  }

  return (
    <Dialog
      {...{ title, width, onClose }}
      action={{ label: t('save'), isBusy: saving.isPending, onPress: submit }}
      aside={
        run && {
          label,
          variant: 'danger',
          isBusy: removal.isPending,
          onPress: () => removal.mutate(),
        }
      }
      error={useErrorText(latest.error)}
    >
      <TextField
        label={t('name')}
        error={wasTried && !name.trim() ? t('nameMissing') : undefined}
        value={name}
        onChange={setName}
        onSubmitEditing={submit}
        maxLength={limits.nameLength}
        autoFocus={!known}
      />
      {children}
    </Dialog>
  );
}
