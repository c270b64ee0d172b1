import { wasShown } from '@intray/core/amending/amend';
import { correctableFields } from '@intray/core/amending/openings';
import { addressesOf } from '@intray/core/cases/addresses';
import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVersion } from '../forms/queries';
import type { OwnDeed } from '../submissions/deed';
import { useReader } from '../submissions/reader';
import { useUnsentText } from '../submissions/unsent-text';
import { Banner } from '../ui/banner';
import { Select } from '../ui/select';
import { TextField } from '../ui/text-field';
import { TickList } from '../ui/tick-list';
import type { CaseProps } from './case-props';
import { DeedDialog } from './deed-dialog';

interface Writing {
  fields: ReactNode;
  /** Nothing while there is no text, which is then pointed out. */
  take: () => { text: string; notify: string | undefined } | undefined;
  clear: () => void;
}

/** A message for the case page, and whom to tell of it. */
function useWriting({ submission, design }: CaseProps): Writing {
  const { t } = useTranslation(['casework', 'server']);
  const { localise } = useReader()(design.definition);
  const addresses = addressesOf(design.definition, submission);
  const [text = '', setText] = useUnsentText(`message ${submission.id}`);
  const [notify, setNotify] = useState(addresses[0]?.address);
  const [wasTried, setWasTried] = useState(false);
  const options = addresses.map(({ address, label }) => ({
    value: address,
    label: label ? `${address} (${localise(label)})` : address,
  }));
  return {
    take() {
      setWasTried(true);
      return text.trim() ? { text, notify } : undefined;
    },
    clear: () => setText(undefined),
    fields: (
      <>
        {!submission.caseLink && <Banner tone="amber" message={t('server:errors.no_case_link')} />}
        <TextField
          label={t('messageText')}
          hint={t('messageHint')}
          error={wasTried && !text.trim() ? t('messageMissing') : undefined}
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

export function MessageDialog(props: CaseProps): ReactNode {
  const { t } = useTranslation('casework');
  const writing = useWriting(props);

  function deedOf(): OwnDeed | undefined {
    const message = writing.take();
    return message && { ...message, kind: 'message' };
  }

  return (
    <DeedDialog
      {...props}
      title={t('message')}
      label={t('send')}
      deedOf={deedOf}
      onDone={writing.clear}
    >
      {writing.fields}
    </DeedDialog>
  );
}

export function AskDialog(props: CaseProps): ReactNode {
  const { submission } = props;
  const { t } = useTranslation('casework');
  const { definition } = useVersion(submission.formId, submission.version).data ?? props.design;
  const { localise } = useReader()(definition);
  const writing = useWriting(props);
  const [keys, setKeys] = useState(submission.request?.keys ?? []);
  const [wasTried, setWasTried] = useState(false);
  const options = correctableFields(definition)
    .filter((field) => wasShown(definition, submission.values, field))
    .map(({ key, label }) => ({ id: key, name: localise(label) }));

  function deedOf(): OwnDeed | undefined {
    setWasTried(true);
    const message = writing.take();
    return message && keys.length > 0 ? { ...message, kind: 'ask', keys } : undefined;
  }

  return (
    <DeedDialog
      {...props}
      title={t('ask')}
      label={t('send')}
      deedOf={deedOf}
      onDone={writing.clear}
    >
      {writing.fields}
      <TickList
        label={t('askedFields')}
        hint={t('askedFieldsHint')}
        error={wasTried && keys.length === 0 ? t('askedFieldsMissing') : undefined}
        options={options}
        chosen={keys}
        onChange={setKeys}
      />
    </DeedDialog>
  );
}
