import type { Alarm } from '@dishwasher/domain/alarms/alarm-schemas';
import type { ReactElement } from 'react';
import { useConnectionStatus } from '../../api/runtime-context';
import { useUser } from '../../api/user-context';
import { joinParts } from '../../format/numbers';
import { formatSiteTime } from '../../format/times';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { SheetContent } from '../../ui/sheet';
import { ValueRow } from '../../ui/value-row';
import { useOpenMaintenanceForm } from '../maintenance/use-open-maintenance-form';
import { AlarmAcknowledgement } from './alarm-acknowledgement';
import { AlarmSteps } from './alarm-steps';
import { SEVERITY_APPEARANCES } from './severity-appearance';

/** The content of a `Sheet`. */
export function AlarmDetails({ alarm, onClose }: { alarm: Alarm; onClose: () => void }): ReactElement {
  const isTechnician = useUser().role === 'service';
  const isOffline = useConnectionStatus() === 'phoneOffline';
  const openMaintenanceForm = useOpenMaintenanceForm();

  function logMaintenance(): void {
    onClose();
    openMaintenanceForm(alarm.id);
  }

  return (
    <SheetContent
      title={alarm.description}
      subtitle={joinParts(SEVERITY_APPEARANCES[alarm.severity].label, alarm.code)}
      footer={
        isTechnician ? (
          <Button
            label="Log maintenance"
            disabledReason={isOffline ? 'You’re offline' : null}
            onPress={logMaintenance}
          />
        ) : (
          <Button label="Close" variant="secondary" onPress={onClose} />
        )
      }
    >
      <ListGroup>
        <ValueRow label="Started" value={formatSiteTime(alarm.raisedAt)} />
        <ValueRow
          label="Cleared"
          value={alarm.clearedAt ? formatSiteTime(alarm.clearedAt) : 'Still active'}
        />
      </ListGroup>
      <AlarmSteps steps={alarm.steps} />
      <AlarmAcknowledgement alarm={alarm} />
    </SheetContent>
  );
}
