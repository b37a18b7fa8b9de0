import { alarmEndpoints } from '@dishwasher/domain/alarms/alarm-endpoints';
import type { Alarm } from '@dishwasher/domain/alarms/alarm-schemas';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useApiMutation } from '../../api/use-api-mutation';
import { useShowError } from '../../shared/use-show-error';
import { WriteButton } from '../../shared/write-button';
import { Row } from '../../ui/flex';
import { useOpenMaintenanceForm } from '../maintenance/use-open-maintenance-form';

/** The technician's buttons on an active alarm. */
export function AlarmActions({ alarm }: { alarm: Alarm }): ReactElement {
  const showError = useShowError();
  const openMaintenanceForm = useOpenMaintenanceForm();
  const acknowledgement = useApiMutation(alarmEndpoints.acknowledgeAlarm, {
    invalidates: ['alarms'],
    onSuccess: () => AccessibilityInfo.announceForAccessibility('Alarm acknowledged'),
    onError: showError,
  });
  return (
    <Row gap="sm" isWrapping>
      {alarm.ackAt === null && (
        <WriteButton
          label="Acknowledge"
          accessibilityLabel={`Acknowledge ${alarm.code}`}
          purpose="acknowledge the alarm"
          size="medium"
          isLoading={acknowledgement.isPending}
          onPress={() =>
            acknowledgement.mutate({ params: { machineId: alarm.machineId, alarmId: alarm.id } })
          }
          style={styles.button}
        />
      )}
      <WriteButton
        label="Log maintenance"
        accessibilityLabel={`Log maintenance for ${alarm.code}`}
        purpose="log maintenance"
        variant="secondary"
        size="medium"
        onPress={() => openMaintenanceForm(alarm.id)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
