import { join } from 'node:path';
import { execa, type Options, type ResultPromise } from 'execa';
import { ROOT } from './folders';

/** Runs Expo's command line in the app's folder, without its online services. */
export function expo(parameters: string[], options: Options = {}): ResultPromise {
  return execa('expo', parameters, {
    ...options,
    cwd: join(ROOT, 'app'),
    preferLocal: true,
    env: {
      INTRAY_UNPINNED: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...options.env,
    },
  });
}
