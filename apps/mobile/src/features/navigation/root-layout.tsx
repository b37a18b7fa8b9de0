import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Href } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore } from '../../api/store';
import { useColors } from '../../ui/theme';
import { ToastProvider } from '../../ui/toast';
import { PendingTargetContext } from './pending-target';

export function RootLayout(): ReactElement {
  const { background } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const [pendingTarget] = useState(() => createStore<Href | null>(null));
  return (
    <SafeAreaProvider>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
        <PendingTargetContext value={pendingTarget}>
          <ToastProvider>
            <StatusBar style="auto" />
            <Stack screenOptions={{ headerShown: false, animation: 'fade', gestureEnabled: false }} />
          </ToastProvider>
        </PendingTargetContext>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
