import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { getErrorCode } from '../api/api-error';
import { getErrorText } from '../api/error-texts';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { useGoBack } from '../ui/use-go-back';

interface LoadErrorProps {
  error: Error;
  isRetrying: boolean;
  onRetry: () => void;
}

/** The body of a screen whose data failed to load and is not in the cache. */
export function LoadError({ error, isRetrying, onRetry }: LoadErrorProps): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const code = getErrorCode(error);
  if (code === 'machineAccessDenied' || code === 'roleNotAllowed') {
    return (
      <EmptyState icon={Lock} tone="neutral" title="No access" message={getErrorText(error)}>
        <Button label="Go to my machines" variant="secondary" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }
  if (code === 'notFound') {
    return (
      <EmptyState icon={SearchX} tone="neutral" title="Not found" message={getErrorText(error)}>
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </EmptyState>
    );
  }
  if (code === 'phoneOffline') {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title="You’re offline"
        message="This isn’t saved on your phone yet. It will load as soon as you’re connected."
      />
    );
  }
  return (
    <EmptyState icon={CircleAlert} tone="critical" title="Couldn’t load this" message={getErrorText(error)}>
      <Button label="Try again" variant="secondary" isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
