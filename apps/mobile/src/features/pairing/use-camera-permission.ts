import { useEffect, useState } from 'react';
import type { PermissionStatus } from '../../device/device';
import { useDevice } from '../../device/device-context';

/** Requests the permission on mount, and again when the user returns from the system settings. */
export function useCameraPermission(): { permission: PermissionStatus; openSettings: () => void } {
  const { scanner, system, connectivity } = useDevice();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');
  const [isInSettings, setIsInSettings] = useState(false);

  useEffect(() => {
    if (!isInSettings) return void scanner.requestPermission().then(setPermission);
    return connectivity.subscribeToForeground((isForeground) => setIsInSettings(!isForeground));
  }, [connectivity, isInSettings, scanner]);

  function openSettings(): void {
    setIsInSettings(true);
    void system.openSettings();
  }

  return { permission, openSettings };
}
