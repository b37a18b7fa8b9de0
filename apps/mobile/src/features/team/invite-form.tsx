import { teamEndpoints } from '@dishwasher/domain/team/team-endpoints';
import { invitationRequestSchema } from '@dishwasher/domain/team/team-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/use-api-mutation';
import { ErrorNotice } from '../../shared/error-notice';
import { useCloseForm } from '../../shared/use-close-form';
import { Button } from '../../ui/button';
import { FormContent } from '../../ui/form-content';
import { FormTextField } from '../../ui/form-text-field';
import { Notice } from '../../ui/notice';
import { MachineChecklist, type MachineOption } from './machine-checklist';

interface InviteFormProps {
  /** Preselected, and listed first. */
  machineId: string;
  machines: MachineOption[];
}

export function InviteForm({ machineId, machines }: InviteFormProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(invitationRequestSchema),
    defaultValues: { email: '', machineIds: [machineId] },
  });
  const closeForm = useCloseForm(formState.isDirty);
  const mutation = useApiMutation(teamEndpoints.inviteToMachines, {
    invalidates: ['team'],
    onSuccess: ({ items }) => {
      const hasAccess = items.every(({ state }) => state === 'accepted');
      closeForm(hasAccess ? 'This technician already has access.' : 'Technician invited.');
    },
  });
  const submitForm = handleSubmit((body) => mutation.mutate({ body }));

  return (
    <FormContent
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button label="Send invitation" isLoading={mutation.isPending} onPress={() => void submitForm()} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="email"
        label="Technician’s e-mail"
        hint="They don’t need an account yet."
        kind="email"
        // Autofill would offer the owner's own address.
        autoComplete="off"
      />
      {machines.length > 1 && (
        <Controller
          control={control}
          name="machineIds"
          render={({ field, fieldState }) => (
            <MachineChecklist
              machines={[
                ...machines.filter(({ id }) => id === machineId),
                ...machines.filter(({ id }) => id !== machineId),
              ]}
              selectedIds={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Notice
        tone="neutral"
        message="A technician sees alarms and records, changes settings and logs maintenance, but can’t start programs. You can revoke access at any time."
      />
    </FormContent>
  );
}
