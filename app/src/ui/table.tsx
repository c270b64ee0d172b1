/** A list that has columns on a wide screen and two lines per row on a phone. */
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Icon } from './icon';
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
  direction?: 'ascending' | 'descending';
  onSort?: () => void;
}

function sizeOf({ width, share = 1, isNumeric }: Column): ViewStyle {
  const justifyContent = isNumeric ? 'flex-end' : 'flex-start';
  return width ? { width, justifyContent } : { flex: share, minWidth: 0, justifyContent };
}

function useRowHeight(): number {
  return (useTheme().isCompact ? 72 : 44) * Math.max(1, useWindowDimensions().fontScale);
}

function ColumnHead(column: Column): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, direction, onSort } = column;
  const text = (
    <Text
      variant="caption"
      ink={direction ? 'ink' : 'muted'}
      numberOfLines={1}
      style={styles.title}
    >
      {title}
    </Text>
  );
  if (!onSort) return <Row style={sizeOf(column)}>{text}</Row>;
  return (
    <Touchable
      aria-label={t(direction ?? 'sortBy', { title })}
      onPress={onSort}
      style={[styles.sorter, sizeOf(column)]}
    >
      {text}
      {direction && (
        <Icon glyph={direction === 'ascending' ? ArrowUp : ArrowDown} size={12} ink="ink" />
      )}
    </Touchable>
  );
}

interface TableProps<Item> {
  /** Stands in the head, above the rows' own leads. */
  lead?: ReactNode;
  /** The index of a row to keep in sight. */
  inSight?: number;
  onScrolled?: (isScrolled: boolean) => void;
  columns: Column[];
  items: Item[];
  /** Gives a `TableRow`. */
  row: (item: Item) => ReactElement;
  onEndReached?: () => void;
}

export function Table<Item>({
  columns,
  items,
  row,
  lead,
  inSight = -1,
  onEndReached,
  onScrolled,
}: TableProps<Item>): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const length = useRowHeight();
  const list = useRef<FlatList<Item>>(null);
  const frame = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const { top, height } = frame.current;
    const offset = Math.min(inSight * length, Math.max(top, (inSight + 1) * length - height));
    if (inSight >= 0 && height > 0 && offset !== top)
      list.current?.scrollToOffset({ offset, animated: false });
  }, [inSight, length]);

  function follow(top: number): void {
    frame.current.top = top;
    onScrolled?.(top > 0);
  }

  return (
    <>
      {!isCompact && (
        <Row gap={4} style={[styles.head, !!lead && styles.led]}>
          {lead && <View style={styles.lead}>{lead}</View>}
          {columns.map((column, index) => (
            <ColumnHead key={index} {...column} />
          ))}
        </Row>
      )}
      <FlatList
        ref={list}
        onLayout={({ nativeEvent }) => (frame.current.height = nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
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
  /** A control of its own at the row's start, such as a box to tick. */
  lead?: ReactNode;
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
  lead,
}: TableRowProps): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const style = [styles.row, !!lead && styles.led, { height: useRowHeight() }];
  const quiet = { variant: 'caption', ink: 'muted' } as const;
  const content = isCompact ? (
    <Stack fill gap={1}>
      <Row>
        <Row fill>{inText(compact.title, { variant: 'label' })}</Row>
        {inText(compact.titleEnd, quiet)}
      </Row>
      <Row justify="space-between">
        {inText(compact.detail, quiet)}
        {inText(compact.detailEnd, { ...quiet, style: { flexShrink: 0, maxWidth: '60%' } })}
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
    <View>
      {lead && <View style={styles.lead}>{lead}</View>}
      <Touchable {...{ onPress, href, role, isSelected, style }} aria-current={isSelected}>
        {content}
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colours, gutter }) => ({
  head: { height: 35, paddingHorizontal: gutter, borderBottomWidth: 1, borderColor: colours.line },
  sorter: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 2 },
  lead: {
    position: 'absolute',
    zIndex: 1,
    start: 4,
    width: 48,
    height: '100%',
    justifyContent: 'center',
  },
  led: { paddingStart: 56 },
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
