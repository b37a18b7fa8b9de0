import type { TestProject } from 'vitest/node';
import { startPreviewServer } from './preview-server';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

export async function setup(project: TestProject) {
  const previewServer = await startPreviewServer();
  project.provide('previewUrl', previewServer.url);
  return previewServer.stop;
}
