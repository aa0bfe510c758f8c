import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext, type Services } from '@/services';

// Bypassing `expo-router/entry` leaves the splash screen to the app. `RuntimeProvider` hides it.
void preventAutoHideAsync();

const routeContext = require.context('../../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
