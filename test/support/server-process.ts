import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from './temporary-files';
import { createTestDatabase } from './test-database';

async function createEnvironment(variables: Record<string, string>) {
  return {
    DATABASE_URL: await createTestDatabase(),
    SESSION_SECRET: 'a session secret of at least 32 characters',
    // These tests send no e-mail.
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'service@example.com',
    DOCUMENTS_DIRECTORY: createTemporaryDirectory(),
    HTTP_PORT: '0',
    MQTT_PORT: '0',
    ...variables,
  };
}

function spawnServer(environment: Record<string, string>) {
  const args = ['--import', 'tsx', 'apps/server/src/main.ts'];
  const subprocess = execa(process.execPath, args, { env: environment, extendEnv: false, reject: false });
  onTestFinished(() => void subprocess.kill('SIGKILL'));
  return subprocess;
}

export async function runServerToExit(variables: Record<string, string>) {
  return spawnServer(await createEnvironment(variables));
}

/** Starts the production entry point and waits until it listens. */
export async function startServerProcess(variables: Record<string, string> = {}) {
  const environment = await createEnvironment(variables);
  const subprocess = spawnServer(environment);
  const { httpPort, mqttPort } = await new Promise<{ httpPort: number; mqttPort: number }>(
    (resolve, reject) => {
      createInterface(subprocess.stdout).on('line', (line) => {
        const entry = JSON.parse(line);
        if (entry.msg === 'listening') resolve(entry);
      });
      void subprocess.then(({ stderr }) => reject(new Error(`server exited before listening: ${stderr}`)));
    },
  );

  function stop() {
    subprocess.kill('SIGTERM');
    return subprocess;
  }

  return { httpPort, mqttPort, environment, stop };
}
