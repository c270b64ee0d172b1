/** The screens, what each takes, and its address. */
import type { InboxFilter } from '@intray/core/api/routes/desk';
import {
  DefaultTheme,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { Palette } from '../ui/palette';

/** `receivedOn` switches the fill screen to paper entry. `respondentLanguage` is a BCP 47 tag. */
interface PaperEntryParams {
  receivedOn?: string;
  respondentLanguage?: string;
}

export type FormsRoutes = {
  Forms: { q?: string } | undefined;
  Form: { formId: string; tab?: string };
  Fill: { formId: string; entryId?: string } & PaperEntryParams;
  Device: undefined;
};

export type InboxesRoutes = {
  Inboxes: undefined;
  Inbox: InboxFilter & { inboxId: string; submissionId?: string };
};

export type AnalysisRoutes = {
  Analysis: { formId?: string; from?: string; to?: string } | undefined;
};

export type SettingsRoutes = {
  Settings: { section?: undefined } | undefined;
  SettingsSection: { section: string; q?: string; kind?: string };
};

export type TabRoutes = {
  FormsTab: NavigatorScreenParams<FormsRoutes>;
  InboxesTab: NavigatorScreenParams<InboxesRoutes>;
  AnalysisTab: NavigatorScreenParams<AnalysisRoutes>;
  SettingsTab: NavigatorScreenParams<SettingsRoutes>;
};

export const linking: LinkingOptions<TabRoutes> = {
  prefixes: ['intray://'],
  config: {
    screens: {
      FormsTab: {
        initialRouteName: 'Forms',
        screens: {
          Forms: 'forms',
          Form: 'forms/:formId/:tab?',
          Fill: { path: 'fill/:formId', alias: ['f/:formId'] },
          Device: 'outbox',
        },
      },
      InboxesTab: {
        initialRouteName: 'Inboxes',
        screens: { Inboxes: 'inboxes', Inbox: 'inboxes/:inboxId/:submissionId?' },
      },
      AnalysisTab: { screens: { Analysis: 'analysis/:formId?' } },
      SettingsTab: {
        initialRouteName: 'Settings',
        screens: { Settings: 'settings', SettingsSection: 'settings/:section' },
      },
    },
  },
};

export type Destination = {
  [Tab in keyof TabRoutes]: { screen: Tab; params: TabRoutes[Tab] };
}[keyof TabRoutes];

/** A tab's first screen stays beneath the others, and going to an open screen returns to it. */
const ON_TOP = { initial: false, pop: true } as const;

export const to = {
  forms: (): Destination => ({ screen: 'FormsTab', params: { screen: 'Forms', pop: true } }),
  form: (formId: string, tab?: string): Destination => ({
    screen: 'FormsTab',
    params: { ...ON_TOP, screen: 'Form', params: { formId, tab } },
  }),
  fill: (formId: string, paperParams?: PaperEntryParams): Destination => ({
    screen: 'FormsTab',
    params: { ...ON_TOP, screen: 'Fill', params: { formId, ...paperParams } },
  }),
  inboxes: (): Destination => ({ screen: 'InboxesTab', params: { screen: 'Inboxes', pop: true } }),
  inbox: (params: InboxesRoutes['Inbox']): Destination => ({
    screen: 'InboxesTab',
    params: { ...ON_TOP, screen: 'Inbox', params },
  }),
  analysis: (): Destination => ({ screen: 'AnalysisTab', params: { screen: 'Analysis' } }),
  settingsSection: (section: string): Destination => ({
    screen: 'SettingsTab',
    params: { ...ON_TOP, screen: 'SettingsSection', params: { section } },
  }),
  settings: (): Destination => ({
    screen: 'SettingsTab',
    params: { screen: 'Settings', pop: true },
  }),
};

export function navigationTheme({ surface }: Palette): typeof DefaultTheme {
  return { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: surface } };
}
