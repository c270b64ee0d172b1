import { onlineManager } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { EncryptionTools } from './encryption/tools-context';
import { ServicesProvider, type Services } from './platform/services';
import { Gate } from './shell/gate';
import { withForms } from './shell/lazy-screens';
import { createTranslator } from './shell/translator';
import { createSession, SessionProvider } from './sign-in/session';
import { DeviceTheme } from './ui/theme';

export function App({ services }: { services: Services }): ReactNode {
  const [session] = useState(() => createSession(services));
  const [translator] = useState(() => createTranslator(services));
  useEffect(
    () => onlineManager.setEventListener((report) => services.watchConnection(report)),
    [services],
  );

  return (
    <ServicesProvider value={services}>
      <SessionProvider value={session}>
        <I18nextProvider i18n={translator}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <DeviceTheme>
              <StatusBar />
              <EncryptionTools value={withForms}>
                <Gate />
              </EncryptionTools>
            </DeviceTheme>
          </SafeAreaProvider>
        </I18nextProvider>
      </SessionProvider>
    </ServicesProvider>
  );
}
