// Regenerates apps/mobile/assets: npx tsx dev/icons/render-icons.ts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ASSET_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);

const BACKGROUND = `
  <linearGradient id="water" x2="0.8" y2="1"><stop stop-color="#0A2F44"/><stop offset="1" stop-color="#0B7FA6"/></linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#water)"/>`;

/** The progress ring of the status card around a water drop with a check mark. Its radius is 372. */
function drawMark(scale: number, ringColor: string): string {
  return `
    <mask id="check">
      <rect x="-512" y="-512" width="1024" height="1024" fill="#fff"/>
      <path d="M-68 52 -18 102 72 6" fill="none" stroke="#000" stroke-width="40" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <g transform="scale(${scale})">
      <circle r="340" fill="none" stroke="#fff" stroke-opacity="0.18" stroke-width="64"/>
      <path d="M0-340A340 340 0 1 1-340 0" fill="none" stroke="${ringColor}" stroke-width="64" stroke-linecap="round"/>
      <path mask="url(#check)" fill="#fff" d="M-15-214Q0-230 15-214C74-148 164-58 164 42A164 164 0 0 1-164 42C-164-58-74-148-15-214Z"/>
    </g>`;
}

// Android masks adaptive and splash icons to a circle of about 60% of their width.
const ICONS = [
  { fileName: 'icon.png', size: 1024, content: BACKGROUND + drawMark(1, '#8FE3FF'), isOpaque: true },
  { fileName: 'adaptive-icon-background.png', size: 432, content: BACKGROUND, isOpaque: true },
  {
    fileName: 'adaptive-icon-foreground.png',
    size: 1024,
    content: drawMark(0.68, '#8FE3FF'),
    isOpaque: false,
  },
  { fileName: 'splash-icon.png', size: 1024, content: drawMark(0.9, '#8FE3FF'), isOpaque: false },
  { fileName: 'notification-icon.png', size: 96, content: drawMark(1.28, '#fff'), isOpaque: false },
];

for (const { fileName, size, content, isOpaque } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-512 -512 1024 1024">${content}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(isOpaque)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(fileName, ASSET_DIRECTORY)));
}
