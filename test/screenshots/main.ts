// Usage: npm run screenshots [-- <file name prefix>[/<part of a scenario name>] …]
import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { basename } from 'node:path';
import { launchBrowser } from '../browser/support/launch-browser';
import { startPreviewServer } from '../browser/support/preview-server';
import { runScenarioFile, type ScenarioFile } from './run-scenario-file';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = new URL('scenarios/', import.meta.url);

async function loadScenarioFiles(filters: string[]): Promise<ScenarioFile[]> {
  const files: ScenarioFile[] = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const name = basename(fileName, '.ts');
    const fileFilters = filters
      .map((filter) => filter.split('/'))
      .filter(([fileFilter]) => name.startsWith(fileFilter!));
    if (filters.length > 0 && fileFilters.length === 0) continue;

    const exports: Record<string, Scenario> = await import(new URL(fileName, SCENARIO_DIRECTORY).href);
    const scenarios = Object.entries(exports).filter(
      ([scenarioName]) =>
        filters.length === 0 ||
        fileFilters.some(([, scenarioFilter = '']) => scenarioName.includes(scenarioFilter)),
    );
    if (scenarios.length > 0) files.push({ name, scenarios });
  }
  return files;
}

const filters = process.argv.slice(2);
const files = await loadScenarioFiles(filters);
if (files.length === 0) throw new Error(`no scenario matches the filters ${JSON.stringify(filters)}`);

const previewServer = await startPreviewServer();
const browser = await launchBrowser();

async function runRemainingFiles() {
  for (let file = files.shift(); file !== undefined; file = files.shift()) {
    const failures = await runScenarioFile(browser, previewServer.url, file);
    for (const failure of failures) console.error(failure);
    if (failures.length > 0) process.exitCode = 1;
  }
}

try {
  // Each file takes about two cores: one for Chromium and one for its backend and the images.
  await Promise.all(Array.from({ length: Math.ceil(availableParallelism() / 2) }, runRemainingFiles));
} finally {
  await browser.close();
  await previewServer.stop();
}
