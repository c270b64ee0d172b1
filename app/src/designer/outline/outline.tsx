import { allFields, type Placed } from '@intray/core/forms/fields';
import type { Definition } from '@intray/core/forms/schema';
import type { PublishProblem } from '@intray/core/publishing/problems';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDefinition, useEditorState } from '../../drafting/editor-context';
import { useTheme } from '../../ui/theme';
import { OutlineRow, type Entry } from './outline-row';

function entriesOf(definition: Definition): Entry[] {
  const byPage = new Map(definition.pages.map((page) => [page, [] as Placed[]]));
  for (const placed of allFields(definition)) byPage.get(placed.page)?.push(placed);
  const pages = [...byPage].flatMap(([page, fields], index): Entry[] => [
    { at: 'page', id: page.key, page, index },
    ...fields.map(({ field, level }): Entry => ({ at: 'field', id: field.key, field, level })),
  ]);
  return [{ at: 'form', id: '' }, ...pages];
}

export function Outline({ problems }: { problems: PublishProblem[] }): ReactNode {
  const { t } = useTranslation('designer');
  const length = useTheme().controlHeight + 2;
  const definition = useDefinition();
  const selection = useEditorState((state) => state.selection);
  const entries = useMemo(() => entriesOf(definition), [definition]);
  const faulty = useMemo(() => new Set(problems.map(({ at, key }) => `${at} ${key}`)), [problems]);
  const selected = entries.findIndex(({ at, id }) => at === selection?.at && id === selection.key);

  const list = useRef<FlatList<Entry>>(null);
  const visible = useRef({ top: 0, height: Infinity });
  useEffect(() => {
    const offset = selected * length - visible.current.top;
    const isOutOfSight = offset < 0 || offset + length > visible.current.height;
    if (selected >= 0 && isOutOfSight)
      list.current?.scrollToIndex({ index: selected, viewPosition: 0.5, animated: false });
  }, [selected, length]);

  return (
    <FlatList
      ref={list}
      role="navigation"
      aria-label={t('outline')}
      data={entries}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <OutlineRow
          {...item}
          isSelected={index === selected}
          hasProblem={faulty.has(`${item.at} ${item.id}`)}
        />
      )}
      getItemLayout={(_, index) => ({ length, offset: length * index, index })}
      onLayout={({ nativeEvent }) => (visible.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (visible.current.top = nativeEvent.contentOffset.y)}
      initialNumToRender={28}
      windowSize={3}
      contentContainerStyle={{ paddingHorizontal: 12, paddingVertical: 4 }}
    />
  );
}
