import { correctionOf, officeEntry, type Opening } from '@intray/core/amending/openings';
import { findField } from '@intray/core/forms/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnDeed } from '../submissions/deed';
import { useReader } from '../submissions/reader';
import { Hint } from '../ui/labelled';
import { AmendedFields, useAmending } from './amending';
import type { CaseProps } from './case-props';
import { DeedDialog } from './deed-dialog';

function AmendDialog({
  kind,
  opening,
  ...props
}: CaseProps & { kind: 'office' | 'correct'; opening: Opening }): ReactNode {
  const { t } = useTranslation(['casework', 'ui']);
  const { localise } = useReader()(opening.definition);
  const locked = (opening.lockedKeys ?? []).map((key) =>
    localise(findField(opening.definition, key)?.field.label),
  );
  const amending = useAmending(props, opening);

  async function deedOf(): Promise<OwnDeed | undefined> {
    const amendment = await amending.finish();
    return amendment && { ...amendment, kind };
  }

  return (
    <DeedDialog {...props} title={t(kind)} label={t('ui:save')} deedOf={deedOf}>
      <Hint>{t(`${kind}Hint`)}</Hint>
      <AmendedFields {...amending} />
      <Hint>{locked.length > 0 && t('locked', { fields: locked.join(', ') })}</Hint>
    </DeedDialog>
  );
}

export function OfficeDialog(props: CaseProps): ReactNode {
  return <AmendDialog {...props} kind="office" opening={officeEntry(props.design)} />;
}

export function CorrectDialog(props: CaseProps): ReactNode {
  return <AmendDialog {...props} kind="correct" opening={correctionOf(props.design.definition)} />;
}
