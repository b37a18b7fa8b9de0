import type { MaintenanceSchedule } from '@dishwasher/domain/maintenance/maintenance-schemas';
import { getWallClock } from '@dishwasher/domain/time/days';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { formatNumber } from '../../format/numbers';
import { Column, Row } from '../../ui/flex';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { ValueRow } from '../../ui/value-row';
import { describeSchedule, SCHEDULE_TONES } from './maintenance-appearance';

function formatDate(day: string): string {
  return getWallClock(day).format('D MMM YYYY');
}

export function ScheduleCard({ schedule }: { schedule: MaintenanceSchedule }): ReactElement {
  const { status, dueOn, remainingCycles, lastDoneOn } = schedule;
  const isCompact = useIsCompact();
  const tone = SCHEDULE_TONES[status];
  return (
    <ListGroup>
      <Row accessible gap="md" style={{ padding: SPACING.lg }}>
        <IconTile icon={CalendarClock} tone={tone} size={48} />
        <Column flex={1}>
          <Text variant="secondary" color="textMuted">
            Ordinary maintenance
          </Text>
          <Text variant={isCompact ? 'headline' : 'title'} color={tone === 'accent' ? 'text' : tone}>
            {describeSchedule(schedule)}
          </Text>
        </Column>
      </Row>
      {dueOn !== null && <ValueRow label="Due by" value={formatDate(dueOn)} />}
      {remainingCycles !== null && (
        <ValueRow label="Cycles left" value={formatNumber(Math.max(remainingCycles, 0))} />
      )}
      <ValueRow label="Last done" value={lastDoneOn === null ? 'Not logged yet' : formatDate(lastDoneOn)} />
    </ListGroup>
  );
}
