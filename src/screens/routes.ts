import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { z } from 'zod';
import type { ROUTES } from './routeTable';

export const OUTSIDE = 'none';

export type Routes = { [Name in keyof typeof ROUTES]: z.infer<(typeof ROUTES)[Name]> };

export interface RouteProps<Name extends keyof Routes> {
  readonly route: { readonly params: Routes[Name] };
}

export type Navigator = NavigationProp<Routes> & {
  readonly replace: <Name extends keyof Routes>(name: Name, params: Routes[Name]) => void;
  readonly popTo: <Name extends keyof Routes>(name: Name, params?: Routes[Name], options?: { merge: boolean }) => void;
};

export function useNavigator(): Navigator {
  return useNavigation() as unknown as Navigator;
}
