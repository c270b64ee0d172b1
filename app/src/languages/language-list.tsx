import { tagFrom } from '@intray/core/languages/choose-language';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { flex, Row, Stack } from '../ui/layout';
import { MoreMenu } from '../ui/menu';
import { Select } from '../ui/select';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { useTheme } from '../ui/theme';
import { listLanguageOptions, useLanguageName } from './names';

export interface Languages {
  languages: string[];
  defaultLanguage: string;
}

interface Props extends Languages {
  onChange: (changed: Languages) => void;
}

/** Edits which languages something has, and which of them is the default. */
export function LanguageList({ languages, defaultLanguage, onChange }: Props): ReactNode {
  const { t, i18n } = useTranslation('languages');
  const { controlHeight } = useTheme();
  const nameOf = useLanguageName();
  const [code, setCode] = useState<string>();
  const typedTag = tagFrom(code ?? '');
  const all = useMemo(() => listLanguageOptions(i18n.language), [i18n.language]);
  const setLanguages = (changed: string[]): void =>
    onChange({ defaultLanguage, languages: changed });

  return (
    <Stack gap={1}>
      <Text variant="label">{t('languages')}</Text>
      {languages.map((tag) => (
        <Row key={tag} style={{ minHeight: controlHeight }}>
          <Text style={flex.fill}>{nameOf(tag)}</Text>
          {tag === defaultLanguage ? (
            <Badge label={t('default')} />
          ) : (
            <MoreMenu
              label={t('actionsFor', { language: nameOf(tag) })}
              items={[
                {
                  label: t('makeDefault'),
                  icon: Star,
                  onPress: () => onChange({ languages, defaultLanguage: tag }),
                },
                {
                  label: t('remove'),
                  icon: Trash,
                  isDangerous: true,
                  onPress: () => setLanguages(languages.filter((other) => other !== tag)),
                },
              ]}
            />
          )}
        </Row>
      ))}
      <Select
        label={t('add')}
        isLabelHidden
        prompt={t('addPrompt')}
        options={[
          { value: '', label: t('other') },
          ...all.filter(({ value }) => !languages.includes(value)),
        ]}
        value={undefined}
        onChange={(tag) => (tag ? setLanguages([...languages, tag]) : setCode(''))}
      />
      {code !== undefined && (
        <TextField
          label={t('code')}
          hint={t('codeHint')}
          value={code}
          onChange={setCode}
          autoCapitalize="none"
          after={
            <Button
              label={t('addCode')}
              disabled={!typedTag || languages.includes(typedTag)}
              onPress={() => typedTag && setLanguages([...languages, typedTag])}
            />
          }
        />
      )}
    </Stack>
  );
}
