import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/device-context';
import { Notice } from '../../ui/notice';
import { SPACING } from '../../ui/tokens';
import { usePushPermission } from './push-permission';

export function PushDeniedNotice(): ReactElement | null {
  const { system } = useDevice();
  if (usePushPermission().status !== 'denied') return null;
  return (
    <View style={styles.notice}>
      <Notice
        tone="neutral"
        icon={BellOff}
        title="Notifications are off"
        message="On this phone, alarms appear only in your inbox."
        action={{ label: 'Open Settings', onPress: () => void system.openSettings() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACING.sm } });
