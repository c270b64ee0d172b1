/** The properties that React Native for Web adds. Phones ignore them. */
import type { KeyboardEvent as WebKeyboardEvent } from 'react';

declare module 'react-native' {
  interface ViewProps {
    href?: string;
    inert?: boolean;
    lang?: string;
    dir?: 'ltr' | 'rtl';
    dataSet?: Record<string, string>;
    onKeyDown?: (event: WebKeyboardEvent) => void;
  }

  interface PressableStateCallbackType {
    hovered?: boolean;
  }
}
