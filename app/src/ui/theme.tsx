import { remembered } from '@intray/core/remembered';
import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { dark, light, type Palette } from './palette';
import { requiredContext } from './required-context';

const SIDEBAR_FROM = 768;
const SPLIT_FROM = 1180;

export const radius = { control: 8, card: 12, round: 999 } as const;

export const fontFamily = Platform.select({ web: 'Inter, system-ui, sans-serif' });

export interface Theme {
  colours: Palette;
  /** A phone's width: bottom tabs, sheets, and targets for a thumb. */
  isCompact: boolean;
  /** Wide enough for panes side by side. */
  isSplit: boolean;
  textSize: number;
  controlHeight: number;
  /** Between a pane's edge and its content. */
  gutter: number;
}

const [ThemeProvider, useTheme] = requiredContext<Theme>('Theme');
export { useTheme };

export function DeviceTheme({ children }: { children: ReactNode }): ReactNode {
  const colours = useColorScheme() === 'dark' ? dark : light;
  const { width } = useWindowDimensions();
  const isCompact = width < SIDEBAR_FROM;
  const isSplit = width >= SPLIT_FROM;
  const theme = useMemo((): Theme => {
    const isTouched = isCompact || Platform.OS !== 'web';
    const sizes = isTouched
      ? { textSize: 16, controlHeight: 44 }
      : { textSize: 14, controlHeight: 34 };
    return { colours, isCompact, isSplit, gutter: isCompact ? 16 : 20, ...sizes };
  }, [colours, isCompact, isSplit]);
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}

/** Draws its children in an organisation's own colour. */
export function Accented({
  accent,
  children,
}: {
  accent?: { light: string; dark: string };
  children: ReactNode;
}): ReactNode {
  const theme = useTheme();
  const colour = theme.colours === dark ? accent?.dark : accent?.light;
  const accented = useMemo(
    () =>
      colour
        ? {
            ...theme,
            colours: { ...theme.colours, accent: colour, onAccent: theme.colours.surface },
          }
        : theme,
    [theme, colour],
  );
  return <ThemeProvider value={accented}>{children}</ThemeProvider>;
}

/** A hook for styles that depend on the theme. They are made once per theme, not per component. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const sheetFor = remembered((theme: Theme) => StyleSheet.create(describe(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
