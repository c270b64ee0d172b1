/** Screens that are fetched when first opened. Those that draw forms share one bundle, or it would be fetched at the start. */

import { lazy, Suspense, type ReactElement, type ReactNode } from 'react';
import { Loading } from '../ui/empty-state';
import type * as FormScreens from './form-screens';

const withForms = (): Promise<typeof FormScreens> => import('./form-screens');

export const FormScreen = lazy(async () => ({ default: (await withForms()).FormScreen }));
export const FillScreen = lazy(async () => ({ default: (await withForms()).FillScreen }));
export const DeviceScreen = lazy(async () => ({ default: (await withForms()).DeviceScreen }));
export const SettingsScreen = lazy(() => import('../settings/settings-screen'));
export const AnalysisScreen = lazy(() => import('../analysis/analysis-screen'));

export const stack = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactNode }): ReactElement => (
    <Suspense fallback={<Loading />}>{children}</Suspense>
  ),
};
