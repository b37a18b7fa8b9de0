import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { passwordChangeSchema } from '@dishwasher/domain/accounts/account-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorCode } from '../../api/api-error';
import { ERROR_TEXTS } from '../../api/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { ErrorNotice } from '../../shared/error-notice';
import { useCloseForm } from '../../shared/use-close-form';
import { Button } from '../../ui/button';
import { FormContent } from '../../ui/form-content';
import { FormTextField } from '../../ui/form-text-field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { getNextFieldProps } from '../../ui/text-field';
import { ProfileConnectionBanner } from './profile-connection-banner';

export function ChangePasswordScreen(): ReactElement {
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const closeForm = useCloseForm(formState.isDirty);
  const change = useApiMutation(accountEndpoints.changePassword, {
    onError: (error) => {
      if (getErrorCode(error) === 'wrongPassword')
        setError('currentPassword', { message: ERROR_TEXTS.wrongPassword });
    },
    onSuccess: () => closeForm('Your password is changed.'),
  });
  const submitForm = handleSubmit((body) => change.mutate({ body }));

  return (
    <Screen>
      <ScreenHeader title="Change password" />
      <ProfileConnectionBanner />
      <FormContent
        footer={
          <>
            {getErrorCode(change.error) !== 'wrongPassword' && <ErrorNotice error={change.error} />}
            <Button
              label="Save new password"
              isLoading={change.isPending}
              onPress={() => void submitForm()}
            />
          </>
        }
      >
        <FormTextField
          control={control}
          name="currentPassword"
          label="Current password"
          kind="currentPassword"
          {...getNextFieldProps(() => setFocus('newPassword'))}
        />
        <FormTextField
          control={control}
          name="newPassword"
          label="New password"
          hint="At least 8 characters."
          kind="newPassword"
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
        <Notice tone="accent" message="You stay signed in here. All your other phones are signed out." />
      </FormContent>
    </Screen>
  );
}
