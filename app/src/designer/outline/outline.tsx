import { dropField } from '@intray/core/designing/move';
import { allFields, listAllPages, type Placed } from '@intray/core/forms/fields';
import type { Definition } from '@intray/core/forms/schema';
import type { PublishProblem } from '@intray/core/publishing/problems';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDefinition, useEditor, useEditorState } from '../../drafting/editor-context';
import { useMay } from '../../sign-in/queries';
import { useTheme } from '../../ui/theme';
import { useDrag } from './drag';
import { OutlineRow, type Entry } from './outline-row';

function entriesOf(definition: Definition): Entry[] {
  const byPage = new Map(listAllPages(definition).map((page) => [page, [] as Placed[]]));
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
  const mayDesign = useMay('design');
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

  const editor = useEditor();
  const { drag, gripOf } = useDrag({
    ref: list,
    viewport: visible,
    rowHeight: length,
    onDrop({ from, under }) {
      const current = editor.state().draft.definition;
      const rows = entriesOf(current);
      const [held, above] = [rows[from], rows[Math.max(1, Math.min(under, rows.length - 1))]];
      if (held?.at !== 'field' || !above || above.at === 'form') return;
      const dropped = dropField(
        current,
        held.field,
        above.at === 'page' ? above.page : above.field,
      );
      if (dropped !== current) editor.change({ definition: dropped });
    },
  });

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
          row={index}
          gripOf={mayDesign ? gripOf : undefined}
          isDropTarget={index === drag?.under}
          isSelected={index === (drag?.from ?? selected)}
          hasProblem={faulty.has(`${item.at} ${item.id}`)}
        />
      )}
      getItemLayout={(_, index) => ({ length, offset: length * index, index })}
      onLayout={({ nativeEvent }) => (visible.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (visible.current.top = nativeEvent.contentOffset.y)}
      initialNumToRender={28}
      // The held row must stay in the list, however far that scrolls.
      windowSize={drag ? 41 : 3}
      contentContainerStyle={{ paddingHorizontal: 12, paddingVertical: 4 }}
    />
  );
}
