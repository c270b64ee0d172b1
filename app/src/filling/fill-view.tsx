import type { FillingSession } from '@intray/core/filling/session';
import { useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Pane } from '../ui/layout';
import { RevealingScroll } from '../ui/revealing-scroll';
import { useTheme } from '../ui/theme';
import { Confirmation } from './confirmation';
import { Step } from './step';
import { Sheet, SurroundingsProvider, type Control } from './surroundings';

export function FillView({ session }: { session: FillingSession }): ReactNode {
  const { isCompact } = useTheme();
  const view = useSyncExternalStore(session.subscribe, session.view);
  const [controls] = useState(() => new Map<string, Control | null>());
  const { voice, confirmation } = view;
  const surroundings = useMemo(
    () => ({ voice, session, controls, isNarrow: isCompact }),
    [voice, session, controls, isCompact],
  );
  return (
    <SurroundingsProvider value={surroundings}>
      <Pane ground={isCompact ? 'surface' : 'canvas'}>
        <RevealingScroll isCentred maxWidth={720}>
          <Sheet isBare={isCompact}>
            {confirmation ? (
              <Confirmation title={view.title} turn={view.turn} {...confirmation} />
            ) : (
              <Step view={view} />
            )}
          </Sheet>
        </RevealingScroll>
      </Pane>
    </SurroundingsProvider>
  );
}
