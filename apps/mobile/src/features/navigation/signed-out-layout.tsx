import { Stack, useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useRuntime } from '../../api/runtime-context';
import { useStore } from '../../api/store';

export function SignedOutLayout(): ReactElement {
  const router = useRouter();
  const { session, pendingTarget } = useRuntime();
  const isSignedIn = useStore(session).status === 'signedIn';

  useEffect(() => {
    if (!isSignedIn) return;
    router.replace(pendingTarget.getState() ?? '/', { withAnchor: true });
    pendingTarget.setState(null);
  }, [isSignedIn, pendingTarget, router]);

  return <Stack screenOptions={{ headerShown: false }} />;
}
