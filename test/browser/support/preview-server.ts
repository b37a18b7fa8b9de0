import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import sirv from 'sirv';

export interface PreviewServer {
  url: string;
  stop: () => Promise<void>;
}

/** Exports the preview to a temporary directory and serves it on an ephemeral loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'dishwasher-preview-'));
  await execa('expo', ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
    cwd: 'dev/preview',
    preferLocal: true,
    // Vitest sets NODE_ENV to `test`, which changes expo-router's Babel transform.
    env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });

  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
