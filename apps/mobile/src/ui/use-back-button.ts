import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../device/device-context';

/** While the screen is focused and `onBack` is defined, Android's back button calls it and does not navigate. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const { system } = useDevice();
  const isEnabled = useIsFocused() && onBack !== undefined;
  const handlePress = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (isEnabled) return system.subscribeToBackButton(() => handlePress());
  }, [isEnabled, system]);
}
