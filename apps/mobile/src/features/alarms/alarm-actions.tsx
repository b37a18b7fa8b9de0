import { alarmEndpoints } from '@dishwasher/domain/alarms/alarm-endpoints';
import type { Alarm } from '@dishwasher/domain/alarms/alarm-schemas';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { getErrorText } from '../../api/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { WriteButton } from '../../shared/write-button';
import { Row } from '../../ui/flex';
import { useShowToast } from '../../ui/toast';
import { useOpenMaintenanceForm } from '../maintenance/use-open-maintenance-form';

/** The technician's buttons on an active alarm. */
export function AlarmActions({ alarm }: { alarm: Alarm }): ReactElement {
  const showToast = useShowToast();
  const openMaintenanceForm = useOpenMaintenanceForm();
  const acknowledgement = useApiMutation(alarmEndpoints.acknowledgeAlarm, {
    invalidates: ['alarms'],
    onSuccess: () => AccessibilityInfo.announceForAccessibility('Alarm acknowledged'),
    onError: (error) => showToast({ icon: CircleAlert, message: getErrorText(error) }),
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
