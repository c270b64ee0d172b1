/** The screens of someone who is not signed in. Filling in a form needs no account. */

import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useServices } from '../platform/services';
import { SignInScreen } from '../sign-in/sign-in-screen';
import { useTheme } from '../ui/theme';
import { DeviceScreen, FillScreen, stack } from './lazy-screens';
import { linking, navigationTheme, type FormsRoutes } from './routes';

const Guest = createNativeStackNavigator<FormsRoutes & { SignIn: undefined }>();

export function GuestNavigator(): ReactNode {
  const { colours } = useTheme();
  const prefixes = [...linking.prefixes, useServices().serverUrl];
  return (
    <NavigationContainer<FormsRoutes & { SignIn: undefined }>
      linking={{ prefixes, config: { initialRouteName: 'SignIn', screens: { Fill: 'f/:formId' } } }}
      theme={navigationTheme(colours)}
    >
      <Guest.Navigator {...stack}>
        <Guest.Screen name="SignIn">
          {({ navigation }: Pick<NativeStackScreenProps<FormsRoutes>, 'navigation'>) => (
            <SignInScreen onFillIn={() => navigation.navigate('Device')} />
          )}
        </Guest.Screen>
        <Guest.Screen name="Device" component={DeviceScreen} />
        <Guest.Screen name="Fill" component={FillScreen} />
      </Guest.Navigator>
    </NavigationContainer>
  );
}
