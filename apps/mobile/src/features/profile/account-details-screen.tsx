import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { profileUpdateSchema } from '@dishwasher/domain/accounts/account-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../api/runtime-context';
import { updateSessionUser } from '../../api/session';
import { useApiMutation } from '../../api/use-api-mutation';
import { useUser } from '../../api/user-context';
import { ErrorNotice } from '../../shared/error-notice';
import { useCloseForm } from '../../shared/use-close-form';
import { Button } from '../../ui/button';
import { FormContent } from '../../ui/form-content';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { getNextFieldProps } from '../../ui/text-field';
import { ProfileConnectionBanner } from './profile-connection-banner';

export function AccountDetailsScreen(): ReactElement {
  const runtime = useRuntime();
  const { name, company } = useUser();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(profileUpdateSchema),
    defaultValues: { name, company },
  });
  const closeForm = useCloseForm(formState.isDirty);
  const update = useApiMutation(accountEndpoints.updateProfile, {
    onSuccess: (user) => {
      closeForm('Your details are saved.');
      return updateSessionUser(runtime, user);
    },
  });
  const submitForm = handleSubmit((body) => update.mutate({ body }));

  return (
    <Screen>
      <ScreenHeader title="Name and company" />
      <ProfileConnectionBanner />
      <FormContent
        footer={
          <>
            <ErrorNotice error={update.error} />
            <Button label="Save" isLoading={update.isPending} onPress={() => void submitForm()} />
          </>
        }
      >
        <FormTextField
          control={control}
          name="name"
          label="Name"
          hint="Shown with the records that you add."
          autoComplete="name"
          autoCapitalize="words"
          {...getNextFieldProps(() => setFocus('company'))}
        />
        <FormTextField
          control={control}
          name="company"
          label="Company"
          autoComplete="organization"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
      </FormContent>
    </Screen>
  );
}
