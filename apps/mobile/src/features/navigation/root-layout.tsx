import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ColorSchemeContext, useColors } from '../../ui/theme';
import { ToastProvider } from '../../ui/toast';

export function RootLayout(): ReactElement {
  const { background } = useColors();
  const baseTheme = use(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <SafeAreaProvider>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
        <ToastProvider>
          <StatusBar style="auto" />
          <Stack screenOptions={{ headerShown: false, animation: 'fade', gestureEnabled: false }} />
        </ToastProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
