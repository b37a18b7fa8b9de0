import { maintenanceEndpoints } from '@dishwasher/domain/maintenance/maintenance-endpoints';
import { maintenanceEntrySchema } from '@dishwasher/domain/maintenance/maintenance-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/use-api-mutation';
import { ErrorNotice } from '../../shared/error-notice';
import { useCloseForm } from '../../shared/use-close-form';
import { Button } from '../../ui/button';
import { FormContent } from '../../ui/form-content';
import { FormTextField } from '../../ui/form-text-field';
import { useSiteToday } from '../machines/use-site-today';
import { DateField } from './date-field';
import { KindField } from './kind-field';
import { RelatedAlarmsField } from './related-alarms-field';

export function MaintenanceForm({ machineId }: { machineId: string }): ReactElement {
  const { alarmId } = useLocalSearchParams<{ alarmId?: string }>();
  const today = useSiteToday(machineId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(maintenanceEntrySchema),
    defaultValues: {
      kind: alarmId === undefined ? 'ordinary' : 'extraordinary',
      notes: '',
      alarmIds: alarmId === undefined ? [] : [alarmId],
      doneOn: today,
    },
  });
  const closeForm = useCloseForm(formState.isDirty);
  const mutation = useApiMutation(maintenanceEndpoints.logMaintenance, {
    invalidates: ['maintenance', 'machine', 'machines'],
    onSuccess: () => closeForm('Maintenance logged.'),
  });
  const submitForm = handleSubmit((body) => mutation.mutate({ params: { machineId }, body }));

  return (
    <FormContent
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button label="Save to history" isLoading={mutation.isPending} onPress={() => void submitForm()} />
        </>
      }
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => <KindField kind={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="notes"
        label="What was done"
        placeholder="Parts replaced, checks made"
        multiline
      />
      <Controller
        control={control}
        name="doneOn"
        render={({ field, fieldState }) => (
          <DateField
            error={fieldState.error?.message}
            day={field.value}
            today={today}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="alarmIds"
        render={({ field }) => <RelatedAlarmsField alarmIds={field.value ?? []} onChange={field.onChange} />}
      />
    </FormContent>
  );
}
