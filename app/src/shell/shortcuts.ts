import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../platform/services';

export const SHORTCUTS_OFF = 'intray shortcuts off';

/** Single keys that act while this screen is in front, and nothing is being typed. */
export function useShortcuts(actions: Record<string, (() => unknown) | false | undefined>): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const press = useEffectEvent((key: string): boolean => {
    const action = !services.lasting.getItem(SHORTCUTS_OFF) && actions[key];
    if (action) action();
    return Boolean(action);
  });
  useEffect(
    () => (isFocused ? services.watchKeys?.((key) => press(key)) : undefined),
    [services, isFocused],
  );
}
