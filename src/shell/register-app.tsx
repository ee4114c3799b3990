import '@/ui/global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import type { ReactElement } from 'react';

import type { Services } from '@/services/services';

import { AppProviders } from './app-providers';

/** Mounts the routes of `src/app` with the `services` of an entry point. */
export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={ctx} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
