import { hasCriticalAlarm } from '@dishwasher/domain/machines/machine-rules';
import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import { useRouter } from 'expo-router';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/numbers';
import { formatPhoneTime } from '../../format/times';
import { useClock } from '../../shared/use-clock';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';

export function MachineOfflineNotice({ lastSeenAt }: Pick<Machine, 'lastSeenAt'>): ReactElement {
  const lastSeenText = useClock((nowMs) => lastSeenAt && formatPhoneTime(lastSeenAt, nowMs));
  return (
    <Notice
      tone="neutral"
      icon={WifiOff}
      title={
        lastSeenText === null
          ? 'This machine hasn’t connected yet'
          : `Machine offline – data from ${lastSeenText}`
      }
      message="Check that it is switched on and connected to the network."
    />
  );
}

/** Links to the active alarms and to today's uncorrected failures. */
export function AttentionLinks({ machine }: { machine: Machine }): ReactElement | null {
  const router = useRouter();
  const alarmCount = machine.activeAlarms.length;
  const { uncorrectedCount } = machine.today;
  const isCritical = hasCriticalAlarm(machine);
  if (alarmCount === 0 && uncorrectedCount === 0) return null;
  return (
    <ListGroup>
      {alarmCount > 0 && (
        <ListRow
          icon={isCritical ? OctagonAlert : TriangleAlert}
          tone={isCritical ? 'critical' : 'warning'}
          title={formatCount(alarmCount, 'active alarm')}
          subtitle="See what to check"
          onPress={() => router.navigate(`/machines/${machine.id}/alarms`)}
        />
      )}
      {uncorrectedCount > 0 && (
        <ListRow
          icon={ShieldX}
          tone="critical"
          title={`${formatCount(uncorrectedCount, 'failed cycle')} today`}
          subtitle="Record what was done"
          onPress={() => router.navigate(`/machines/${machine.id}/haccp?result=fail`)}
        />
      )}
    </ListGroup>
  );
}
