import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import type { DocumentContent, DocumentSection, DocumentTable } from './document-content';

const MARGIN = 56;
const BANNER_HEIGHT = 132;
const MIN_SECTION_HEIGHT = 180;
const COLORS = {
  banner: '#0A2F44',
  accent: '#0A6A8C',
  text: '#0C1B24',
  border: '#DDE5EA',
  header: '#DEF0F7',
};

function drawBanner(pdf: PDFKit.PDFDocument, title: string, subtitle: string): void {
  pdf.rect(0, 0, pdf.page.width, BANNER_HEIGHT).fill(COLORS.banner);
  pdf.fillColor('white').font('Helvetica-Bold').fontSize(26).text(title, MARGIN, 40);
  pdf.font('Helvetica').fontSize(12).text(subtitle).moveDown(0.4);
  pdf.fontSize(9).text('Demo document for a fictional model. Do not use it with a real machine.');
  pdf.y = BANNER_HEIGHT;
}

function drawTable(pdf: PDFKit.PDFDocument, table: DocumentTable): void {
  pdf.fontSize(9.5).table({
    columnStyles: table.columnWidths,
    defaultStyle: {
      border: [0, 0, 0.5, 0],
      borderColor: COLORS.border,
      padding: [7, 5, 4, 5],
      textColor: COLORS.text,
    },
    data: [table.header.map((text) => ({ text, backgroundColor: COLORS.header })), ...table.rows],
  });
}

function drawSection(pdf: PDFKit.PDFDocument, section: DocumentSection): void {
  if (pdf.y + MIN_SECTION_HEIGHT > pdf.page.maxY()) pdf.addPage();
  else pdf.y += 20;
  pdf
    .fillColor(COLORS.accent)
    .font('Helvetica-Bold')
    .fontSize(14)
    .text(section.heading, MARGIN)
    .moveDown(0.4);
  pdf.fillColor(COLORS.text).font('Helvetica').fontSize(10.5);
  if (section.paragraph) pdf.text(section.paragraph, { lineGap: 3 }).moveDown(0.4);
  if (section.steps) pdf.list(section.steps, { listType: 'numbered', lineGap: 4, textIndent: 18 });
  if (section.table) drawTable(pdf, section.table);
}

export function renderPdf(content: DocumentContent, subtitle: string): Promise<Buffer> {
  const pdf = new PdfDocument({ size: 'A4', margin: MARGIN, info: { Title: content.title } });
  drawBanner(pdf, content.title, subtitle);
  for (const section of content.sections) drawSection(pdf, section);
  pdf.end();
  return buffer(pdf);
}
