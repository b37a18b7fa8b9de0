// The entry point of `npm run dev`.
import { parseArgs } from 'node:util';
import { runDevEnvironment } from './launcher/run-dev-environment';
import { SetupError } from './settings/setup-error';

const { values: options } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });

const shutdown = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => shutdown.abort());

try {
  await runDevEnvironment({ isLan: options.lan, signal: shutdown.signal });
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
} finally {
  // Stops the other Expo process if only one has failed.
  shutdown.abort();
}
