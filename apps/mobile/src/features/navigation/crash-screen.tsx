import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useRuntime } from '../../api/runtime-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { queryClient } = useRuntime();

  function restartScreens(): void {
    // Cached data that caused the error would cause it again.
    queryClient.clear();
    void retry();
  }

  return (
    <SafeAreaProvider>
      <Screen>
        <ScrollContent>
          <EmptyState
            icon={TriangleAlert}
            tone="critical"
            title="Something went wrong"
            message="The app ran into a problem. Your machines keep running and your records are safe."
          >
            <Button label="Reload" onPress={restartScreens} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    </SafeAreaProvider>
  );
}
