import type { Branding } from '@intray/core/api/routes/organisations';
import type { FillingSession } from '@intray/core/filling/session';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Image } from 'react-native';
import { useServices } from '../platform/services';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Pane } from '../ui/layout';
import { RevealingScroll } from '../ui/revealing-scroll';
import { Accented, useTheme } from '../ui/theme';
import { Confirmation } from './confirmation';
import { Step } from './step';
import { Sheet, SurroundingsProvider, type Control } from './surroundings';

/** Apart from the sheet, since drawing a view that sets a direction makes every view in it draw again. */
function Content({ session }: { session: FillingSession }): ReactNode {
  const view = useSyncExternalStore(session.subscribe, session.view);
  const { texts } = view.voice;
  if (view.draft === 'outdated') {
    return (
      <EmptyState icon={RotateCw} title={view.title} message={texts.outdated}>
        <Button label={texts.discard} onPress={session.discard} />
        <Button variant="primary" label={texts.carryOver} onPress={session.carryOver} />
      </EmptyState>
    );
  }
  return view.confirmation ? (
    <Confirmation
      title={view.title}
      message={view.confirmationMessage}
      turn={view.turn}
      {...view.confirmation}
    />
  ) : (
    <Step view={view} />
  );
}

export function FillView({
  session,
  accent,
  logoPath,
}: Branding & { session: FillingSession }): ReactNode {
  const { serverUrl } = useServices();
  const { isCompact } = useTheme();
  const voice = useSyncExternalStore(session.subscribe, () => session.view().voice);
  const [controls] = useState(() => new Map<string, Control | null>());

  const surroundings = useMemo(
    () => ({ voice, editor: session, session, controls, isNarrow: isCompact }),
    [voice, session, controls, isCompact],
  );
  return (
    <SurroundingsProvider value={surroundings}>
      <Accented accent={accent}>
        <Pane ground={isCompact ? 'surface' : 'canvas'}>
          <RevealingScroll isCentred maxWidth={720}>
            <Sheet isBare={isCompact}>
              {logoPath ? (
                <Image
                  source={{ uri: serverUrl + logoPath }}
                  alt=""
                  resizeMode="contain"
                  style={{ width: 120, height: 40 }}
                />
              ) : null}
              <Content session={session} />
            </Sheet>
          </RevealingScroll>
        </Pane>
      </Accented>
    </SurroundingsProvider>
  );
}
