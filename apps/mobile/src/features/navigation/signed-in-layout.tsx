import { Stack, useGlobalSearchParams, usePathname, useRouter, useSegments, type Href } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useRuntime } from '../../api/runtime-context';
import { useStore } from '../../api/store';
import { UserContext } from '../../api/user-context';
import { DownloadsProvider } from '../documents/downloads-provider';
import { PushProvider } from '../notifications/push-provider';

export function SignedInLayout(): ReactElement {
  const session = useStore(useRuntime().session);
  const [wasOpenedWithoutSession] = useState(session.status !== 'signedIn');
  if (session.status !== 'signedIn') return <SignInRedirect keepsTarget={wasOpenedWithoutSession} />;
  return (
    <UserContext value={session.user}>
      <PushProvider>
        <DownloadsProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </DownloadsProvider>
      </PushProvider>
    </UserContext>
  );
}

/** After a sign-out the target is dropped, because the next user may be somebody else. */
function SignInRedirect({ keepsTarget }: { keepsTarget: boolean }): null {
  const router = useRouter();
  const { pendingTarget } = useRuntime();
  const pathname = usePathname();
  const segments: string[] = useSegments();
  // `pathname` already holds the values of the dynamic segments.
  const params = Object.fromEntries(
    Object.entries(useGlobalSearchParams()).filter(([name]) => !segments.includes(`[${name}]`)),
  );
  const [target] = useState<Href | null>(keepsTarget ? { pathname, params } : null);

  useEffect(() => {
    pendingTarget.setState(target);
    router.dismissTo('/sign-in');
  }, [pendingTarget, router, target]);

  return null;
}
