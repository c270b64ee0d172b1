import { CommonActions, useLinkProps, useNavigation } from '@react-navigation/native';
import type { Press } from '../ui/touchable';
import type { Destination, TabRoutes } from './routes';

type Action = Parameters<typeof useLinkProps>[0]['action'];

/** Makes something pressable a link. `action` replaces how the screen is reached, not its address. */
export function useLink(destination: Destination, action?: Action): Press {
  return useLinkProps<TabRoutes>({ ...destination, action });
}

export function useGoTo(): (destination: Destination) => void {
  const navigation = useNavigation();
  return ({ screen, params }) => navigation.dispatch(CommonActions.navigate(screen, params));
}
