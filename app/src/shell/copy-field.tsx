import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { Button } from '../ui/button';
import { TextField, type TextFieldProps } from '../ui/text-field';
import { useTheme } from '../ui/theme';

/** A text to take elsewhere, such as a link. */
export function CopyField(props: Omit<TextFieldProps, 'onChange'>): ReactNode {
  const { t } = useTranslation('shell');
  const { isCompact } = useTheme();
  const services = useServices();
  const copy = (): void => void services.copy(props.value).then(() => services.toast(t('copied')));
  return (
    <TextField
      {...props}
      readOnly
      selectTextOnFocus
      onChange={() => undefined}
      after={<Button label={t('copy')} icon={Copy} isIconOnly={isCompact} onPress={copy} />}
    />
  );
}
