import type { Input } from '@intray/core/api/routes';
import type { Submission } from '@intray/core/api/routes/submissions';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PrintButton } from '../encryption/seal-notice';
import { useInboxChoices } from '../inboxes/desk';
import { useIsOnline } from '../server/connection';
import { useDownload } from '../server/download';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { MenuButton, type MenuItem } from '../ui/menu';

export function Documents({ submission }: { submission: Submission }): ReactNode {
  const { t } = useTranslation('exporting');
  const { id, inboxId, documents, ciphertext } = submission;
  const { layouts } = useInboxChoices(inboxId);
  const { mutate, isPending } = useDownload();
  const making = (
    label: string,
    query: Input<'GET /submissions/{id}/download'>['query'],
  ): MenuItem => ({
    label,
    onPress: () =>
      mutate((api) =>
        api('GET /submissions/{id}/download', { params: { id }, query, isSlow: true }),
      ),
  });
  return (
    <Row wrap>
      {documents.map(({ key, name }) => (
        <Button
          key={key}
          label={name}
          icon={FileText}
          onPress={() =>
            mutate((api) => api('GET /submissions/{id}/documents/{key}', { params: { id, key } }))
          }
        />
      ))}
      {ciphertext ? <PrintButton submission={submission} /> : null}
      <MenuButton
        label={t('downloadAs')}
        icon={Download}
        isBusy={isPending}
        disabled={!useIsOnline()}
        items={
          ciphertext
            ? []
            : [
                ...(['pdf', 'docx', 'xml'] as const).map((format) =>
                  making(t(`formats.${format}`), { format }),
                ),
                ...layouts.map((layout) =>
                  making(`${layout.kind === 'xsl' ? 'XSL' : 'Word'}: ${layout.name}`, {
                    format: layout.kind === 'xsl' ? 'xslOutput' : 'docx',
                    integrationId: layout.id,
                  }),
                ),
              ]
        }
      />
    </Row>
  );
}
