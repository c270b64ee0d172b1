import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnDeed } from '../submissions/deed';
import { useReader } from '../submissions/reader';
import { Select } from '../ui/select';
import { Switch } from '../ui/switch';
import { TextField } from '../ui/text-field';
import type { CaseProps } from './case-props';
import { DeedDialog } from './deed-dialog';
import { Letters } from './letters';

export function StatusDialog(props: CaseProps): ReactNode {
  const { submission, design } = props;
  const { t } = useTranslation('casework');
  const { staffText } = useReader()(design.definition);
  const [status, setStatus] = useState<string>();
  const [reason, setReason] = useState('');
  const [runsRules, setRunsRules] = useState(false);
  const [wasTried, setWasTried] = useState(false);
  const options = design.workflow.states.flatMap(({ key, label }) =>
    key === submission.status ? [] : { value: key, label: staffText(label) },
  );

  function deedOf(): OwnDeed | undefined {
    setWasTried(true);
    return status && reason.trim() ? { kind: 'status', status, reason, runsRules } : undefined;
  }

  return (
    <DeedDialog {...props} title={t('status')} label={t('setStatus')} deedOf={deedOf}>
      <Select
        label={t('newStatus')}
        error={wasTried && !status ? t('statusMissing') : undefined}
        options={options}
        value={status}
        onChange={setStatus}
      />
      <TextField
        label={t('reason')}
        hint={t('reasonHint')}
        error={wasTried && !reason.trim() ? t('reasonMissing') : undefined}
        multiline
        maxLength={limits.textLength}
        value={reason}
        onChange={setReason}
      />
      <Switch
        label={t('runsRules')}
        hint={t('runsRulesHint')}
        isOn={runsRules}
        onChange={setRunsRules}
      />
      {runsRules && (
        <Letters submission={submission} occasion={status !== undefined && { status }} />
      )}
    </DeedDialog>
  );
}
