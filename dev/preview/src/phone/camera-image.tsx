import type { ReactElement } from 'react';
import { QrCode } from '../qr-code';

export function CameraImage({ isTorchOn }: { isTorchOn: boolean }): ReactElement {
  return (
    <div className="camera-image" data-torch={isTorchOn}>
      <QrCode text="dishwasher-remote://pair" size={170} />
    </div>
  );
}
