import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import { useRouter } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/list-row';
import { describeSchedule, SCHEDULE_TONES } from './maintenance-appearance';

export function MaintenanceLink({ machine }: { machine: Machine }): ReactElement {
  const router = useRouter();
  const tone = SCHEDULE_TONES[machine.maintenance.status];
  return (
    <ListRow
      icon={Wrench}
      tone={tone}
      title="Maintenance"
      subtitle={describeSchedule(machine.maintenance)}
      subtitleColor={tone === 'accent' ? 'textMuted' : tone}
      onPress={() => router.navigate(`/machines/${machine.id}/maintenance`)}
    />
  );
}
