import type {
  MaintenanceKind,
  MaintenanceSchedule,
} from '@dishwasher/domain/maintenance/maintenance-schemas';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { formatCount } from '../../format/numbers';
import type { Tone } from '../../ui/colors';

export const KIND_APPEARANCES: Record<
  MaintenanceKind,
  { title: string; subtitle: string; icon: LucideIcon }
> = {
  ordinary: { title: 'Ordinary', subtitle: 'Resets the due date', icon: CalendarCheck },
  extraordinary: { title: 'Extraordinary', subtitle: 'A repair or call-out', icon: Wrench },
};

export const SCHEDULE_TONES = {
  unscheduled: 'accent',
  upcoming: 'accent',
  due: 'warning',
  overdue: 'critical',
} as const satisfies Record<MaintenanceSchedule['status'], Tone>;

/** Fewer remaining cycles than this per remaining day means that the cycle limit is likely to come first. */
const MIN_CYCLES_PER_DAY = 20;

export function describeSchedule({ status, remainingDays, remainingCycles }: MaintenanceSchedule): string {
  if (status === 'due') return 'Due now';
  if (remainingDays !== null && remainingDays < 0) return `Overdue by ${formatCount(-remainingDays, 'day')}`;
  if (remainingCycles !== null && remainingCycles < 0) {
    return `Overdue by ${formatCount(-remainingCycles, 'cycle')}`;
  }
  if (remainingCycles !== null && remainingCycles < (remainingDays ?? Infinity) * MIN_CYCLES_PER_DAY) {
    return `Next due in ${formatCount(remainingCycles, 'cycle')}`;
  }
  return remainingDays === null ? 'No schedule set' : `Next due in ${formatCount(remainingDays, 'day')}`;
}
