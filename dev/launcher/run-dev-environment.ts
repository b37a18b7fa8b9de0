import { createControlClient } from '../control/control-client';
import { ensureNamedDatabase } from '../database/databases';
import { startPanelActivity } from '../demo/panel-activity';
import { prepareDemo } from '../demo/prepare-demo';
import { saveFleet } from '../demo/saved-fleet';
import { type Backend, startBackend } from '../server/start-backend';
import { createDataDirectory, DOCUMENTS_DIRECTORY, FLEET_FILE, loadSessionSecret } from './data-directory';
import { formatSummary } from './format-summary';
import { getAvailablePort, getLanAddress } from './network';
import { runExpo } from './run-expo';

interface DevOptions {
  isLan: boolean;
  signal: AbortSignal;
}

interface FrontendOptions extends DevOptions {
  /** The address at which a phone reaches this computer. */
  phoneHost: string;
  metroPort: number;
  previewPort: number;
}

async function runFrontends({ addresses }: Backend, options: FrontendOptions): Promise<void> {
  const { isLan, signal, phoneHost, metroPort, previewPort } = options;
  const phoneApiUrl = `http://${phoneHost}:${new URL(addresses.apiUrl).port}`;
  const machines = await createControlClient(addresses.controlUrl).listMachines();
  const summary = formatSummary({
    previewUrl: `http://localhost:${previewPort}`,
    metroUrl: `http://${phoneHost}:${metroPort}`,
    apiUrl: phoneApiUrl,
    mqttUrl: addresses.mqttUrl,
    isLan,
    unclaimedMachine: machines.find((machine) => !machine.isClaimed),
  });

  let startingProjectCount = 2;
  function onListening(): void {
    startingProjectCount -= 1;
    if (startingProjectCount === 0) console.log(summary);
  }

  await Promise.all([
    runExpo({
      projectDirectory: 'apps/mobile',
      port: metroPort,
      cliArguments: ['--dev-client', isLan ? '--lan' : '--localhost'],
      environment: { EXPO_PUBLIC_API_URL: phoneApiUrl, ALLOW_HTTP_API_URL: '1' },
      signal,
      onListening,
    }),
    runExpo({
      projectDirectory: 'dev/preview',
      port: previewPort,
      cliArguments: ['--web', '--localhost'],
      environment: { EXPO_PUBLIC_API_URL: addresses.apiUrl, EXPO_PUBLIC_CONTROL_URL: addresses.controlUrl },
      signal,
      onListening,
    }),
  ]);
}

/** Runs the backend with its demo data, Metro and the preview until `signal` aborts. */
export async function runDevEnvironment({ isLan, signal }: DevOptions): Promise<void> {
  const phoneHost = isLan ? getLanAddress() : '127.0.0.1';
  const databaseUrl = await ensureNamedDatabase();
  const metroPort = await getAvailablePort('DEV_METRO_PORT');
  const previewPort = await getAvailablePort('DEV_PREVIEW_PORT');
  await createDataDirectory();
  const backend = await startBackend({
    config: {
      databaseUrl,
      documentsDirectory: DOCUMENTS_DIRECTORY,
      sessionSecret: await loadSessionSecret(),
    },
    httpHost: isLan ? '0.0.0.0' : '127.0.0.1',
    ports: {
      http: await getAvailablePort('DEV_HTTP_PORT'),
      mqtt: await getAvailablePort('DEV_MQTT_PORT'),
      control: await getAvailablePort('DEV_CONTROL_PORT'),
    },
  });
  try {
    // `signal` does not interrupt this step, so the database never holds half of the demo data.
    await prepareDemo(backend, FLEET_FILE);
    startPanelActivity(backend.context, signal);
    if (!signal.aborted) await runFrontends(backend, { isLan, signal, phoneHost, metroPort, previewPort });
    await saveFleet(backend.context, FLEET_FILE);
  } finally {
    await backend.close();
  }
}
