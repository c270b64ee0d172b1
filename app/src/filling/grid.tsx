/** Lays fields out by their widths, which collapse on a narrow screen. */
import type { Field } from '@intray/core/forms/schema';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSurroundings } from './surroundings';

export function Grid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

export function Cell({ field, children }: { field: Field; children: ReactNode }): ReactNode {
  const width = useSurroundings().isNarrow ? 'full' : (field.width ?? 'full');
  return <View style={[styles.cell, styles[width]]}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: 20,
    marginHorizontal: -8,
  },
  cell: { paddingHorizontal: 8 },
  full: { width: '100%' },
  half: { width: '50%' },
  third: { width: '33.33%' },
});
