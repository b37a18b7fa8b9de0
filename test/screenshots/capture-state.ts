import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { findAccessibilityViolations } from '../browser/support/accessibility';
import { DEFAULT_DISPLAY, DISPLAYS } from '../browser/support/display';
import type { PreviewPhone } from '../browser/support/open-phone';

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
    const image = await page.screenshot({ animations: 'disabled' });
    await writeFile(join(outputDirectory, `${stateName}.${display.name}.png`), image);
    images.push(image);
    if (display.viewport !== DEFAULT_DISPLAY.viewport) continue;
    for (const violation of await findAccessibilityViolations(page)) violations.add(violation);
  }
  await setDisplay(DEFAULT_DISPLAY);

  return { stateName, images, violations: [...violations] };
}
