import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { accountDeletionSchema } from '@dishwasher/domain/accounts/account-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorCode } from '../../api/api-error';
import { ERROR_TEXTS } from '../../api/error-texts';
import { useRuntime } from '../../api/runtime-context';
import { endSession } from '../../api/session';
import { useApiMutation } from '../../api/use-api-mutation';
import { useUser } from '../../api/user-context';
import { ErrorNotice } from '../../shared/error-notice';
import { Button } from '../../ui/button';
import { FormContent } from '../../ui/form-content';
import { FormIntro } from '../../ui/form-intro';
import { FormTextField } from '../../ui/form-text-field';
import { useShowToast } from '../../ui/toast';

const CONSEQUENCES = {
  manager:
    'Your profile and all your records are deleted. Your machines are released, so that a new owner can add them.',
  service:
    'Your profile is deleted and you lose access to all machines. Your entries stay in their history, without your name.',
};

export function DeletionForm(): ReactElement {
  const runtime = useRuntime();
  const { role, email } = useUser();
  const showToast = useShowToast();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: { password: '' },
  });
  const deletion = useApiMutation(accountEndpoints.deleteAccount, {
    onError: (error) => {
      if (getErrorCode(error) === 'wrongPassword')
        setError('password', { message: ERROR_TEXTS.wrongPassword });
    },
    onSuccess: async () => {
      await endSession(runtime);
      // The live connection may have ended the session first, which would invite the user to sign in again.
      runtime.session.setState({ status: 'signedOut', wasEndedByServer: false });
      showToast({ message: 'Your account is deleted.' });
    },
  });
  const submitForm = handleSubmit(async (body) => {
    const isConfirmed = await runtime.device.system.requestConfirmation({
      title: 'Delete your account?',
      message: `${email} and its data are deleted for good.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ body });
  });

  return (
    <FormContent
      footer={
        <>
          {getErrorCode(deletion.error) !== 'wrongPassword' && <ErrorNotice error={deletion.error} />}
          <Button
            label="Delete my account"
            variant="destructive"
            isLoading={deletion.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormIntro icon={Trash2} tone="critical" title="This can’t be undone" message={CONSEQUENCES[role]} />
      <FormTextField
        control={control}
        name="password"
        label="Your password"
        kind="currentPassword"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormContent>
  );
}
