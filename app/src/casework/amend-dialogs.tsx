import {
  createCorrectionScope,
  createOfficeScope,
  type EditScope,
} from '@intray/core/amending/scopes';
import { findField } from '@intray/core/forms/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../submissions/reader';
import type { SingleItemCommand } from '../submissions/use-command';
import { Hint } from '../ui/labelled';
import { AmendmentFields, useAmendmentForm } from './amendment-form';
import type { CaseDialogProps } from './case-props';
import { CommandDialog } from './command-dialog';

function AmendDialog({
  kind,
  scope,
  ...props
}: CaseDialogProps & { kind: 'office' | 'correct'; scope: EditScope }): ReactNode {
  const { t } = useTranslation(['casework', 'ui']);
  const { localise } = useReader()(scope.definition);
  const lockedLabels = (scope.lockedKeys ?? []).map((key) =>
    localise(findField(scope.definition, key)?.field.label),
  );
  const amendmentForm = useAmendmentForm(props, scope);

  async function buildCommand(): Promise<SingleItemCommand | undefined> {
    const amendment = await amendmentForm.buildAmendment();
    return amendment && { ...amendment, kind };
  }

  return (
    <CommandDialog {...props} title={t(kind)} label={t('ui:save')} buildCommand={buildCommand}>
      <Hint>{t(`${kind}Hint`)}</Hint>
      <AmendmentFields {...amendmentForm} />
      <Hint>{lockedLabels.length > 0 && t('locked', { fields: lockedLabels.join(', ') })}</Hint>
    </CommandDialog>
  );
}

export function OfficeDialog(props: CaseDialogProps): ReactNode {
  return <AmendDialog {...props} kind="office" scope={createOfficeScope(props.design)} />;
}

export function CorrectDialog(props: CaseDialogProps): ReactNode {
  return (
    <AmendDialog {...props} kind="correct" scope={createCorrectionScope(props.design.definition)} />
  );
}
