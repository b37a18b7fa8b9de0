import sharp, { type OverlayOptions } from 'sharp';
import { DEFAULT_DISPLAY, DISPLAYS } from '../browser/support/display';
import type { Capture } from './capture-state';

const STATES_PER_SHEET = 5;
const GAP = 20;
const CAPTION_HEIGHT = 32;
const COLUMN_WIDTH = DEFAULT_DISPLAY.viewport.width + GAP;

/** Writes `<pathPrefix>-1.png`, `<pathPrefix>-2.png`, … with a column per state and a row per display. */
export async function writeContactSheets(captures: Capture[], pathPrefix: string) {
  for (let sheetIndex = 0; sheetIndex * STATES_PER_SHEET < captures.length; sheetIndex += 1) {
    const sheetCaptures = captures.slice(sheetIndex * STATES_PER_SHEET, (sheetIndex + 1) * STATES_PER_SHEET);
    const columns = await Promise.all(sheetCaptures.map(createColumn));
    const size = { width: GAP + columns.length * COLUMN_WIDTH, height: getRowTop(DISPLAYS.length) };
    await sharp({ create: { ...size, channels: 3, background: '#C9D4DB' } })
      .composite(columns.flat())
      .png({ palette: true, effort: 2 })
      .toFile(`${pathPrefix}-${sheetIndex + 1}.png`);
  }
}

function getRowTop(rowIndex: number): number {
  return DISPLAYS.slice(0, rowIndex).reduce(
    (top, { viewport }) => top + viewport.height + GAP,
    GAP + CAPTION_HEIGHT,
  );
}

async function createColumn({ stateName, images }: Capture, columnIndex: number): Promise<OverlayOptions[]> {
  const left = GAP + columnIndex * COLUMN_WIDTH;
  const caption = { input: { text: { text: stateName, font: 'sans bold 20', rgba: true } }, left, top: GAP };
  const cells = DISPLAYS.map(async ({ viewport }, rowIndex) => ({
    input: await sharp(images[rowIndex]).resize(viewport).toBuffer(),
    left,
    top: getRowTop(rowIndex),
  }));
  return [caption, ...(await Promise.all(cells))];
}
