import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { createRuntime } from './api/runtime';
import { RuntimeContext } from './api/runtime-context';
import { startRuntime } from './api/start-runtime';
import { useStore } from './api/store';
import type { Device } from './device/device';
import { DeviceContext } from './device/device-context';
import { ColorSchemeContext } from './ui/theme';
import { FONT_FILES } from './ui/typography';

// A constant element never re-renders. A re-render of ExpoRoot rebuilds its routes and remounts every screen.
const ROUTER = <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />;

export function App({ device }: { device: Device }): ReactElement | null {
  const [runtime] = useState(() => createRuntime(device));
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isRestoring = useStore(runtime.session).status === 'restoring';
  const isReady = !isRestoring && (areFontsLoaded || fontError !== null);

  useEffect(() => startRuntime(runtime), [runtime]);
  useEffect(() => {
    if (isReady) device.system.hideSplashScreen();
  }, [device, isReady]);

  if (!isReady) return null;
  return (
    <DeviceContext value={device}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView style={styles.root}>
            <KeyboardProvider>
              <ColorSchemeContext value={colorScheme}>{ROUTER}</ColorSchemeContext>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </RuntimeContext>
    </DeviceContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
