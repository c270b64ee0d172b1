import type { NavigationState } from '@react-navigation/native';
import type { InboxesRoutes } from './routes';

export interface Whereabouts extends Partial<InboxesRoutes['Inbox']> {
  section?: string;
  tab: string | undefined;
  screen: string | undefined;
}

/** Where the user is, from the state of the tabs. */
export function whereaboutsIn({ routes, index }: NavigationState): Whereabouts {
  const tab = routes[index];
  const top = tab?.state?.routes.at(-1);
  // A stack that has just been opened has no state yet, only the screen it was asked for.
  const asked: { screen?: string; params?: object } | undefined = tab?.params;
  return { ...(top ?? asked)?.params, tab: tab?.name, screen: top?.name ?? asked?.screen };
}

/** These screens put their own actions under the thumb, in place of the tabs. */
export function takesWholeScreen({ screen, submissionId }: Omit<Whereabouts, 'tab'>): boolean {
  return screen === 'Form' || screen === 'Fill' || submissionId !== undefined;
}
