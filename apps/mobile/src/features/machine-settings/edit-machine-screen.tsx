import { machineEndpoints } from '@dishwasher/domain/machines/machine-endpoints';
import { siteSettingsSchema, type SiteSettings } from '@dishwasher/domain/machines/machine-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/use-api-mutation';
import { ErrorNotice } from '../../shared/error-notice';
import { useCloseForm } from '../../shared/use-close-form';
import { Button } from '../../ui/button';
import { FormContent } from '../../ui/form-content';
import { useMachineId } from '../machines/use-machine-id';
import { SiteFields } from '../pairing/site-fields';
import { OwnerScreen } from './owner-screen';

export function EditMachineScreen(): ReactElement {
  return <OwnerScreen title="Name and site">{({ site }) => <SiteForm site={site} />}</OwnerScreen>;
}

function SiteForm({ site }: { site: SiteSettings }): ReactElement {
  const machineId = useMachineId();
  const form = useForm<SiteSettings>({ resolver: zodResolver(siteSettingsSchema), defaultValues: site });
  const closeForm = useCloseForm(form.formState.isDirty);
  const update = useApiMutation(machineEndpoints.updateMachine, {
    invalidates: ['machine', 'machines', 'notifications'],
    onSuccess: () => closeForm('Your changes are saved.'),
  });
  const submitForm = form.handleSubmit((body) => update.mutate({ params: { machineId }, body }));

  return (
    <FormContent
      footer={
        <>
          <ErrorNotice error={update.error} />
          <Button label="Save" isLoading={update.isPending} onPress={() => void submitForm()} />
        </>
      }
    >
      <SiteFields form={form} />
    </FormContent>
  );
}
