import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/shell/app-providers';

/** Mounts the real routes at `initialUrl`, with `services` from `createFakeServices`. */
export function renderApp(initialUrl, services) {
  return renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
}
