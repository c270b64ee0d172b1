import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { Select } from '../ui/select';
import { TextField } from '../ui/text-field';
import type { Setting } from './kinds';

interface Props {
  setting: Setting;
  value: string | number | undefined;
  /** A secret that the server holds, and never gives back. */
  isStored: boolean;
  isFaulty: boolean;
  onChange: (value: string) => void;
}

export function SettingField({
  setting: { name, label = name, options, isSecret },
  value,
  isStored,
  isFaulty,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('integrations');
  const labelling = { label: t(`settings.${label}`), error: isFaulty ? t('checkThis') : undefined };
  if (options) {
    return (
      <Select<string>
        {...labelling}
        options={options.map((one) => ({ value: one, label: t(`options.${one}`) }))}
        value={String(value)}
        onChange={onChange}
      />
    );
  }
  const isKept = isStored && value === undefined;
  return (
    <TextField
      {...labelling}
      hint={isKept ? t('stored') : name === 'signingSecret' && t('signingHint')}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={isSecret}
      autoComplete={isSecret ? 'new-password' : 'off'}
      value={String(value ?? '')}
      onChange={onChange}
      after={isKept && <Button label={t('clear')} onPress={() => onChange('')} />}
    />
  );
}
