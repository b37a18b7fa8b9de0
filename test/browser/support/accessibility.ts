import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** axe's best-practice rules are omitted: they concern a web page's landmarks, which a phone app lacks. */
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Returns one line per violating element. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (tags) => {
    const { axe: pageAxe } = window as unknown as { axe: typeof axe };
    return (await pageAxe.run({ runOnly: tags, resultTypes: ['violations'] })).violations;
  }, WCAG_TAGS);

  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(
      ({ html, any }) =>
        `${id}: ${any[0]?.message ?? help} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    ),
  );
}
