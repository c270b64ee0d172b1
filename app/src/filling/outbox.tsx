import { createOutbox, RESEND_INTERVAL_MS, type Outbox } from '@intray/core/outbox/outbox';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../platform/services';
import { useMember } from '../sign-in/queries';
import { useApi } from '../sign-in/session';
import { requiredContext } from '../ui/required-context';

const [Provider, useOutbox] = requiredContext<Outbox>('Outbox');
export { useOutbox };

/** The member's outbox. It keeps sending on whichever screen they are. */
export function OutboxProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const api = useApi();
  const { id } = useMember();
  const [outbox] = useState(() => createOutbox(services.outboxOf(id), () => api));

  useEffect(() => {
    const flush = (): void => void outbox.flush();
    const timer = setInterval(flush, RESEND_INTERVAL_MS);
    const stopWatching = services.watchConnection(flush);
    flush();
    outbox.sweep(services.storage).catch(() => undefined);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [outbox, services]);

  return <Provider value={outbox}>{children}</Provider>;
}
