import { localDay } from '@intray/core/calendar/days';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { textFile, textOf } from '../platform/files';
import { useServices } from '../platform/services';
import { useDownload } from '../server/download';
import { useErrorText } from '../server/errors';
import { useChange } from '../server/routes';
import { useMember } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { TextField, type TextFieldProps } from '../ui/text-field';
import type { Keyring, NewKey } from './keyring';
import { keysOnSheet } from './sheet';

function SheetField({
  value,
  onChange,
  error,
}: Pick<TextFieldProps, 'value' | 'onChange' | 'error'>): ReactNode {
  const { t } = useTranslation('encryption');
  const services = useServices();
  const pick = (): void =>
    void services
      .pickFiles()
      .then(async ([file]) => file && onChange(await textOf(file).catch(() => '')));
  return (
    <Stack>
      <TextField
        label={t('sheet')}
        hint={t('sheetHint')}
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        {...{ value, onChange, error }}
      />
      <Button variant="link" label={t('openSheet')} icon={Upload} onPress={pick} />
    </Stack>
  );
}

export function RecoverDialog({
  keyring,
  onClose,
}: {
  keyring: Keyring;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('encryption');
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error } = useChange(() => keyring.recover(typed), { then: onClose });
  return (
    <Dialog
      title={t('recover')}
      error={useErrorText(error)}
      action={{ label: t('unlock'), isBusy: isPending, onPress: () => mutate() }}
      onClose={onClose}
    >
      <SheetField value={typed} onChange={setTyped} />
    </Dialog>
  );
}

/** A key is registered only once its recovery sheet has been read back. */
export function NewKeyDialog({
  newKey,
  onClose,
}: {
  newKey: NewKey;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('encryption');
  const { name } = useMember().organisation;
  const saving = useDownload();
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error } = useChange(newKey.register, { then: onClose });
  const isProved = keysOnSheet(typed).includes(newKey.identity);
  const save = (): void =>
    saving.mutate(() =>
      Promise.resolve(
        textFile(
          `intray-recovery-${localDay(new Date())}.txt`,
          'text/plain',
          newKey.sheet(t('sheetText', { name })),
        ),
      ),
    );
  return (
    <Dialog
      title={t('newKey')}
      width={540}
      error={useErrorText(error)}
      action={{
        label: t('useKey'),
        disabled: !isProved,
        isBusy: isPending,
        onPress: () => mutate(),
      }}
      onClose={onClose}
    >
      <Text>{t('saveFirst')}</Text>
      <Row>
        <Button label={t('saveSheet')} onPress={save} />
      </Row>
      <Text>{t('thenProve')}</Text>
      <SheetField
        value={typed}
        onChange={setTyped}
        error={typed && !isProved ? t('notThisSheet') : undefined}
      />
    </Dialog>
  );
}
