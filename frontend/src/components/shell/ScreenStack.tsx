import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { CrashBoundary } from './CrashBoundary';

type ScreenStackProps = {
  /** Decides what shows in a route's place. */
  guard: (screen: ReactElement, routeName: string) => ReactNode;
};

export function ScreenStack({ guard }: ScreenStackProps) {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <CrashBoundary>{guard(children, route.name)}</CrashBoundary>
      )}
    />
  );
}
