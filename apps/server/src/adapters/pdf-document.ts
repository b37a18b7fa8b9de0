import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

export type PdfDocument = PDFKit.PDFDocument;

export const PDF_COLORS = {
  text: '#0C1B24',
  muted: '#52646F',
  accent: '#0A6A8C',
  success: '#11734A',
  warning: '#8A5200',
  critical: '#B72626',
  border: '#DDE5EA',
  surface: '#F3F6F8',
  warningSurface: '#FDF0D5',
};

export interface TextStyle {
  size: number;
  color?: keyof typeof PDF_COLORS;
  isBold?: boolean;
}

// PDF's standard fonts have no Greek or Cyrillic letters.
const require = createRequire(import.meta.url);
const REGULAR_FONT_PATH = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const BOLD_FONT_PATH = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');

/** Returns an A4 document without a page. */
export function createPdfDocument(options: PDFKit.PDFDocumentOptions): PdfDocument {
  return new PDFDocument({ size: 'A4', autoFirstPage: false, lang: 'en', ...options })
    .registerFont('regular', REGULAR_FONT_PATH)
    .registerFont('bold', BOLD_FONT_PATH);
}

export function setTextStyle(
  document: PdfDocument,
  { size, color = 'text', isBold }: TextStyle,
): PdfDocument {
  return document.font(isBold ? 'bold' : 'regular', size).fillColor(PDF_COLORS[color]);
}
