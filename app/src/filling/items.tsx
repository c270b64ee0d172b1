/** A page's fields, and the two kinds that hold further fields. */
import type { Item, RepeatItem, RowItem } from '@intray/core/filling/items';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { Card, flex, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { Cell, Grid } from './grid';
import { Markdown } from './markdown';
import { Question } from './questions/question';
import { SectionHeading } from './section-heading';
import { useControlRef, useSurroundings } from './surroundings';

interface RowProps extends RowItem {
  sectionKey: string;
  row: number;
  canRemove: boolean;
}

const RepeatRow = memo(function RepeatRow({
  label,
  items,
  sectionKey,
  row,
  canRemove,
}: RowProps): ReactNode {
  const { voice, editor } = useSurroundings();
  const { removeRow } = voice.texts;
  return (
    <Card gap={2} role="group" aria-label={label}>
      <Row>
        <Text variant="strong" ink="muted" style={flex.fill}>
          {label}
        </Text>
        {canRemove && (
          <Button
            variant="link"
            label={removeRow}
            aria-label={`${removeRow} ${label}`}
            onPress={() => editor?.removeRow(sectionKey, row)}
          />
        )}
      </Row>
      <Items items={items} />
    </Card>
  );
});

function Repeat(item: RepeatItem): ReactNode {
  const { voice, editor } = useSurroundings();
  const { texts } = voice;
  const { key } = item.field;
  const ref = useControlRef(item.id);
  return (
    <Stack gap={3}>
      <SectionHeading {...item} />
      {item.rows.map((one, row) => (
        <RepeatRow key={one.id} {...one} sectionKey={key} row={row} canRemove={item.canRemove} />
      ))}
      {item.canAdd && (
        <Row>
          <Button
            ref={ref}
            label={item.rows.length > 0 ? texts.addAnotherRow : texts.addRow}
            icon={Plus}
            onPress={() => editor?.addRow(key)}
          />
        </Row>
      )}
    </Stack>
  );
}

/** The session keeps what has not changed, so a keystroke draws only its own question again. */
const ItemCell = memo(function ItemCell(item: Item): ReactNode {
  return (
    <Cell field={item.field}>
      {item.kind === 'question' && <Question {...item} />}
      {item.kind === 'note' && <Markdown source={item.label} />}
      {item.kind === 'repeat' && <Repeat {...item} />}
      {item.kind === 'section' && (
        <Stack gap={3}>
          <SectionHeading {...item} />
          <Items items={item.items} />
        </Stack>
      )}
    </Cell>
  );
});

export function Items({ items }: { items: Item[] }): ReactNode {
  return (
    <Grid>
      {items.map((item) => (
        <ItemCell key={item.id} {...item} />
      ))}
    </Grid>
  );
}
