import { type ComponentType, type ReactElement, useEffect } from 'react';
import type { Scanner, ScannerViewProps } from '../../apps/mobile/src/device/device';
import { requestPermission } from './fake-permissions';
import type { PhoneState } from './phone-state';
import type { Store } from './store';

export type CameraImageComponent = ComponentType<{ isTorchOn: boolean }>;

/** A camera reports a QR code once per frame, so one scan is many callbacks. */
const FRAME_COUNT_PER_SCAN = 30;

interface FakeScanner extends Scanner {
  scanCode: (text: string) => void;
}

export function createFakeScanner(state: Store<PhoneState>, CameraImage: CameraImageComponent): FakeScanner {
  const listeners = new Set<(text: string) => void>();

  function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
    useEffect(() => {
      listeners.add(onScan);
      return () => void listeners.delete(onScan);
    }, [onScan]);
    return <CameraImage isTorchOn={isTorchOn} />;
  }

  function scanCode(text: string): void {
    if (listeners.size === 0) throw new Error(`cannot scan "${text}": no ScannerView is mounted`);
    for (let frameIndex = 0; frameIndex < FRAME_COUNT_PER_SCAN; frameIndex += 1) {
      for (const listener of listeners) listener(text);
    }
  }

  return { requestPermission: () => requestPermission(state, 'camera'), ScannerView, scanCode };
}
