import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { findAccessibilityViolations } from '../browser/support/accessibility';
import { DEFAULT_DISPLAY, DISPLAYS } from '../browser/support/display';
import type { PreviewPhone } from '../browser/support/open-phone';

const LAYOUT_FRAME_COUNT = 6;

export interface Capture {
  stateName: string;
  /** One PNG per entry of DISPLAYS. */
  images: Buffer[];
  violations: string[];
}

export async function captureState(
  previewPhone: PreviewPhone,
  outputDirectory: string,
  stateName: string,
): Promise<Capture> {
  const { page, setDisplay } = previewPhone;
  const images: Buffer[] = [];
  const violations = new Set<string>();

  // The pointer would leave a hover style on the last pressed control.
  await page.mouse.move(0, 0);
  for (const display of DISPLAYS) {
    await setDisplay(display);
    await waitForLayout(page);
    const image = await page.screenshot({ animations: 'disabled' });
    await writeFile(join(outputDirectory, `${stateName}.${display.name}.png`), image);
    images.push(image);
    if (display.viewport !== DEFAULT_DISPLAY.viewport) continue;
    for (const violation of await findAccessibilityViolations(page)) violations.add(violation);
  }
  await setDisplay(DEFAULT_DISPLAY);
  await waitForLayout(page);

  return { stateName, images, violations: [...violations] };
}

/** Insets and `onLayout` reach React over several frames after a resize. */
async function waitForLayout(page: Page) {
  await page.evaluate(async (frameCount) => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1)
      await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}
