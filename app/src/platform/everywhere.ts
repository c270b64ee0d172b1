import { httpTransport } from '@intray/device/transport';
import { toast } from 'burnt';
import { setStringAsync } from 'expo-clipboard';
import { getCalendars, getLocales } from 'expo-localization';
import type { Services } from './services';

type Everywhere = Pick<
  Services,
  'serverUrl' | 'transport' | 'copy' | 'toast' | 'languages' | 'timeZone'
>;

/** The services that are the same on phones and in browsers. */
export function servicesEverywhere(
  serverUrl: string,
  headers: Record<string, string> = {},
): Everywhere {
  return {
    serverUrl,
    transport: httpTransport(serverUrl, headers),
    copy: setStringAsync,
    toast: (title, preset = 'done') =>
      void toast({ title, preset, duration: preset === 'done' ? 3 : 6 }),
    languages: getLocales().map(({ languageTag }) => languageTag),
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  };
}
