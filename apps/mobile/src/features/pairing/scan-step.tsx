import type { PairingLabel } from '@dishwasher/domain/pairing/pairing-schemas';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollContent } from '../../ui/scroll-content';
import { ColorSchemeContext } from '../../ui/theme';
import { LabelScanner } from './label-scanner';
import { useCameraPermission } from './use-camera-permission';

interface ScanStepProps {
  onScan: (label: PairingLabel) => void;
  onTypeCode: () => void;
}

export function ScanStep({ onScan, onTypeCode }: ScanStepProps): ReactElement {
  const { permission, openSettings } = useCameraPermission();
  if (permission !== 'denied') {
    return (
      <ColorSchemeContext value="dark">
        <LabelScanner isCameraAllowed={permission === 'granted'} onScan={onScan} onTypeCode={onTypeCode} />
      </ColorSchemeContext>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Add machine" />
      <ScrollContent>
        <EmptyState
          icon={CameraOff}
          title="The camera is turned off"
          message="Type the code from the machine’s label, or allow the camera in Settings to scan it."
        >
          <Button label="Type the code instead" icon={Keyboard} onPress={onTypeCode} />
          <Button label="Open Settings" variant="secondary" onPress={openSettings} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
