import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Browser } from 'playwright-core';
import { openPhone } from '../browser/support/open-phone';
import { startBackendProcess } from '../fixtures/backend-process';
import { createFixtures } from '../fixtures/fixtures';
import { type Capture, captureState } from './capture-state';
import { writeContactSheets } from './contact-sheet';
import type { Scenario } from './scenario';

const SCREENSHOT_DIRECTORY = 'screenshots';

export interface ScenarioFile {
  name: string;
  scenarios: [name: string, runScenario: Scenario][];
}

/** Runs the file's scenarios against one new backend, and returns a message for each failure. */
export async function runScenarioFile(
  browser: Browser,
  previewUrl: string,
  file: ScenarioFile,
): Promise<string[]> {
  const outputDirectory = join(SCREENSHOT_DIRECTORY, file.name);
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });

  const { addresses, stop: stopBackend } = await startBackendProcess();
  const backend = createFixtures(addresses);
  const captures: Capture[] = [];
  const failures: string[] = [];

  for (const [scenarioName, runScenario] of file.scenarios) {
    const previewPhone = await openPhone(browser, previewUrl, addresses);
    try {
      await runScenario({
        ...previewPhone,
        backend,
        captureState: async (stateName) =>
          void captures.push(await captureState(previewPhone, outputDirectory, stateName)),
      });
    } catch (error) {
      const path = join(outputDirectory, `FAILED-${scenarioName}.png`);
      await previewPhone.page.screenshot({ path });
      failures.push(`${scenarioName} failed, see ${path}: ${(error as Error).stack}`);
    }
    failures.push(
      ...previewPhone.consoleErrors.map((message) => `${scenarioName} logged an error: ${message}`),
    );
    await previewPhone.close();
  }

  await stopBackend();
  await writeContactSheets(captures, join(outputDirectory, 'sheet'));
  console.log(`${file.name}: ${captures.length} states in ${outputDirectory}`);

  const violations = captures.flatMap((capture) =>
    capture.violations.map((violation) => `${capture.stateName}: ${violation}`),
  );
  return [...failures, ...violations].map((message) => `${file.name}: ${message}`);
}
