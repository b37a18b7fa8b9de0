import type { MachineStatus } from '@dishwasher/domain/machines/machine-schemas';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Check from 'lucide-react-native/icons/check';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ChipProps } from '../../ui/chip';

const STATUS_APPEARANCES: Record<MachineStatus, ChipProps> = {
  offline: { label: 'Offline', icon: WifiOff, tone: 'neutral' },
  idle: { label: 'Idle', icon: Check, tone: 'success' },
  standby: { label: 'Standby', icon: Moon, tone: 'neutral' },
  heating: { label: 'Heating', icon: Flame, tone: 'warning' },
  washing: { label: 'Washing', icon: WavesHorizontal, tone: 'accent' },
  draining: { label: 'Draining', icon: ArrowDownToLine, tone: 'accent' },
  rinsing: { label: 'Rinsing', icon: Droplets, tone: 'accent' },
  alarm: { label: 'Alarm', icon: OctagonAlert, tone: 'critical' },
  unknown: { label: 'Busy', icon: CircleEllipsis, tone: 'neutral' },
};

export interface DisplayedStatus {
  status: MachineStatus;
  /** The phone has lost its connection, so `status` is only the last one that it knows. */
  isStale: boolean;
}

export function getStatusAppearance({ status, isStale }: DisplayedStatus): ChipProps {
  const appearance = STATUS_APPEARANCES[status];
  if (!isStale || status === 'offline') return appearance;
  const preposition = status === 'alarm' || status === 'standby' ? 'in ' : '';
  return { ...appearance, label: `Was ${preposition}${appearance.label.toLowerCase()}`, tone: 'neutral' };
}
