import { setTimeout as delay } from 'node:timers/promises';

const MAX_MESSAGES_PER_SECOND = 100;
const MAX_PENDING_MESSAGES = 2000;
const MAX_PENDING_BYTES = 4 * 1024 * 1024;

/**
 * Processes one machine's messages one at a time, in order and at a bounded rate. A batch therefore holds
 * at most one message per machine, and a machine that floods delays only itself.
 */
export class MachineQueue {
  private lastTask: Promise<unknown> = Promise.resolve();
  private nextStartMs = 0;
  private pendingCount = 0;
  private pendingBytes = 0;

  enqueueTask(sizeBytes: number, runTask: () => Promise<void>): Promise<void> {
    if (this.pendingCount >= MAX_PENDING_MESSAGES || this.pendingBytes + sizeBytes > MAX_PENDING_BYTES) {
      const message = `over ${MAX_PENDING_MESSAGES} messages or ${MAX_PENDING_BYTES} bytes are unacknowledged`;
      return Promise.reject(new Error(message));
    }
    this.pendingCount += 1;
    this.pendingBytes += sizeBytes;

    const task = this.lastTask.then(async () => {
      try {
        const delayMs = this.nextStartMs - performance.now();
        if (delayMs > 0) await delay(delayMs);
        this.nextStartMs = performance.now() + 1000 / MAX_MESSAGES_PER_SECOND;
        await runTask();
      } finally {
        this.pendingCount -= 1;
        this.pendingBytes -= sizeBytes;
      }
    });
    // The caller receives the rejection through `task`.
    this.lastTask = task.catch(() => undefined);
    return task;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
