import { type BackendProcess, startBackendProcess } from '../../fixtures/backend-process';
import { createFixtures, type Fixtures } from '../../fixtures/fixtures';

let backendProcess: BackendProcess;

/** The test file's own server, database and simulator. */
export let backend: Fixtures;

beforeAll(async () => {
  backendProcess = await startBackendProcess();
  backend = createFixtures(backendProcess.addresses);
});

afterAll(() => backendProcess.stop());

/** Advances the server's clock and the phone's `Date.now` for the rest of the test file. Timers are not affected. */
export async function advanceTime(seconds: number) {
  const getPreviousTime = Date.now;
  Date.now = () => getPreviousTime() + seconds * 1000;
  await backend.control.advanceClock(seconds);
}
