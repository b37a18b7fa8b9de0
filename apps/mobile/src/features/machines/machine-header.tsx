import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useMachineQuery } from '../../api/machine-queries';
import { joinParts } from '../../format/numbers';
import { formatRelativeTime } from '../../format/times';
import { useClock } from '../../shared/use-clock';
import { IconButton } from '../../ui/icon-button';
import { ScreenHeader } from '../../ui/screen-header';

export function MachineHeader({ machineId }: { machineId: string }): ReactElement {
  const router = useRouter();
  const { data: machine } = useMachineQuery(machineId);
  const updateText = useClock((nowMs) =>
    machine?.lastSeenAt ? `updated ${formatRelativeTime(machine.lastSeenAt, nowMs)}` : null,
  );
  if (machine === undefined) return <ScreenHeader title="Machine" />;
  return (
    <ScreenHeader
      title={machine.nickname}
      subtitle={joinParts(machine.siteName || machine.modelName, updateText)}
      trailing={
        <IconButton
          icon={Ellipsis}
          label="Machine settings"
          onPress={() => router.navigate(`/machines/${machineId}/settings`)}
        />
      }
    />
  );
}
