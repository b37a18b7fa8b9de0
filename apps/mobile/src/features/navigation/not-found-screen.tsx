import { useRouter } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';

export function NotFoundScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={Unlink}
          title="This link doesn’t work"
          message="It may be incomplete, or made for a newer version of the app."
        >
          <Button label="Go to my machines" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
