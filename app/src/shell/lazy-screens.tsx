/** Screens that are fetched when first opened. Those that draw forms share one bundle, or it would be fetched at the start. */

import { lazy, useEffect, type ReactElement, type ReactNode } from 'react';
import type * as FormScreens from './form-screens';
import { ScreenBoundary } from './screen-boundary';

export const withForms = (): Promise<typeof FormScreens> => import('./form-screens');

export const FormScreen = lazy(async () => ({ default: (await withForms()).FormScreen }));
export const FillScreen = lazy(async () => ({ default: (await withForms()).FillScreen }));
export const DeviceScreen = lazy(async () => ({ default: (await withForms()).DeviceScreen }));
export const SettingsScreen = lazy(() => import('../settings/settings-screen'));
export const AnalysisScreen = lazy(() => import('../analysis/analysis-screen'));

/** Once the first screen has settled, so that forms can be filled in if the network goes. */
export function useFormScreensAhead(): void {
  useEffect(() => {
    const timer = setTimeout(() => void withForms().catch(() => undefined), 3_000);
    return () => clearTimeout(timer);
  }, []);
}

export const stack = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactNode }): ReactElement => (
    <ScreenBoundary>{children}</ScreenBoundary>
  ),
};
