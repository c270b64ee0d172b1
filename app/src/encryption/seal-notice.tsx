import type { InboxFilter } from '@intray/core/api/routes/desk';
import type { Submission } from '@intray/core/api/routes/submissions';
import { printableHtml } from '@intray/core/documents/html';
import { answerBlocks } from '@intray/core/documents/paper';
import type { Seal } from '@intray/core/encryption/unseal';
import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { useLink } from '../shell/links';
import { to } from '../shell/routes';
import { useDesign } from '../submissions/designs';
import { useReader } from '../submissions/reader';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useKeyring } from './queries';
import { isReadable } from './unsealed';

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

/** Says where a list's search or order leaves encrypted answers out. */
export function SealedListNotice({ filter }: { filter: InboxFilter }): ReactNode {
  const { t } = useTranslation('encryption');
  const link = useLink(to.settingsSection('encryption'));
  const { data: keyring } = useKeyring();
  if (filter.q && keyring?.isHolder === false)
    return (
      <Banner isFlush tone="amber" icon={Lock} message={t('notSearched')}>
        <Button label={t('getAccess')} {...link} />
      </Banner>
    );
  return filter.sort?.includes('values.') ? (
    <Banner isFlush tone="blue" icon={Lock} message={t('notSorted')} />
  ) : null;
}

export function PrintButton({
  submission,
}: {
  submission: Submission & { seal?: Seal };
}): ReactNode {
  const { t } = useTranslation('encryption');
  const { print } = useServices();
  const definition = useDesign(submission)?.definition;
  const readerOf = useReader();
  if (!print || !definition || !isReadable(submission)) return null;
  const reader = readerOf(definition);
  const html = (): string =>
    printableHtml(
      `${reader.localise(definition.title)} ${submission.reference}`,
      answerBlocks(definition, submission.values, reader),
    );
  return <Button label={t('print')} icon={Printer} onPress={() => print(html())} />;
}
