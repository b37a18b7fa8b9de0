import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { SignalListener } from './database/signal-listener';
import type { Dependencies, ServerDependencies } from './dependencies';
import { buildHttpServer } from './http/build-http-server';
import { createJobHandlers } from './jobs/job-handlers';
import { openJobQueue } from './jobs/job-queue';
import { startSweeps } from './jobs/sweeps';
import { buildMqttGateway } from './mqtt/build-mqtt-gateway';

export interface ListenAddresses {
  httpHost: string;
  httpPort: number;
  mqttHost: string;
  mqttPort: number;
}

export interface Server {
  http: FastifyInstance;
  dependencies: ServerDependencies;
  /** Starts the listeners, the job workers and the sweeps. Returns the bound ports. */
  listen: (addresses: ListenAddresses) => Promise<Pick<ListenAddresses, 'httpPort' | 'mqttPort'>>;
  close: () => Promise<void>;
}

/** Connects to PostgreSQL and applies the migrations. */
export async function buildServer(
  adapters: Dependencies<'config' | 'clock' | 'logger' | 'mailer' | 'notifier'>,
): Promise<Server> {
  const { config, logger } = adapters;
  const database = connectDatabase(config.databaseUrl, (error) =>
    logger.warn({ err: error }, 'PostgreSQL connection failed'),
  );
  await migrateDatabase(database);
  const jobQueue = await openJobQueue(config.databaseUrl, logger);
  const signalListener = new SignalListener(config.databaseUrl, logger);
  await signalListener.connect();

  const dependencies: ServerDependencies = { ...adapters, database, jobQueue };
  const http = await buildHttpServer(dependencies, signalListener);
  const gateway = await buildMqttGateway(dependencies, signalListener);
  let stopSweeps: (() => Promise<void>) | undefined;

  return {
    http,
    dependencies,
    async listen({ httpHost, httpPort, mqttHost, mqttPort }) {
      const boundMqttPort = await gateway.listen(mqttHost, mqttPort);
      await http.listen({ host: httpHost, port: httpPort });
      await jobQueue.startWorkers(createJobHandlers(dependencies));
      stopSweeps = startSweeps(dependencies);
      return { httpPort: (http.server.address() as AddressInfo).port, mqttPort: boundMqttPort };
    },
    async close() {
      await Promise.all([http.close(), gateway.close(), stopSweeps?.()]);
      await Promise.all([signalListener.close(), jobQueue.close()]);
      await database.destroy();
    },
  };
}
