import { setTimeout as delay } from 'node:timers/promises';

const MAX_MESSAGES_PER_SECOND = 100;
const MAX_PENDING_MESSAGES = 2000;
const MAX_PENDING_BYTES = 4 * 1024 * 1024;

/**
 * Processes one machine's messages one at a time, in order and at a bounded rate. A batch therefore holds
 * at most one message per machine, and a machine that floods delays only itself.
 */
export class MachineQueue {
  /** Null while the queue is empty, so that an idle machine retains no promise. */
  private lastTask: Promise<void> | null = null;
  private nextStartMs = 0;
  private pendingCount = 0;
  private pendingBytes = 0;

  enqueueTask(sizeBytes: number, runTask: () => Promise<void>): Promise<void> {
    if (this.pendingCount >= MAX_PENDING_MESSAGES || this.pendingBytes + sizeBytes > MAX_PENDING_BYTES) {
      const message = `over ${MAX_PENDING_MESSAGES} messages or ${MAX_PENDING_BYTES} bytes are unacknowledged`;
      return Promise.reject(new Error(message));
    }
    this.lastTask = this.runAfterLastTask(sizeBytes, runTask);
    return this.lastTask;
  }

  /** Never rejects: each task's caller receives its error. */
  async waitUntilIdle(): Promise<void> {
    await this.lastTask?.catch(() => undefined);
  }

  private async runAfterLastTask(sizeBytes: number, runTask: () => Promise<void>): Promise<void> {
    this.pendingCount += 1;
    this.pendingBytes += sizeBytes;
    try {
      if (this.lastTask !== null) await this.waitUntilIdle();
      const delayMs = this.nextStartMs - performance.now();
      if (delayMs > 0) await delay(delayMs);
      this.nextStartMs = performance.now() + 1000 / MAX_MESSAGES_PER_SECOND;
      await runTask();
    } finally {
      this.pendingCount -= 1;
      this.pendingBytes -= sizeBytes;
      if (this.pendingCount === 0) this.lastTask = null;
    }
  }
}
