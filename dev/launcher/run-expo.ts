import { join } from 'node:path';
import { execa } from 'execa';
import { REPOSITORY_DIRECTORY } from '../settings/get-setting';

/** Expo CLI then needs no internet connection, account or DevTools download. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

const POLYFILL_URL = new URL('promise-with-resolvers.js', import.meta.url).href;

export interface ExpoOptions {
  /** Relative to the repository. It also labels each line of output. */
  projectDirectory: string;
  port: number;
  cliArguments: string[];
  environment: Record<string, string>;
  signal: AbortSignal;
  onListening: () => void;
}

/** Runs `expo start` until `signal` aborts, and rejects if it exits before that. */
export async function runExpo(options: ExpoOptions): Promise<void> {
  const { projectDirectory, port, cliArguments, environment, signal, onListening } = options;
  const subprocess = execa('expo', ['start', '--port', String(port), ...cliArguments], {
    cwd: join(REPOSITORY_DIRECTORY, projectDirectory),
    env: {
      ...OFFLINE_ENVIRONMENT,
      ...environment,
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --import ${POLYFILL_URL}`,
    },
    preferLocal: true,
    cancelSignal: signal,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
  });
  for await (const line of subprocess.iterable({ from: 'all' })) {
    if (line.trim() !== '') console.log(`[${projectDirectory}] ${line}`);
    // Polling the port instead can collide with Expo's own check that it is free.
    if (line.includes('Waiting on')) onListening();
  }
  const { exitCode } = await subprocess;
  if (!signal.aborted) throw new Error(`expo start in ${projectDirectory} exited with code ${exitCode}`);
}
