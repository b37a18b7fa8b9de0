import type { ReactElement, ReactNode } from 'react';
import { PushPermissionContext, usePushPermissionState } from './push-permission';
import { usePushRegistration } from './use-push-registration';
import { usePushTaps } from './use-push-taps';

/** Runs push for one session: the permission, the token and the taps. */
export function PushProvider({ children }: { children: ReactNode }): ReactElement {
  const permission = usePushPermissionState();
  usePushRegistration(permission.status === 'granted');
  usePushTaps();
  return <PushPermissionContext value={permission}>{children}</PushPermissionContext>;
}
