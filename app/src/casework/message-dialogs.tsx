import { wasVisible } from '@intray/core/amending/amend';
import { listCorrectableFields } from '@intray/core/amending/scopes';
import { listEmailAddresses } from '@intray/core/cases/addresses';
import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVersion } from '../forms/queries';
import { useReader } from '../submissions/reader';
import { useUnsentText } from '../submissions/unsent-text';
import type { SingleItemCommand } from '../submissions/use-command';
import { Banner } from '../ui/banner';
import { Select } from '../ui/select';
import { TextField } from '../ui/text-field';
import { TickList } from '../ui/tick-list';
import type { CaseDialogProps } from './case-props';
import { CommandDialog } from './command-dialog';

interface MessageForm {
  fields: ReactNode;
  /** Returns the message, or shows a validation error and returns undefined. */
  validateMessage: () => { text: string; notify: string | undefined } | undefined;
  clearMessage: () => void;
}

/** Form state for a case page message and its notification address. */
function useMessageForm({ submission, design }: CaseDialogProps): MessageForm {
  const { t } = useTranslation(['casework', 'server']);
  const { localise } = useReader()(design.definition);
  const addresses = listEmailAddresses(design.definition, submission);
  const [text = '', setText] = useUnsentText(`message ${submission.id}`);
  const [notify, setNotify] = useState(addresses[0]?.address);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const options = addresses.map(({ address, label }) => ({
    value: address,
    label: label ? `${address} (${localise(label)})` : address,
  }));
  return {
    validateMessage() {
      setHasSubmitted(true);
      return text.trim() ? { text, notify } : undefined;
    },
    clearMessage: () => setText(undefined),
    fields: (
      <>
        {!submission.caseLink && <Banner tone="amber" message={t('server:errors.no_case_link')} />}
        <TextField
          label={t('messageText')}
          hint={t('messageHint')}
          error={hasSubmitted && !text.trim() ? t('messageMissing') : undefined}
          multiline
          maxLength={limits.textLength}
          value={text}
          onChange={setText}
        />
        {options.length > 0 && (
          <Select<string | undefined>
            label={t('notify')}
            options={[...options, { value: undefined, label: t('notifyNobody') }]}
            value={notify}
            onChange={setNotify}
          />
        )}
        {!notify && <Banner tone="blue" message={t('notNotified')} />}
      </>
    ),
  };
}

export function MessageDialog(props: CaseDialogProps): ReactNode {
  const { t } = useTranslation('casework');
  const messageForm = useMessageForm(props);

  function buildCommand(): SingleItemCommand | undefined {
    const message = messageForm.validateMessage();
    return message && { ...message, kind: 'message' };
  }

  return (
    <CommandDialog
      {...props}
      title={t('message')}
      label={t('send')}
      buildCommand={buildCommand}
      onSuccess={messageForm.clearMessage}
    >
      {messageForm.fields}
    </CommandDialog>
  );
}

export function AskDialog(props: CaseDialogProps): ReactNode {
  const { submission } = props;
  const { t } = useTranslation('casework');
  const { definition } = useVersion(submission.formId, submission.version).data ?? props.design;
  const { localise } = useReader()(definition);
  const messageForm = useMessageForm(props);
  const [keys, setKeys] = useState(submission.request?.keys ?? []);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const options = listCorrectableFields(definition)
    .filter((field) => wasVisible(definition, submission.values, field))
    .map(({ key, label }) => ({ id: key, name: localise(label) }));

  function buildCommand(): SingleItemCommand | undefined {
    setHasSubmitted(true);
    const message = messageForm.validateMessage();
    return message && keys.length > 0 ? { ...message, kind: 'ask', keys } : undefined;
  }

  return (
    <CommandDialog
      {...props}
      title={t('ask')}
      label={t('send')}
      buildCommand={buildCommand}
      onSuccess={messageForm.clearMessage}
    >
      {messageForm.fields}
      <TickList
        label={t('askedFields')}
        hint={t('askedFieldsHint')}
        error={hasSubmitted && keys.length === 0 ? t('askedFieldsMissing') : undefined}
        options={options}
        chosen={keys}
        onChange={setKeys}
      />
    </CommandDialog>
  );
}
