import type { Href } from 'expo-router';
import { createContext, use } from 'react';
import type { Store } from '../../api/store';

export const PendingTargetContext = createContext<Store<Href | null> | null>(null);

/** The target of a link that was opened without a session. Signing in continues there. */
export function usePendingTarget(): Store<Href | null> {
  const pendingTarget = use(PendingTargetContext);
  if (pendingTarget === null) throw new Error('usePendingTarget was called outside PendingTargetContext');
  return pendingTarget;
}
