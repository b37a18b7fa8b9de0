import { buffer } from 'node:stream/consumers';
import { formatPairingCode, normalizePairingCode } from '@dishwasher/domain/pairing/pairing-schemas';
import { formatPairingUrl } from '@dishwasher/domain/pairing/pairing-url';
import QRCode from 'qrcode';
import { createPdfDocument, type PdfDocument, setTextStyle } from '../adapters/pdf-document';
import type { SecretFile } from './secret-output';

export interface Label {
  serial: string;
  model: string;
  pairingCode: string;
}

const POINTS_PER_MM = 72 / 25.4;

// An A4 sheet of 2 × 7 labels, each 99.1 × 38.1 mm.
const COLUMN_COUNT = 2;
const LABELS_PER_SHEET = 14;
const SHEET_LEFT = 4.65 * POINTS_PER_MM;
const SHEET_TOP = 15.15 * POINTS_PER_MM;
const COLUMN_PITCH = 101.6 * POINTS_PER_MM;
const LABEL_HEIGHT = 38.1 * POINTS_PER_MM;
const TEXT_WIDTH = 58 * POINTS_PER_MM;

const QUIET_ZONE_MODULE_COUNT = 5;
const MAX_SERIAL_FONT_SIZE = 12;

function drawQrCode(document: PdfDocument, text: string, x: number, y: number): void {
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'Q' });
  const moduleSize = LABEL_HEIGHT / (modules.size + 2 * QUIET_ZONE_MODULE_COUNT);
  document
    .save()
    .translate(x, y)
    .scale(moduleSize)
    .translate(QUIET_ZONE_MODULE_COUNT, QUIET_ZONE_MODULE_COUNT);
  // One path for all modules leaves no seams between them.
  const squares = [...modules.data].flatMap((isDark, index) =>
    isDark ? [`${index % modules.size} ${Math.floor(index / modules.size)} 1 1 re`] : [],
  );
  document.addContent(squares.join(' ')).fill('black').restore();
}

function drawLabel(document: PdfDocument, { serial, model, pairingCode }: Label, x: number, y: number): void {
  const code = formatPairingCode(normalizePairingCode(pairingCode));
  drawQrCode(document, formatPairingUrl({ serial, code }), x, y);

  const serialWidthPerPoint = setTextStyle(document, { size: 1, isBold: true }).widthOfString(serial);
  const serialSize = Math.min(MAX_SERIAL_FONT_SIZE, (TEXT_WIDTH - 1) / serialWidthPerPoint);
  const lines = [
    { text: 'Scan in the app to add this machine', top: 10, size: 8.5, isBold: true },
    { text: `Model ${model}`, top: 21, size: 7.5, color: 'muted' },
    { text: 'Serial number', top: 39, size: 7.5, color: 'muted' },
    { text: serial, top: 48, size: serialSize, isBold: true },
    { text: 'Pairing code', top: 70, size: 7.5, color: 'muted' },
    { text: code, top: 79, size: 14, isBold: true },
  ] as const;
  for (const { text, top, ...style } of lines) {
    const options = { width: TEXT_WIDTH, height: style.size * 1.5, ellipsis: true };
    setTextStyle(document, style).text(text, x + LABEL_HEIGHT, y + top, options);
  }
}

function renderLabelSheets(labels: Label[]): Promise<Buffer> {
  const document = createPdfDocument({ margin: 0, info: { Title: 'Machine labels' } });
  for (const [index, label] of labels.entries()) {
    const sheetIndex = index % LABELS_PER_SHEET;
    if (sheetIndex === 0) document.addPage();
    const x = SHEET_LEFT + (sheetIndex % COLUMN_COUNT) * COLUMN_PITCH;
    const y = SHEET_TOP + Math.floor(sheetIndex / COLUMN_COUNT) * LABEL_HEIGHT;
    drawLabel(document, label, x, y);
  }
  document.end();
  return buffer(document);
}

/** Returns no file if `path` is undefined. */
export async function createLabelFiles(path: string | undefined, labels: Label[]): Promise<SecretFile[]> {
  return path === undefined ? [] : [{ path, content: await renderLabelSheets(labels) }];
}
