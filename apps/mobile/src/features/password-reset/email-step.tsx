import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { passwordResetRequestSchema } from '@dishwasher/domain/accounts/account-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/use-api-mutation';
import { ErrorNotice } from '../../shared/error-notice';
import { Button } from '../../ui/button';
import { FormContent } from '../../ui/form-content';
import { FormIntro } from '../../ui/form-intro';
import { FormTextField } from '../../ui/form-text-field';

interface EmailStepProps {
  initialEmail: string;
  onCodeRequested: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeRequested }: EmailStepProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useApiMutation(accountEndpoints.requestPasswordReset, {
    onSuccess: (_response, { body }) => onCodeRequested(body.email),
  });
  const submitForm = handleSubmit((body) => codeRequest.mutate({ body }));

  return (
    <FormContent
      footer={
        <>
          <ErrorNotice error={codeRequest.error} />
          <Button label="Send code" isLoading={codeRequest.isPending} onPress={() => void submitForm()} />
        </>
      }
    >
      <FormIntro
        icon={KeyRound}
        title="Forgot your password?"
        message="We’ll e-mail you a 6-digit code, so you can choose a new one."
      />
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        kind="email"
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
    </FormContent>
  );
}
