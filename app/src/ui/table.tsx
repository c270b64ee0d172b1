/** A list that has columns on a wide screen and two lines per row on a phone. */
import type { ReactElement, ReactNode } from 'react';
import { FlatList, useWindowDimensions, type ViewStyle } from 'react-native';
import { Row, Stack } from './layout';
import { Text } from './text';
import { themedStyles, useTheme } from './theme';
import { Touchable, type Press } from './touchable';

export interface Column {
  title: string;
  /** Fixed. Without one, the column shares the room that is left, by `share`. */
  width?: number;
  share?: number;
  isNumeric?: boolean;
  isQuiet?: boolean;
}

function sizeOf({ width, share = 1, isNumeric }: Column): ViewStyle {
  const justifyContent = isNumeric ? 'flex-end' : 'flex-start';
  return width ? { width, justifyContent } : { flex: share, minWidth: 0, justifyContent };
}

function useRowHeight(): number {
  return (useTheme().isCompact ? 72 : 44) * Math.max(1, useWindowDimensions().fontScale);
}

interface TableProps<Item> {
  columns: Column[];
  items: Item[];
  /** Gives a `TableRow`. */
  row: (item: Item) => ReactElement;
  onEndReached?: () => void;
}

export function Table<Item>({ columns, items, row, onEndReached }: TableProps<Item>): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const length = useRowHeight();
  return (
    <>
      {!isCompact && (
        <Row gap={4} style={styles.head}>
          {columns.map((column, index) => (
            <Row key={index} style={sizeOf(column)}>
              <Text variant="caption" ink="muted" numberOfLines={1} style={styles.title}>
                {column.title}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      <FlatList
        data={items}
        renderItem={({ item }) => row(item)}
        getItemLayout={(_, index) => ({ length, offset: length * index, index })}
        initialNumToRender={20}
        windowSize={5}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

interface TableRowProps extends Partial<Press> {
  columns: Column[];
  /** One per column. Text is cut to one line. */
  cells: ReactNode[];
  /** The row on a phone: what starts and ends each of its two lines. */
  compact: { title: ReactNode; titleEnd?: ReactNode; detail: ReactNode; detailEnd?: ReactNode };
  isSelected?: boolean;
}

function inText(content: ReactNode, props: Parameters<typeof Text>[0] = {}): ReactNode {
  if (typeof content !== 'string') return content;
  return (
    <Text numberOfLines={1} {...props}>
      {content}
    </Text>
  );
}

export function TableRow({
  columns,
  cells,
  compact,
  isSelected,
  onPress,
  href,
  role,
}: TableRowProps): ReactNode {
  const { isCompact } = useTheme();
  const style = [useStyles().row, { height: useRowHeight() }];
  const quiet = { variant: 'caption', ink: 'muted' } as const;
  const content = isCompact ? (
    <Stack fill gap={1}>
      <Row>
        <Row fill>{inText(compact.title, { variant: 'label' })}</Row>
        {inText(compact.titleEnd, quiet)}
      </Row>
      <Row justify="space-between">
        {inText(compact.detail, quiet)}
        {inText(compact.detailEnd, quiet)}
      </Row>
    </Stack>
  ) : (
    columns.map((column, index) => (
      <Row key={index} gap={1} style={sizeOf(column)}>
        {inText(cells[index], { ink: column.isQuiet ? 'muted' : 'ink' })}
      </Row>
    ))
  );
  if (!onPress) return <Row style={style}>{content}</Row>;
  return (
    <Touchable {...{ onPress, href, role, isSelected, style }} aria-current={isSelected}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours, gutter }) => ({
  head: { height: 35, paddingHorizontal: gutter, borderBottomWidth: 1, borderColor: colours.line },
  title: { fontWeight: '500' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: gutter,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
}));
