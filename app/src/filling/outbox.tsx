import { createApi, type Api } from '@intray/core/api/client';
import type { Cipher } from '@intray/core/encryption/cipher';
import type { OutboxEntry } from '@intray/core/outbox/entries';
import { createOutbox, RESEND_INTERVAL_MS, type Outbox } from '@intray/core/outbox/outbox';
import type { LoadCipher } from '@intray/core/outbox/sealing';
import { waitForSendTimeout } from '@intray/device/transport';
import { use, useEffect, useState, type ReactNode } from 'react';
import { EncryptionTools } from '../encryption/tools-context';
import { useServices } from '../platform/services';
import { useApi } from '../sign-in/session';
import { requiredContext } from '../ui/required-context';

interface Sender {
  /** Whose drafts and entries these are: a member's id, or "guest". */
  owner: string;
  outbox: Outbox;
  cipher: LoadCipher;
  apiWith: (pass?: string) => Api;
}

const [Provider, useSender] = requiredContext<Sender>('Outbox');
export { useSender };

export const draftPrefix = (owner: string): string => `intray draft ${owner} `;

/** One person's outbox. It keeps sending on whichever screen they are. */
export function OutboxProvider({
  owner,
  children,
}: {
  owner: string;
  children?: ReactNode;
}): ReactNode {
  const services = useServices();
  const api = useApi();
  const loadTools = use(EncryptionTools);
  const [sender] = useState(() => {
    const apiWith = (pass?: string): Api => (pass ? createApi(services.transport, pass) : api);
    let loading: Promise<Cipher> | undefined;
    const cipher: LoadCipher = async () => {
      const { deviceCipher } = await loadTools();
      return (loading ??= services.deviceKeyOf(owner).then(deviceCipher));
    };
    return {
      owner,
      apiWith,
      cipher,
      outbox: createOutbox(services.outboxOf(owner), apiWith, { waitForSendTimeout, cipher }),
    };
  });

  useEffect(() => {
    const flush = (): void => void sender.outbox.flush();
    const timer = setInterval(flush, RESEND_INTERVAL_MS);
    const stopWatching = services.watchConnection(flush);
    flush();
    sender.outbox.sweep(services.lasting).catch(() => undefined);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [sender, services]);

  return <Provider value={sender}>{children}</Provider>;
}

export function useOutboxEntries(): OutboxEntry[] {
  const { outbox } = useSender();
  const [entries, setEntries] = useState<OutboxEntry[]>([]);
  useEffect(() => outbox.watch(setEntries), [outbox]);
  return entries;
}
