// Runs a temporary backend as a child process, and prints its BackendAddresses as one JSON line.
import closeWithGrace from 'close-with-grace';
import { startTemporaryBackend } from './start-temporary-backend';

const backend = await startTemporaryBackend();

const shutdown = closeWithGrace({ delay: 20_000 }, async ({ err: error }) => {
  if (error) console.error(error);
  await backend.close();
});
// The pipe closes when the parent process dies, so the backend cannot outlive it.
process.stdin.on('end', () => shutdown.close()).resume();

console.log(JSON.stringify(backend.addresses));
