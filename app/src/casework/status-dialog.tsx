import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../submissions/reader';
import type { SingleItemCommand } from '../submissions/use-command';
import { Select } from '../ui/select';
import { Switch } from '../ui/switch';
import { TextField } from '../ui/text-field';
import type { CaseDialogProps } from './case-props';
import { CommandDialog } from './command-dialog';
import { CorrespondencePreview } from './correspondence-preview';

export function StatusDialog(props: CaseDialogProps): ReactNode {
  const { submission, design } = props;
  const { t } = useTranslation('casework');
  const { staffText } = useReader()(design.definition);
  const [status, setStatus] = useState<string>();
  const [reason, setReason] = useState('');
  const [runsRules, setRunsRules] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const options = design.workflow.states.flatMap(({ key, label }) =>
    key === submission.status ? [] : { value: key, label: staffText(label) },
  );

  function buildCommand(): SingleItemCommand | undefined {
    setHasSubmitted(true);
    return status && reason.trim() ? { kind: 'status', status, reason, runsRules } : undefined;
  }

  return (
    <CommandDialog
      {...props}
      title={t('status')}
      label={t('setStatus')}
      buildCommand={buildCommand}
    >
      <Select
        label={t('newStatus')}
        error={hasSubmitted && !status ? t('statusMissing') : undefined}
        options={options}
        value={status}
        onChange={setStatus}
      />
      <TextField
        label={t('reason')}
        hint={t('reasonHint')}
        error={hasSubmitted && !reason.trim() ? t('reasonMissing') : undefined}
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
        <CorrespondencePreview
          submission={submission}
          request={status !== undefined && { status }}
        />
      )}
    </CommandDialog>
  );
}
