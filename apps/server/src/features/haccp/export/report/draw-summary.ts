import { getPassRatePct } from '@dishwasher/domain/haccp/haccp-rules';
import { PDF_COLORS, type PdfDocument, type TextStyle } from '../../../../adapters/pdf-document';
import { getDayAtSite } from '../../../../time/site-time';
import type { Report } from './load-report';
import { CONTENT_WIDTH, drawText, measureText, PAGE_MARGIN, type TextBlock } from './page-layout';
import { formatCount, formatCycleCount, formatDayRange, NO_VALUE } from './report-formats';

interface Metric {
  label: string;
  value: string;
  color?: TextStyle['color'];
}

const GAP = 6;
const PADDING = 9;
const METRIC_HEIGHT = 48;
const CORNER_RADIUS = 6;

function createProblemMetric(label: string, count: number, color: Metric['color']): Metric {
  return { label, value: formatCount(count), color: count > 0 ? color : 'text' };
}

function listMetrics({ counts }: Report): Metric[] {
  const passRatePct = getPassRatePct(counts);
  return [
    { label: 'Cycles recorded', value: formatCount(counts.cycleCount) },
    { label: 'Pass rate', value: passRatePct === null ? NO_VALUE : `${passRatePct}%` },
    createProblemMetric('Failed', counts.failedCount, 'critical'),
    createProblemMetric('Failed, no action', counts.uncorrectedCount, 'critical'),
    createProblemMetric('Records missing', counts.missingCount, 'warning'),
  ];
}

function listNotices(report: Report): string[] {
  const { appliedThresholds, thresholdChanges, uncertainCycles, machine } = report;
  const { missingCount } = report.counts;
  const notices: string[] = [];
  if (missingCount > 0)
    notices.push(
      `This log is incomplete: it lacks ${formatCycleCount(missingCount)}. See “Gaps in the log”.`,
    );
  if (appliedThresholds.length > 1 || thresholdChanges.length > 0)
    notices.push(
      'The limits changed in this period. Each cycle was judged by the limits in force at its start.',
    );
  if (uncertainCycles !== undefined) {
    const { cycleCount, firstStartedAt, lastStartedAt } = uncertainCycles;
    const days = formatDayRange(
      getDayAtSite(firstStartedAt, machine.timeZone),
      getDayAtSite(lastStartedAt, machine.timeZone),
    );
    notices.push(
      `The time of ${formatCycleCount(cycleCount)} is uncertain (${days}). ` +
        'The machine’s clock was wrong, so the arrival time is used.',
    );
  }
  return notices;
}

function drawMetrics(document: PdfDocument, metrics: Metric[]): void {
  const top = document.y + 16;
  const width = (CONTENT_WIDTH + GAP) / metrics.length - GAP;
  for (const [index, { label, value, color }] of metrics.entries()) {
    const left = PAGE_MARGIN + index * (width + GAP);
    document.roundedRect(left, top, width, METRIC_HEIGHT, CORNER_RADIUS).fill(PDF_COLORS.surface);
    const blocks: TextBlock[] = [
      { text: value, size: value.length > 7 ? 10 : 17, color, isBold: true },
      { text: label, size: 7.5, color: 'muted' },
    ];
    drawText(document, blocks, { x: left + PADDING, y: top + PADDING, width: width - 2 * PADDING });
  }
  document.y = top + METRIC_HEIGHT;
}

function drawNotices(document: PdfDocument, notices: string[]): void {
  if (notices.length === 0) return;
  const top = document.y + GAP;
  const width = CONTENT_WIDTH - 2 * PADDING;
  const blocks = notices.map((text): TextBlock => ({ text, size: 8.5, color: 'warning' }));
  const height = measureText(document, blocks, width) + (blocks.length - 1) * GAP + 2 * PADDING;
  document
    .roundedRect(PAGE_MARGIN, top, CONTENT_WIDTH, height, CORNER_RADIUS)
    .fill(PDF_COLORS.warningSurface);
  let y = top + PADDING;
  for (const block of blocks) y = drawText(document, [block], { x: PAGE_MARGIN + PADDING, y, width }) + GAP;
  document.y = top + height;
}

export function drawSummary(document: PdfDocument, report: Report): void {
  drawMetrics(document, listMetrics(report));
  drawNotices(document, listNotices(report));
}
