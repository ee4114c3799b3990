import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { ToastHost } from '@/ui/toast-host';
import { useColors } from '@/ui/use-colors';

import { DatabaseProvider } from './database-provider';
import { useLanguageSync } from './use-language-sync';
import { useReadFailureToast } from './use-read-failure-toast';

export function RootLayout(): ReactElement {
  const colors = useColors();
  useLanguageSync();
  useReadFailureToast();
  return (
    <>
      <StatusBar style="auto" />
      <DatabaseProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        />
        <ToastHost />
      </DatabaseProvider>
    </>
  );
}
