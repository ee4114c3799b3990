import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { i18n } from '@/i18n/i18n';
import { createQueryClient } from '@/queries/query-client';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView style={{ flex: 1 }}>
            <KeyboardProvider preload={false}>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
