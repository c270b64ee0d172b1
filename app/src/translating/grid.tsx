import { isMissing, withWording, type Phrase } from '@intray/core/translating/phrases';
import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, TextInput, useWindowDimensions, View } from 'react-native';
import { useEditor } from '../drafting/editor-context';
import { useLanguageName } from '../languages/names';
import { useMay } from '../sign-in/queries';
import { useControlStyles } from '../ui/labelled';
import { flex, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { themedStyles, useTheme } from '../ui/theme';

/** A text box does not grow by itself in a browser, so its height is reckoned from its text. */
function useCellHeight({ phrase: { text, builtIn }, languages }: RowProps): number {
  const { isCompact, textSize } = useTheme();
  const width = (useWindowDimensions().width - (isCompact ? 32 : 400)) / languages.length - 30;
  const linesOf = (wording = ''): number =>
    wording
      .split('\n')
      .reduce(
        (lines, paragraph) => lines + Math.ceil((paragraph.length * textSize * 0.62 + 1) / width),
        0,
      );
  const lines = Math.max(
    2,
    ...languages.map((language) => linesOf(text[language] || builtIn?.[language])),
  );
  return Math.min(lines, 12) * (textSize + 4) + 16;
}

interface RowProps {
  phrase: Phrase;
  /** The default language first. */
  languages: string[];
}

const PhraseRow = memo(function PhraseRow({ phrase, languages }: RowProps): ReactNode {
  const { t } = useTranslation('translating');
  const { colours } = useTheme();
  const styles = useStyles();
  const control = useControlStyles();
  const editor = useEditor();
  const nameOf = useLanguageName();
  const mayDesign = useMay('design');
  const height = useCellHeight({ phrase, languages });
  const { id, kind, text, builtIn } = phrase;
  const source = text[languages[0] ?? ''] || (builtIn?.[languages[0] ?? ''] ?? builtIn?.en ?? '');

  const cell = (language: string): ReactNode => (
    <TextInput
      key={language}
      aria-label={`${source.slice(0, 60)} · ${nameOf(language)}`}
      multiline
      readOnly={!mayDesign}
      value={text[language] ?? ''}
      placeholder={
        isMissing(phrase, language) ? t('fallsBack', { text: source }) : builtIn?.[language]
      }
      placeholderTextColor={colours.muted}
      onChangeText={(wording) =>
        editor.change(withWording(editor.state().draft, phrase, language, wording), {
          topic: `${id} ${language}`,
        })
      }
      style={[
        control.box,
        control.text,
        styles.cell,
        { height },
        isMissing(phrase, language) && styles.missing,
      ]}
    />
  );

  return (
    <View style={styles.row}>
      <Text variant="caption" ink="muted" numberOfLines={2} style={styles.kind}>
        {t(`kinds.${kind}`)}
      </Text>
      <Row style={styles.cells}>{languages.map(cell)}</Row>
    </View>
  );
}, dequal);

export function Grid({
  phrases,
  languages,
}: {
  phrases: Phrase[];
  languages: string[];
}): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const nameOf = useLanguageName();

  return (
    <>
      <Row style={styles.head}>
        {!isCompact && <View style={styles.kind} />}
        {languages.map((language) => (
          <Text key={language} variant="label" style={flex.fill}>
            {nameOf(language)}
          </Text>
        ))}
      </Row>
      <FlatList
        data={phrases}
        renderItem={({ item }) => <PhraseRow phrase={item} languages={languages} />}

        initialNumToRender={14}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const useStyles = themedStyles(({ colours, gutter, isCompact }) => ({
  head: {
    paddingHorizontal: gutter,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  row: {
    flexDirection: isCompact ? 'column' : 'row',
    columnGap: 8,

    paddingHorizontal: gutter,
    paddingVertical: 6,
  },
  kind: isCompact ? {} : { width: 120, paddingTop: 6 },
  cells: isCompact ? {} : flex.fill,
  cell: { flex: 1, minWidth: 0, borderColor: colours.buttonBorder, textAlignVertical: 'top' },
  missing: {
    borderStyle: 'dashed',
    borderColor: colours.tones.amber.ink,
    backgroundColor: colours.tones.amber.ground,
  },
}));
