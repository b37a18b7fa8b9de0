import { useState, type ReactElement } from 'react';
import { LoadErrorNotice } from '../../shared/load-error-notice';
import { Button } from '../../ui/button';
import { ChoiceRow } from '../../ui/choice-row';
import { Field } from '../../ui/field';
import { ListGroup } from '../../ui/list-group';
import { SkeletonRows } from '../../ui/skeleton';
import { useAlarmsQuery } from '../alarms/alarm-queries';
import { describeOccurrence } from '../alarms/alarm-texts';
import { useMachineId } from '../machines/use-machine-id';

const INITIAL_ROW_COUNT = 4;

/** The most alarms that one record can refer to. */
const MAX_ROW_COUNT = 50;

interface RelatedAlarmsFieldProps {
  alarmIds: string[];
  onChange: (alarmIds: string[]) => void;
}

/** Offers the newest alarms, and always the selected ones. */
export function RelatedAlarmsField({ alarmIds, onChange }: RelatedAlarmsFieldProps): ReactElement | null {
  const { data: alarms, error, refetch } = useAlarmsQuery(useMachineId());
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [preselectedIds] = useState(alarmIds);

  function toggleAlarm(alarmId: string): void {
    onChange(alarmIds.includes(alarmId) ? alarmIds.filter((id) => id !== alarmId) : [...alarmIds, alarmId]);
  }

  if (alarms === undefined) {
    if (error === null) return <SkeletonRows rowCount={1} />;
    return <LoadErrorNotice subject="The alarms" error={error} onRetry={() => void refetch()} />;
  }
  if (alarms.length === 0) return null;

  const visibleAlarms = alarms.filter(
    ({ id }, index) => index < rowCount || alarmIds.includes(id) || preselectedIds.includes(id),
  );
  return (
    <Field label="Related alarms (optional)">
      <ListGroup>
        {visibleAlarms.map((alarm) => (
          <ChoiceRow
            key={alarm.id}
            role="checkbox"
            title={alarm.description}
            subtitle={describeOccurrence(alarm)}
            isSelected={alarmIds.includes(alarm.id)}
            onPress={() => toggleAlarm(alarm.id)}
          />
        ))}
      </ListGroup>
      {rowCount < MAX_ROW_COUNT && visibleAlarms.length < alarms.length && (
        <Button
          label="Show earlier alarms"
          variant="plain"
          size="medium"
          onPress={() => setRowCount(MAX_ROW_COUNT)}
        />
      )}
    </Field>
  );
}
