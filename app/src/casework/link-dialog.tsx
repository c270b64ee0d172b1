import { limits } from '@intray/core/limits';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyField } from '../shell/copy-field';
import { useDeed } from '../submissions/deed';
import { useRefusalText } from '../submissions/refusal';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Row } from '../ui/layout';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';
import type { CaseProps } from './case-props';

/** The case page: its link, and the documents that it shows. */
export function LinkDialog({ submission, design, onClose }: CaseProps): ReactNode {
  const { t } = useTranslation('casework');
  const { caseLink, documents, ciphertext } = submission;
  const { mutate, isPending, error } = useDeed(submission);
  const [asked, setAsked] = useState<'renew' | 'revoke'>();
  const back = (): void => setAsked(undefined);
  const refusal = useRefusalText(error, design);
  if (asked) {
    const label = t(`${asked}Link`);
    const onPress = (): void => mutate({ kind: `${asked}-link` }, { onSuccess: back });
    return (
      <Dialog
        title={label}
        error={refusal}
        action={{ label, variant: 'danger', isBusy: isPending, onPress }}
        onClose={back}
      >
        <Text>{t('linkStops')}</Text>
      </Dialog>
    );
  }
  return (
    <Dialog title={t('link')} width={560} error={refusal} onClose={onClose}>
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
          onPress={() => (caseLink ? setAsked('renew') : mutate({ kind: 'renew-link' }))}
        />
        {caseLink ? (
          <Button
            variant="danger"
            label={t('revokeLink')}
            disabled={isPending}
            onPress={() => setAsked('revoke')}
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
