import closeWithGrace from 'close-with-grace';
import { systemClock } from './adapters/clock';
import { createLogger } from './adapters/logger';
import { createPushNotifier } from './adapters/push-notifier';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { buildServer } from './build-server';
import { assertDatabaseReachable } from './settings/check-database';
import { throwListenError } from './settings/listen-error';
import { OperatorError } from './settings/operator-error';
import { readSettings } from './settings/read-settings';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(): Promise<void> {
  const { config, listeners, smtp, push, logLevel } = readSettings(process.env);
  await assertDatabaseReachable(config.databaseUrl);

  const logger = createLogger(logLevel);
  const server = await buildServer({
    config,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(smtp, logger),
    notifier: createPushNotifier(push, systemClock, logger),
  });
  const { httpPort, mqttPort } = await server.listen(listeners).catch(throwListenError);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err !== undefined) logger.fatal({ err }, 'uncaught error');
    logger.info({ signal }, 'shutting down');
    await server.close();
  });
  logger.info({ httpPort, mqttPort }, 'listening');
}

try {
  await startServer();
} catch (error) {
  if (error instanceof OperatorError) console.error(`error: ${error.message}`);
  else createLogger('fatal').fatal({ err: error }, 'startup failed');
  // A partly started server still holds connections and timers.
  process.exit(1);
}
