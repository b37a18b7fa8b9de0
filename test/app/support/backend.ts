import type { Transport } from '../../../dev/fake-device/fake-network';
import { startBackendProcess } from '../../fixtures/backend-process';
import { createFixtures, type Fixtures } from '../../fixtures/fixtures';

/** Node's own clients, from environment.cjs. The phone's network mode does not affect them. */
export const { nodeTransport } = globalThis as unknown as { nodeTransport: Transport };

Object.assign(globalThis, nodeTransport);

// Started at import, so that the backend boots while Jest loads the app's modules.
const backendProcess = startBackendProcess();

/** The test file's own server, database and simulator. */
export let backend: Fixtures;

beforeAll(async () => {
  backend = createFixtures((await backendProcess).addresses);
});

afterAll(async () => {
  await (await backendProcess).stop();
});

/** Advances the server's clock and the phone's `Date.now` for the rest of the test file. Timers are not affected. */
export async function advanceTime(seconds: number) {
  const getPreviousTime = Date.now;
  Date.now = () => getPreviousTime() + seconds * 1000;
  await backend.control.advanceClock(seconds);
}
