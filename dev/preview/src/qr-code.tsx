import { create as createQrCode } from 'qrcode';
import type { ReactElement } from 'react';

const MARGIN = 3;

export function QrCode({ text, size }: { text: string; size: number }): ReactElement {
  const { modules } = createQrCode(text);
  const path = Array.from(modules.data, (isDark, index) =>
    isDark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z` : '',
  ).join('');
  const side = modules.size + 2 * MARGIN;

  return (
    <svg aria-hidden width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <rect width={side} height={side} rx={2} fill="#EDF4F7" />
      <path d={path} transform={`translate(${MARGIN} ${MARGIN})`} fill="#14212A" />
    </svg>
  );
}
