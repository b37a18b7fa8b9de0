import type { Alarm } from '@dishwasher/domain/alarms/alarm-schemas';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useUser } from '../../api/user-context';
import { joinParts } from '../../format/numbers';
import { formatRelativeTime } from '../../format/times';
import { useClock } from '../../shared/use-clock';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/flex';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { AlarmAcknowledgement } from './alarm-acknowledgement';
import { AlarmActions } from './alarm-actions';
import { AlarmSteps } from './alarm-steps';
import { SEVERITY_APPEARANCES } from './severity-appearance';

interface ActiveAlarmCardProps {
  alarm: Alarm;
  onOpenDetails: () => void;
}

/** An acknowledged alarm collapses unless it is critical. */
export function ActiveAlarmCard({ alarm, onOpenDetails }: ActiveAlarmCardProps): ReactElement {
  const isTechnician = useUser().role === 'service';
  const isCritical = alarm.severity === 'critical';

  if (alarm.ackAt !== null && !isCritical) {
    return (
      <Card onPress={onOpenDetails}>
        <AlarmHeader alarm={alarm} />
        <Column gap="xs">
          <Row gap="sm" justify="space-between">
            <Text variant="headline">{alarm.description}</Text>
            <Icon icon={ChevronRight} color="textMuted" />
          </Row>
          <AlarmAcknowledgement alarm={alarm} />
        </Column>
      </Card>
    );
  }
  return (
    <Card>
      <AlarmHeader alarm={alarm} />
      <Column gap="xs">
        <Text role="heading" variant={isCritical ? 'title' : 'headline'}>
          {alarm.description}
        </Text>
        {isCritical && (
          <Text variant="secondary" color="textMuted">
            Programs can’t start until this is cleared.
          </Text>
        )}
      </Column>
      <AlarmSteps steps={alarm.steps} />
      <AlarmAcknowledgement alarm={alarm} />
      {/* The key resets the mutation when the list recycles this card for another alarm. */}
      {isTechnician && <AlarmActions key={alarm.id} alarm={alarm} />}
    </Card>
  );
}

function AlarmHeader({ alarm }: { alarm: Alarm }): ReactElement {
  const ageText = useClock((nowMs) => formatRelativeTime(alarm.raisedAt, nowMs));
  return (
    <Row gap="sm" justify="space-between" isWrapping>
      <Chip {...SEVERITY_APPEARANCES[alarm.severity]} />
      <Text variant="caption" color="textMuted">
        {joinParts(alarm.code, ageText)}
      </Text>
    </Row>
  );
}
