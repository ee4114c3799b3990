import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { ToastHost } from '@/ui/toast-host';
import { useColors } from '@/ui/use-colors';

import { DatabaseProvider } from './database-provider';
import { useLanguageSync } from './use-language-sync';
import { useReadFailureToast } from './use-read-failure-toast';

export function RootLayout(): ReactElement {
  const { background } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  // The native stack shows the theme's background around a screen in transition.
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background } };
  useLanguageSync();
  useReadFailureToast();
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <DatabaseProvider>
        <Stack screenOptions={{ headerShown: false }} />
        <ToastHost />
      </DatabaseProvider>
    </ThemeProvider>
  );
}
