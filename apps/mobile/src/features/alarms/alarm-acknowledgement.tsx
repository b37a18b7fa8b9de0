import type { Alarm } from '@dishwasher/domain/alarms/alarm-schemas';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useUser } from '../../api/user-context';
import { Row } from '../../ui/flex';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { describeAcknowledgement } from './alarm-texts';

export function AlarmAcknowledgement({ alarm }: { alarm: Alarm }): ReactElement | null {
  const text = describeAcknowledgement(alarm, useUser().id);
  if (text === null) return null;
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={CheckCheck} color="textMuted" size={18} />
      <Text variant="secondary" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}
