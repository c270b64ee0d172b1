import { providersAnswerIn } from '@intray/device/openid';
import { addEventListener } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { openDatabaseSync } from 'expo-sqlite';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { servicesEverywhere } from './everywhere';
import { phoneFiles } from './phone-files';
import { lendRandomness, phoneKeyOf } from './phone-key';
import { pinned } from './pinning';
import type { Services } from './services';
import { sqliteStorage } from './sqlite-storage';

const REFRESH_TOKEN = 'refresh-token';

export function phoneServices(): Services {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('Build the app with EXPO_PUBLIC_SERVER_URL set');
  lendRandomness();
  const common = servicesEverywhere(new URL(serverUrl).origin, {
    'user-agent': `Intray (${Platform.OS === 'ios' ? 'iOS' : 'Android'})`,
  });
  return {
    ...common,
    transport: pinned(common.transport, serverUrl, process.env.EXPO_PUBLIC_PINS),
    ...sqliteStorage(openDatabaseSync('intray.db')),
    refreshToken: {
      load: () => getItemAsync(REFRESH_TOKEN),
      save: (token) =>
        token ? setItemAsync(REFRESH_TOKEN, token) : deleteItemAsync(REFRESH_TOKEN),
    },
    watchConnection: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
    async visitProvider(url) {
      const result = await openAuthSessionAsync(url, 'intray://openid');
      return result.type === 'success' ? providersAnswerIn(result.url) : undefined;
    },
    deviceKeyOf: phoneKeyOf,
    ...phoneFiles,
    newId: randomUUID,
  };
}
