/** One navigator for every width: its tab bar is a sidebar when there is room. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { FormsScreen } from '../forms/forms-screen';
import { InboxScreen } from '../inboxes/inbox-screen';
import { InboxesScreen } from '../inboxes/inboxes-screen';
import { useServices } from '../platform/services';
import { useSession } from '../sign-in/session';
import { useTheme } from '../ui/theme';
import { BottomTabs } from './bottom-tabs';
import {
  AnalysisScreen,
  DeviceScreen,
  FillScreen,
  FormScreen,
  SettingsScreen,
  stack,
  useFormScreensAhead,
} from './lazy-screens';
import {
  linking,
  navigationTheme,
  type AnalysisRoutes,
  type FormsRoutes,
  type InboxesRoutes,
  type SettingsRoutes,
  type TabRoutes,
} from './routes';
import { useSections } from './sections';
import { Sidebar } from './sidebar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Forms = createNativeStackNavigator<FormsRoutes>();
const Inboxes = createNativeStackNavigator<InboxesRoutes>();
const Analysis = createNativeStackNavigator<AnalysisRoutes>();
const Settings = createNativeStackNavigator<SettingsRoutes>();

const stacks: Record<keyof TabRoutes, ComponentType> = {
  FormsTab: () => (
    <Forms.Navigator {...stack}>
      <Forms.Screen name="Forms" component={FormsScreen} />
      <Forms.Screen name="Form" component={FormScreen} />
      <Forms.Screen name="Fill" component={FillScreen} />
      <Forms.Screen name="Device" component={DeviceScreen} />
    </Forms.Navigator>
  ),
  InboxesTab: () => (
    <Inboxes.Navigator {...stack}>
      <Inboxes.Screen name="Inboxes" component={InboxesScreen} />
      <Inboxes.Screen name="Inbox" component={InboxScreen} />
    </Inboxes.Navigator>
  ),
  AnalysisTab: () => (
    <Analysis.Navigator {...stack}>
      <Analysis.Screen name="Analysis" component={AnalysisScreen} />
    </Analysis.Navigator>
  ),
  SettingsTab: () => (
    <Settings.Navigator {...stack}>
      <Settings.Screen name="Settings" component={SettingsScreen} />
      <Settings.Screen name="SettingsSection" component={SettingsScreen} />
    </Settings.Navigator>
  ),
};

export function Navigator(): ReactNode {
  const { colours, isCompact } = useTheme();
  const sections = useSections();
  useFormScreensAhead();
  const { serverUrl } = useServices();
  const { frame } = useSession().state();
  return (
    <NavigationContainer
      linking={{ ...linking, prefixes: [...linking.prefixes, serverUrl] }}
      theme={navigationTheme(colours)}
      documentTitle={{
        formatter: (options) => [options?.title, 'Intray'].filter(Boolean).join(' · '),
      }}
    >
      <Tabs.Navigator
        initialRouteName={sections[0]?.home.screen}
        backBehavior="fullHistory"
        tabBar={({ state }) =>
          !frame && (isCompact ? <BottomTabs state={state} /> : <Sidebar state={state} />)
        }
        screenOptions={{ headerShown: false, tabBarPosition: isCompact ? 'bottom' : 'left' }}
      >
        {/* A tab that is not offered is still there for a link, which then says "No permission". */}
        {(Object.keys(stacks) as (keyof TabRoutes)[]).map((screen) => (
          <Tabs.Screen key={screen} name={screen} component={stacks[screen]} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
