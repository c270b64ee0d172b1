import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { SHORTCUTS_OFF } from '../shell/shortcuts';
import { Badge } from '../ui/badge';
import { Dialog } from '../ui/dialog';
import { Row, Stack } from '../ui/layout';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';

const KEYS = {
  J: 'next',
  K: 'previous',
  '1 – 9': 'button',
  C: 'claim',
  N: 'note',
  U: 'unread',
  X: 'select',
  '/': 'search',
  Esc: 'close',
  '?': 'title',
} as const;

export function ShortcutsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('inboxes', { keyPrefix: 'shortcuts' });
  const { lasting } = useServices();
  const [isOn, setIsOn] = useState(!lasting.getItem(SHORTCUTS_OFF));

  function turn(on: boolean): void {
    lasting.setItem(SHORTCUTS_OFF, on ? '' : 'yes');
    setIsOn(on);
  }

  return (
    <Dialog title={t('title')} onClose={onClose}>
      <Stack gap={2}>
        {Object.entries(KEYS).map(([key, name]) => (
          <Row key={key} justify="space-between">
            <Text>{t(name)}</Text>
            <Badge label={key} />
          </Row>
        ))}
      </Stack>
      <Switch label={t('use')} isOn={isOn} onChange={turn} />
    </Dialog>
  );
}
