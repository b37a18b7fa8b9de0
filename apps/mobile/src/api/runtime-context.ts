import { createContext, use } from 'react';
import type { ConnectionStatus, Runtime } from './runtime';
import { useStore } from './store';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useRuntime().connection);
}
