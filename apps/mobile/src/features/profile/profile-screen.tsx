import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useRuntime } from '../../api/runtime-context';
import { signOut } from '../../api/session';
import { useUser } from '../../api/user-context';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { ScrollContent } from '../../ui/scroll-content';

export function ProfileScreen(): ReactElement {
  const runtime = useRuntime();
  const user = useUser();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await runtime.device.system.requestConfirmation({
      title: 'Sign out?',
      message: 'Saved data and downloaded documents are removed from this phone.',
      confirmLabel: 'Sign out',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) await signOut(runtime);
  }

  return (
    <Screen>
      <LargeHeader title="Profile" />
      <ScrollContent>
        <ListGroup>
          <ListRow icon={UserRound} title={user.name} subtitle={user.email} />
          <ListRow icon={LogOut} tone="neutral" title="Sign out" onPress={() => void confirmSignOut()} />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
