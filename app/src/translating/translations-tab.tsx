import { withLanguages } from '@intray/core/designing/languages';
import { searchFor } from '@intray/core/languages/fold';
import { isMissing, phrasesOf, type Phrase } from '@intray/core/translating/phrases';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { useFormLanguages } from '../drafting/text-fields';
import { LanguageMenu } from '../filling/language-menu';
import { LanguageList } from '../languages/language-list';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { EmptyState } from '../ui/empty-state';
import { Bar } from '../ui/header';
import { Stack } from '../ui/layout';
import { SearchField } from '../ui/search-field';
import { useTheme } from '../ui/theme';
import { Grid } from './grid';
import { SheetMenu } from './sheet-menu';

/** Beyond these, the default language stands beside one chosen other. */
const MOST_SIDE_BY_SIDE = 4;

interface Filter {
  search: string;
  onlyMissing: boolean;
  /** Fixed when the filter is set, so that a row stays while it is being filled in. */
  ids?: Set<string>;
}

export function TranslationsTab(): ReactNode {
  const { t } = useTranslation(['translating', 'languages', 'ui']);
  const { isSplit } = useTheme();
  const editor = useEditor();
  const draft = useEditorState((state) => state.draft);
  const [defaultLanguage = '', ...others] = useFormLanguages();
  const [chosen, setChosen] = useState('');
  const [filter, setFilter] = useState<Filter>({ search: '', onlyMissing: false });
  const [editsLanguages, setEditsLanguages] = useState(false);

  const showsAll = isSplit && others.length < MOST_SIDE_BY_SIDE;
  const beside = others.includes(chosen) ? [chosen] : others.slice(0, 1);
  const languages = [defaultLanguage, ...(showsAll ? others : beside)];
  const phrases = phrasesOf(draft);
  const hasGap = (phrase: Phrase): boolean =>
    languages.some((language) => isMissing(phrase, language));

  function narrow(change: Partial<Filter>): void {
    const { search, onlyMissing } = { ...filter, ...change };
    const matches = searchFor(search);
    const found = phrases.filter(
      (one) =>
        (!onlyMissing || hasGap(one)) &&
        matches(Object.values({ ...one.builtIn, ...one.text }).join(' ')),
    );
    setFilter({
      search,
      onlyMissing,
      ids: search || onlyMissing ? new Set(found.map(({ id }) => id)) : undefined,
    });
  }

  const shown = phrases.filter(({ id }) => filter.ids?.has(id) ?? true);
  return (
    <>
      <Bar wrap>
        <Stack style={{ flexGrow: 1, flexBasis: 150, maxWidth: 280 }}>
          <SearchField
            label={t('ui:search')}
            value={filter.search}
            onChange={(search) => narrow({ search })}
          />
        </Stack>
        <Button
          label={t('missing', { count: phrases.filter(hasGap).length })}
          isSelected={filter.onlyMissing}
          onPress={() => narrow({ onlyMissing: !filter.onlyMissing })}
        />
        {!showsAll && (
          <LanguageMenu languages={others} language={beside[0] ?? ''} onChange={setChosen} />
        )}
        {isSplit && <Stack fill />}
        <Button
          label={t('languages:languages')}
          icon={Languages}
          onPress={() => setEditsLanguages(true)}
        />
        <SheetMenu />
      </Bar>
      {shown.length > 0 ? (
        <Grid phrases={shown} languages={languages} />
      ) : (
        <EmptyState
          icon={Check}
          title={filter.search ? t('ui:nothingFound') : t('nothingMissing')}
        />
      )}
      {editsLanguages && (
        <Dialog title={draft.name} onClose={() => setEditsLanguages(false)}>
          <LanguageList
            {...draft.definition}
            onChange={(changed) => editor.change(withLanguages(draft, changed))}
          />
        </Dialog>
      )}
    </>
  );
}
