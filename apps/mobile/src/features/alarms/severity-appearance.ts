import type { AlarmSeverity } from '@dishwasher/domain/alarms/alarm-schemas';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ChipProps } from '../../ui/chip';

export const SEVERITY_APPEARANCES: Record<AlarmSeverity, ChipProps> = {
  critical: { label: 'Critical', icon: OctagonAlert, tone: 'critical' },
  warning: { label: 'Warning', icon: TriangleAlert, tone: 'warning' },
  info: { label: 'Info', icon: Info, tone: 'neutral' },
};
