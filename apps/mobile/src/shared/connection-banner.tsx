import CloudOff from 'lucide-react-native/icons/cloud-off';
import ServerOff from 'lucide-react-native/icons/server-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnectionStatus } from '../api/runtime-context';
import { formatPhoneTime } from '../format/times';
import { Notice } from '../ui/notice';
import { SPACING } from '../ui/tokens';
import { useClock } from './use-clock';

const BANNERS = {
  phoneOffline: { icon: CloudOff, label: 'Offline' },
  serverUnreachable: { icon: ServerOff, label: 'Can’t reach the server' },
};

export function ConnectionBanner({ dataUpdatedAt }: { dataUpdatedAt: number }): ReactElement | null {
  const connectionStatus = useConnectionStatus();
  const dataTime = useClock((nowMs) => formatPhoneTime(dataUpdatedAt, nowMs));
  if (connectionStatus === 'online') return null;
  const { icon, label } = BANNERS[connectionStatus];
  return (
    <View style={styles.banner}>
      <Notice tone="warning" icon={icon} title={`${label} – data from ${dataTime}`} isAlert />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm } });
