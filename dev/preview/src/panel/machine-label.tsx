import { type ReactElement, useState } from 'react';
import type { MachineSummary } from '../../../control/control-responses';
import type { PhoneControls } from '../../../fake-device/phone-controls';
import { QrCode } from '../qr-code';

interface MachineLabelProps {
  machine: MachineSummary;
  controls: PhoneControls;
}

export function MachineLabel({ machine, controls }: MachineLabelProps): ReactElement {
  const [hasScanFailed, setHasScanFailed] = useState(false);

  function scanLabel(): void {
    try {
      controls.scanCode(machine.qrText);
      setHasScanFailed(false);
    } catch {
      setHasScanFailed(true);
    }
  }

  return (
    <>
      <div className="machine-label">
        <QrCode text={machine.qrText} size={104} />
        <div>
          <code>{machine.serial}</code>
          <code>{machine.pairingCode}</code>
          <button className="primary" onClick={scanLabel}>
            Scan this label
          </button>
        </div>
      </div>
      {hasScanFailed && <p role="alert">Open “Add machine” in the app first.</p>}
    </>
  );
}
