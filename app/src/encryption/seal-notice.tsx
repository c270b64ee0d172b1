import type { Submission } from '@intray/core/api/routes/submissions';
import { printableHtml } from '@intray/core/documents/html';
import { answerBlocks } from '@intray/core/documents/paper';
import type { Seal } from '@intray/core/encryption/unseal';
import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDesign } from '../inboxes/queries';
import { useServices } from '../platform/services';
import { useLink } from '../shell/links';
import { to } from '../shell/routes';
import { useReader } from '../submissions/reader';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';

export function SealNotice({ seal }: { seal: Seal }): ReactNode {
  const { t } = useTranslation('encryption');
  const link = useLink(to.settingsSection('encryption'));
  return (
    <Banner
      isFlush
      tone={seal === 'open' ? 'teal' : seal === 'locked' ? 'amber' : 'red'}
      icon={Lock}
      message={t(`seals.${seal}`)}
    >
      {seal === 'locked' && <Button label={t('getAccess')} {...link} />}
    </Banner>
  );
}

export function PrintButton({ submission }: { submission: Submission }): ReactNode {
  const { t } = useTranslation('encryption');
  const { print } = useServices();
  const definition = useDesign(submission)?.definition;
  const readerOf = useReader();
  if (!print || !definition) return null;
  const reader = readerOf(definition);
  const html = (): string =>
    printableHtml(
      `${reader.localise(definition.title)} ${submission.reference}`,
      answerBlocks(definition, submission.values, reader),
    );
  return <Button label={t('print')} icon={Printer} onPress={() => print(html())} />;
}
