import { originsFrom } from '@intray/core/forms/origins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Labelling } from '../ui/labelled';
import { ParsedField } from '../ui/parsed-field';

interface Props extends Labelling {
  origins: string[] | undefined;
  onChange: (origins: string[]) => void;
}

export function OriginsField({ origins = [], onChange, ...labelling }: Props): ReactNode {
  const { t } = useTranslation('forms');

  function parse(typed: string): { value: string } | { error: string } {
    const found = originsFrom(typed);
    return found ? { value: found.join('\n') } : { error: t('share.notASite') };
  }

  return (
    <ParsedField
      {...labelling}
      multiline
      autoCapitalize="none"
      value={origins.join('\n')}
      spell={String}
      parse={parse}
      onChange={(lines) => onChange(originsFrom(lines) ?? [])}
    />
  );
}
