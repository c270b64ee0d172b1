import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useEditorState } from '../drafting/editor-context';
import { useServices } from '../platform/services';
import { CopyField } from '../shell/copy-field';
import { useLink } from '../shell/links';
import { to } from '../shell/routes';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Card, Pane, Row, Scroll } from '../ui/layout';
import { EmbedPanel } from './embed-panel';
import { QrCode } from './qr-code';

export function ShareTab(): ReactNode {
  const { t } = useTranslation('forms');
  const form = useEditorState((state) => state.form);
  const url = `${useServices().serverUrl}/f/${form.id}`;
  const fillLink = useLink(to.fill(form.id));
  if (form.version === 0)
    return <EmptyState icon={Link} title={t('share.none')} message={t('share.noneHint')} />;
  return (
    <Pane ground="canvas">
      <Scroll maxWidth={760}>
        <Card>
          <CopyField
            label={t('share.link')}
            hint={`${t('settings.access')}: ${t(`access.${form.settings.access ?? 'public'}`)}`}
            value={url}
          />
          <Row wrap>
            <Button
              label={t('share.open')}
              icon={ExternalLink}
              onPress={() => void Linking.openURL(url)}
            />
            <Button label={t('share.fillIn')} icon={PenLine} {...fillLink} />
          </Row>
          <QrCode url={url} name={form.name} />
        </Card>
        <EmbedPanel />
      </Scroll>
    </Pane>
  );
}
