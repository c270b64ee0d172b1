import { limits } from '@intray/core/limits';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyField } from '../shell/copy-field';
import { useCommandErrorText } from '../submissions/command-error';
import { useCommand } from '../submissions/use-command';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Row } from '../ui/layout';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';
import type { CaseDialogProps } from './case-props';

/** Manages the case link and which documents are shared. */
export function LinkDialog({ submission, design, onClose }: CaseDialogProps): ReactNode {
  const { t } = useTranslation('casework');
  const { caseLink, documents, ciphertext } = submission;
  const { mutate, isPending, error } = useCommand(submission);
  const [pendingAction, setPendingAction] = useState<'renew' | 'revoke'>();
  const closeConfirmation = (): void => setPendingAction(undefined);
  const errorText = useCommandErrorText(error, design);
  if (pendingAction) {
    const label = t(`${pendingAction}Link`);
    const onPress = (): void =>
      mutate({ kind: `${pendingAction}-link` }, { onSuccess: closeConfirmation });
    return (
      <Dialog
        title={label}
        error={errorText}
        action={{ label, variant: 'danger', isBusy: isPending, onPress }}
        onClose={closeConfirmation}
      >
        <Text>{t('linkStops')}</Text>
      </Dialog>
    );
  }
  return (
    <Dialog title={t('link')} width={560} error={errorText} onClose={onClose}>
      <Text>
        {t(ciphertext ? 'linkShowsStatus' : 'linkShows')}{' '}
        {t('linkExpires', { days: limits.caseLinkDays })}
      </Text>
      {caseLink ? (
        <CopyField label={t('privateLink')} value={caseLink} />
      ) : (
        <Banner tone="amber" message={t('noLink')} />
      )}
      <Row wrap>
        <Button
          label={t('renewLink')}
          icon={RotateCw}
          disabled={isPending}
          onPress={() => (caseLink ? setPendingAction('renew') : mutate({ kind: 'renew-link' }))}
        />
        {caseLink ? (
          <Button
            variant="danger"
            label={t('revokeLink')}
            disabled={isPending}
            onPress={() => setPendingAction('revoke')}
          />
        ) : null}
      </Row>
      {!ciphertext &&
        documents.map(({ key, name, isShared }) => (
          <Switch
            key={key}
            label={t('shareDocument', { name })}
            isOn={isShared}
            onChange={(isOn) => mutate({ kind: 'share', key, isShared: isOn })}
          />
        ))}
    </Dialog>
  );
}
