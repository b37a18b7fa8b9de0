import type { Transport } from '../../../dev/fake-device/fake-network';

/** Node's own clients, from environment.cjs. */
export const { nodeTransport } = globalThis as unknown as { nodeTransport: Transport };

Object.assign(globalThis, nodeTransport);
