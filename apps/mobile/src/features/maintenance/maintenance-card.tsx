import type { MaintenanceLog } from '@dishwasher/domain/maintenance/maintenance-schemas';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { formatAuthor } from '../../format/authors';
import { joinParts } from '../../format/numbers';
import { formatDay } from '../../format/times';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/flex';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { KIND_APPEARANCES } from './maintenance-appearance';

export function MaintenanceCard({ log, today }: { log: MaintenanceLog; today: string }): ReactElement {
  const { title, icon } = KIND_APPEARANCES[log.kind];
  return (
    <Card accessible style={{ marginBottom: SPACING.md }}>
      <Row gap="md">
        <IconTile icon={icon} tone={log.kind === 'ordinary' ? 'success' : 'accent'} />
        <Column flex={1}>
          <Text weight="semibold">{title}</Text>
          <Text variant="secondary" color="textMuted">
            {joinParts(formatDay(log.doneOn, today), formatAuthor(log.technicianName))}
          </Text>
        </Column>
      </Row>
      <Text>{log.notes}</Text>
      {log.alarmCodes.length > 0 && (
        <Row gap="sm" isWrapping>
          {[...new Set(log.alarmCodes)].map((code) => (
            <Chip key={code} icon={Bell} tone="neutral" label={`Alarm ${code}`} />
          ))}
        </Row>
      )}
    </Card>
  );
}
