import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../platform/services';

/**
 * Mirrors a screen's own state in a URL parameter, so that reload and Back follow it. `isStep` says
 * whether a change from the value in the URL is one that Back should undo.
 */
export function useUrlMirror(
  name: string,
  value: string | undefined,
  onVisit: (value: string | undefined) => void,
  isStep: (from: string | undefined) => boolean,
): void {
  const navigation = useNavigation();
  const services = useServices();
  const inUrl = (useRoute().params as Record<string, string | undefined>)[name];

  const follow = useEffectEvent(() => {
    if (inUrl !== value) onVisit(inUrl);
  });
  const lead = useEffectEvent(() => {
    if (inUrl === value) return;
    if (isStep(inUrl)) services.markStep?.();
    navigation.dispatch(CommonActions.setParams({ [name]: value }));
  });

  useEffect(() => follow(), [inUrl]);
  useEffect(() => {
    // Browsers limit how often the address may change, and a key changes with every letter typed.
    const timer = setTimeout(lead, 100);
    return () => clearTimeout(timer);
  }, [value]);
}
