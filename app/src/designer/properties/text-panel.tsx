import { cleanText } from '@intray/core/answers/clean-text';
import { matchesPattern, patternFault } from '@intray/core/answers/patterns';
import { readyPatterns } from '@intray/core/designing/ready-patterns';
import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextFields } from '../../drafting/text-fields';
import { Badge } from '../../ui/badge';
import { Disclosure } from '../../ui/disclosure';
import { Select } from '../../ui/select';
import { TextField } from '../../ui/text-field';
import { useSetter, type PanelProps } from './field-edit';
import { RangeFields } from './range-fields';

const readyNames = Object.keys(readyPatterns) as (keyof typeof readyPatterns)[];

function TryPattern({ pattern }: { pattern: string }): ReactNode {
  const { t } = useTranslation('designer');
  const [sample, setSample] = useState('');
  const fits = matchesPattern(pattern, cleanText(sample));
  const verdict = sample ? (
    <Badge tone={fits ? 'green' : 'red'} label={fits ? t('accepted') : t('refused')} />
  ) : null;
  return <TextField label={t('tryPattern')} value={sample} onChange={setSample} after={verdict} />;
}

export function TextPanel({ placed: { field } }: PanelProps<'text'>): ReactNode {
  const { t } = useTranslation(['designer', 'publishing']);
  const set = useSetter(field);
  const { pattern } = field;
  const [wantsOwn, setWantsOwn] = useState(false);
  const ready = readyNames.find((name) => readyPatterns[name].pattern === pattern);
  const kind = wantsOwn || (pattern && !ready) ? 'own' : (ready ?? 'none');
  const fault = pattern && patternFault(pattern);

  function choose(chosen: typeof kind): void {
    setWantsOwn(chosen === 'own');
    if (chosen !== 'own')
      set(
        chosen === 'none'
          ? { pattern: undefined, patternMessage: undefined }
          : readyPatterns[chosen],
      );
  }

  return (
    <Disclosure title={t('lengthAndPattern')} startsOpen={Boolean(pattern ?? field.min)}>
      <RangeFields
        range={field}
        labels={{ min: t('minLength'), max: t('maxLength') }}
        countsTo={limits.textLength}
        onChange={set}
      />
      <Select
        label={t('format')}
        options={(['none', ...readyNames, 'own'] as const).map((value) => ({
          value,
          label: t(`formats.${value}`),
        }))}
        value={kind}
        onChange={choose}
      />
      {kind === 'own' && (
        <TextField
          label={t('pattern')}
          hint={t('patternHint')}
          error={fault && t(`publishing:problems.${fault}`)}
          value={pattern ?? ''}
          onFocus={() => setWantsOwn(true)}
          onChange={(typed) => set({ pattern: typed || undefined })}
          maxLength={limits.patternLength}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {pattern && !fault ? <TryPattern pattern={pattern} /> : null}
      {pattern ? (
        <TextFields
          label={t('patternMessage')}
          text={field.patternMessage}
          onChange={(patternMessage) => set({ patternMessage })}
        />
      ) : null}
    </Disclosure>
  );
}
