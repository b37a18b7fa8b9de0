// Usage: node .ci/check-phone-bundles.js EXPORT_DIRECTORY, after `expo export --source-maps`.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 8_000_000;
// Metro names each source by its path from the repository root.
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const FORBIDDEN_SOURCE = /^\/(dev|test|bench)\/|\/node_modules\/@dishwasher\/preview\//;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function findProblems(bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  const byteCount = statSync(bundlePath).size;
  console.log(`${bundlePath}: ${byteCount} bytes from ${sources.length} sources`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `holds ${source}`);
  if (!sources.includes(ENTRY_SOURCE))
    problems.push(`lacks ${ENTRY_SOURCE}, so its source paths cannot be checked`);
  if (byteCount > MAX_BUNDLE_BYTES)
    problems.push(`has ${byteCount} bytes, over the limit of ${MAX_BUNDLE_BYTES}`);
  return problems.map((problem) => `${bundlePath} ${problem}`);
}

const exportDirectory = process.argv[2];
const { fileMetadata } = readJson(join(exportDirectory, 'metadata.json'));
const problems = PLATFORMS.flatMap((platform) =>
  findProblems(join(exportDirectory, fileMetadata[platform].bundle)),
);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length === 0 ? 0 : 1;
