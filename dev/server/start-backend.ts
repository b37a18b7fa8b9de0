import { createLogger } from '@dishwasher/server/adapters/logger';
import { buildServer } from '@dishwasher/server/build-server';
import type { ServerConfig } from '@dishwasher/server/dependencies';
import { importModel } from '@dishwasher/server/features/models/import-model';
import cors from '@fastify/cors';
import { buildControlServer } from '../control/build-control-server';
import type { BackendAddresses } from '../control/control-responses';
import { DEMO_MODELS } from '../control/control-schemas';
import { readModelCatalog } from '../demo/read-model-catalog';
import { Fleet } from '../simulator/fleet';
import { createAdjustableClock } from './adjustable-clock';
import type { BackendContext } from './backend-context';
import { LOOPBACK_CORS_OPTIONS } from './loopback-cors';
import { createRecordingMailer } from './recording-mailer';
import { createRecordingNotifier } from './recording-notifier';

const LOOPBACK_HOST = '127.0.0.1';

interface BackendOptions {
  config: ServerConfig;
  /** The MQTT gateway and the control API always listen on loopback. */
  httpHost: string;
  /** 0 selects an ephemeral port. */
  ports: { http: number; mqtt: number; control: number };
}

export interface Backend {
  addresses: BackendAddresses;
  context: BackendContext;
  close: () => Promise<void>;
}

/** Starts the real server with recording adapters and the demo models, an empty fleet, and the control API. */
export async function startBackend({ config, httpHost, ports }: BackendOptions): Promise<Backend> {
  const clock = createAdjustableClock();
  const mailer = createRecordingMailer(clock);
  const notifier = createRecordingNotifier(clock);
  // stdout is reserved for the addresses.
  const logger = createLogger('warn', process.stderr);

  const server = await buildServer({ config, clock, mailer, notifier, logger });
  await server.http.register(cors, LOOPBACK_CORS_OPTIONS);
  for (const model of DEMO_MODELS) await importModel(server.dependencies.database, readModelCatalog(model));
  const { httpPort, mqttPort } = await server.listen({
    httpHost,
    httpPort: ports.http,
    mqttHost: LOOPBACK_HOST,
    mqttPort: ports.mqtt,
  });

  const mqttUrl = `mqtt://${LOOPBACK_HOST}:${mqttPort}`;
  const fleet = new Fleet({
    mqttUrl,
    clock,
    onError: (error) => logger.warn({ err: error }, 'simulator error'),
  });
  const context = { ...server.dependencies, clock, mailer, notifier, fleet };
  const controlServer = await buildControlServer(context);
  const controlUrl = await controlServer.listen({ host: LOOPBACK_HOST, port: ports.control });

  return {
    addresses: {
      apiUrl: `http://${LOOPBACK_HOST}:${httpPort}`,
      mqttUrl,
      controlUrl,
      databaseUrl: config.databaseUrl,
    },
    context,
    async close() {
      await controlServer.close();
      await fleet.stop();
      await server.close();
    },
  };
}
