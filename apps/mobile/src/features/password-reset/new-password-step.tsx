import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { passwordResetSchema } from '@dishwasher/domain/accounts/account-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../api/runtime-context';
import { beginSession } from '../../api/session';
import { useApiMutation } from '../../api/use-api-mutation';
import { ErrorNotice } from '../../shared/error-notice';
import { useDiscardConfirmation } from '../../shared/use-discard-confirmation';
import { Button } from '../../ui/button';
import { Row } from '../../ui/flex';
import { FormContent } from '../../ui/form-content';
import { FormIntro } from '../../ui/form-intro';
import { FormTextField } from '../../ui/form-text-field';
import { Notice } from '../../ui/notice';
import { getNextFieldProps } from '../../ui/text-field';
import { useShowToast } from '../../ui/toast';

interface NewPasswordStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function NewPasswordStep({ email, onChangeEmail }: NewPasswordStepProps): ReactElement {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { control, formState, handleSubmit, resetField, setFocus } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email, code: '', newPassword: '' },
  });
  const allowLeaving = useDiscardConfirmation(formState.isDirty);
  const passwordReset = useApiMutation(accountEndpoints.resetPassword, {
    onSuccess: (session) => {
      allowLeaving();
      showToast({ message: 'Your password is changed.' });
      return beginSession(runtime, session);
    },
  });
  const codeRequest = useApiMutation(accountEndpoints.requestPasswordReset, {
    onSuccess: () => resetField('code'),
  });
  const submitForm = handleSubmit((body) => {
    codeRequest.reset();
    passwordReset.mutate({ body });
  });

  function requestNewCode(): void {
    passwordReset.reset();
    codeRequest.mutate({ body: { email } });
  }

  return (
    <FormContent
      footer={
        <>
          {codeRequest.isSuccess && <Notice tone="success" message="A new code is on its way." isAlert />}
          <ErrorNotice error={passwordReset.error ?? codeRequest.error} />
          <Button
            label="Save and sign in"
            isLoading={passwordReset.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormIntro
        icon={MailCheck}
        title="Check your e-mail"
        message={`If ${email} has an account, we sent it a code that works for 15 minutes.`}
      />
      <FormTextField
        control={control}
        name="code"
        label="6-digit code"
        kind="oneTimeCode"
        {...getNextFieldProps(() => setFocus('newPassword'))}
      />
      <FormTextField
        control={control}
        name="newPassword"
        label="New password"
        hint="At least 8 characters. Other phones are signed out."
        kind="newPassword"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Row justify="space-between" isWrapping>
        <Button
          label="Send a new code"
          variant="plain"
          size="medium"
          isLoading={codeRequest.isPending}
          onPress={requestNewCode}
        />
        <Button label="Change e-mail" variant="plain" size="medium" onPress={onChangeEmail} />
      </Row>
    </FormContent>
  );
}
