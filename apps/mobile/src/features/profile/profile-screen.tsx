import { TEMPERATURE_SYMBOLS, temperatureUnitSchema } from '@dishwasher/domain/units/temperature';
import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../api/runtime-context';
import { signOut } from '../../api/session';
import { useUser } from '../../api/user-context';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { ScrollContent } from '../../ui/scroll-content';
import { SectionHeader } from '../../ui/section-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { useIsCompact } from '../../ui/theme';
import { usePushPermission } from '../notifications/push-permission';
import { ProfileCard } from './profile-card';
import { ProfileConnectionBanner } from './profile-connection-banner';
import { usePreferences } from './use-preferences';

const UNIT_OPTIONS = temperatureUnitSchema.options.map((value) => ({
  value,
  label: TEMPERATURE_SYMBOLS[value],
}));

export function ProfileScreen(): ReactElement {
  const router = useRouter();
  const runtime = useRuntime();
  const user = useUser();
  const isCompact = useIsCompact();
  const isPushPermitted = usePushPermission().status === 'granted';
  const [{ temperatureUnit }, changePreferences] = usePreferences();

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
      <ProfileConnectionBanner />
      <ScrollContent>
        <ProfileCard />
        <SectionHeader title="Preferences" />
        <ListGroup>
          <ListRow
            icon={Bell}
            title="Notifications"
            subtitle={isPushPermitted ? 'On for this phone' : 'Off for this phone'}
            onPress={() => router.navigate('/account/notifications')}
          />
          <ListRow
            icon={Thermometer}
            title={isCompact ? 'Unit' : 'Temperature'}
            trailing={
              <View style={styles.unitControl}>
                <SegmentedControl
                  label="Temperature unit"
                  options={UNIT_OPTIONS}
                  value={temperatureUnit}
                  onChange={(unit) => changePreferences({ temperatureUnit: unit })}
                />
              </View>
            }
          />
        </ListGroup>
        <SectionHeader title="Account" />
        <ListGroup>
          <ListRow
            icon={UserRound}
            title="Name and company"
            subtitle={user.company}
            onPress={() => router.navigate('/account/details')}
          />
          <ListRow
            icon={KeyRound}
            title="Change password"
            onPress={() => router.navigate('/account/password')}
          />
          <ListRow
            icon={LogOut}
            tone="neutral"
            title="Sign out"
            trailing={null}
            onPress={() => void confirmSignOut()}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={Trash2}
            tone="critical"
            title="Delete account"
            titleColor="critical"
            onPress={() => router.navigate('/account/delete')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ unitControl: { width: 108, marginVertical: -4 } });
