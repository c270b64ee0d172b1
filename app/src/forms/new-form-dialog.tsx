import { blankForm } from '@intray/core/designing/new-parts';
import type { FormFile } from '@intray/core/forms/form-file';
import { formLanguage } from '@intray/core/forms/form-language';
import { limits } from '@intray/core/limits';
import { eventRegistration } from '@intray/core/templates/event-registration';
import { insuranceClaim } from '@intray/core/templates/insurance-claim';
import { parkingPermit } from '@intray/core/templates/parking-permit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../server/errors';
import { useGoTo } from '../shell/links';
import { to } from '../shell/routes';
import { useMember } from '../sign-in/queries';
import { Dialog } from '../ui/dialog';
import { Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { Tick } from '../ui/tick';
import { useCreateForm } from './queries';

const TEMPLATES = [eventRegistration, insuranceClaim, parkingPermit];

function fromTemplate(template: FormFile, name: string, wish: string): FormFile {
  const defaultLanguage = formLanguage(template.definition, [wish]);
  const title = { ...template.definition.title, [defaultLanguage]: name };
  return { ...template, name, definition: { ...template.definition, defaultLanguage, title } };
}

export function NewFormDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t, i18n } = useTranslation(['forms', 'ui']);
  const { defaultLanguage, languages } = useMember().organisation;
  const goTo = useGoTo();
  const creation = useCreateForm();
  const [name, setName] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const [template, setTemplate] = useState<FormFile>();
  const titleOf = (file: FormFile | undefined): string =>
    file?.definition.title[i18n.language] ?? '';

  function choose(chosen: FormFile | undefined): void {
    if (name === titleOf(template)) setName(titleOf(chosen));
    setTemplate(chosen);
  }

  function create(): void {
    setWasTried(true);
    if (!name.trim() || creation.isPending) return;
    creation.mutate(
      template
        ? fromTemplate(template, name.trim(), defaultLanguage)
        : blankForm(name.trim(), defaultLanguage, languages),
      {
        onSuccess({ id }) {
          onClose();
          goTo(to.form(id));
        },
      },
    );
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
        error={wasTried && !name.trim() ? t('ui:nameMissing') : undefined}
        value={name}
        onChange={setName}
        onSubmitEditing={create}
        maxLength={limits.nameLength}
        autoFocus
      />
      <Stack role="radiogroup" aria-label={t('startFrom')}>
        <Text variant="label">{t('startFrom')}</Text>
        {[undefined, ...TEMPLATES].map((one) => (
          <Tick
            key={titleOf(one)}
            role="radio"
            label={titleOf(one) || t('blank')}
            isChecked={one === template}
            onPress={() => choose(one)}
          />
        ))}
      </Stack>
    </Dialog>
  );
}
