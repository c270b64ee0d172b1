import type { FormEditor } from '@intray/core/filling/editor';
import type { Voice } from '@intray/core/filling/items';
import type { FillingSession } from '@intray/core/filling/session';
import { useCallback, type ReactNode } from 'react';
import { Platform, type View } from 'react-native';
import { Card } from '../ui/layout';
import { requiredContext } from '../ui/required-context';

export type Control = Pick<View, 'focus' | 'measureInWindow'>;

export interface Surroundings {
  voice: Voice;
  /** Every field then takes the full width. */
  isNarrow: boolean;
  /** Absent in the designer's preview, where nothing can be entered. */
  editor?: FormEditor;
  session?: FillingSession;
  /** Each question's first control, by item id, so that a problem can lead to it. */
  controls?: Map<string, Control | null>;
}

export const [SurroundingsProvider, useSurroundings] =
  requiredContext<Surroundings>('Surroundings');

export function useControlRef(id: string): (control: Control | null) => void {
  const { controls } = useSurroundings();
  return useCallback((control) => void controls?.set(id, control), [controls, id]);
}

/** The paper that a form is drawn on, in the form's language and direction. */
export function Sheet({ isBare, children }: { isBare?: boolean; children: ReactNode }): ReactNode {
  const { voice, isNarrow } = useSurroundings();
  const edge = isBare ? { padding: 0, borderWidth: 0 } : { padding: isNarrow ? 20 : 28 };
  return (
    <Card
      gap={5}
      lang={voice.language}
      dir={voice.direction}
      style={[edge, Platform.OS !== 'web' && { direction: voice.direction }]}
    >
      {children}
    </Card>
  );
}
