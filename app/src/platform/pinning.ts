import type { Transport } from '@intray/core/api/client';
import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';

/** Every request, uploads and downloads too, waits until the pins are in force. If that fails, none is made. */
export function pinned(
  transport: Transport,
  serverUrl: string,
  pins: string | undefined,
): Transport {
  if (!pins) return transport;
  const pinning = initializeSslPinning({
    [new URL(serverUrl).hostname]: { publicKeyHashes: pins.split(',') },
  });
  return (path, request) => pinning.then(() => transport(path, request));
}
