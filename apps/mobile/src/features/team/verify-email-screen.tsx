import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { emailVerificationSchema } from '@dishwasher/domain/accounts/account-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../api/runtime-context';
import { updateSessionUser } from '../../api/session';
import { useApiMutation } from '../../api/use-api-mutation';
import { useUser } from '../../api/user-context';
import { ErrorNotice } from '../../shared/error-notice';
import { Button } from '../../ui/button';
import { FormContent } from '../../ui/form-content';
import { FormIntro } from '../../ui/form-intro';
import { FormTextField } from '../../ui/form-text-field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useGoBack } from '../../ui/use-go-back';
import { useInvitationAnswer } from './invitation-queries';

/** Sends a code to the technician's address, verifies it, and accepts the comma-separated `invitationIds`. */
export function VerifyEmailScreen(): ReactElement {
  const { invitationIds } = useLocalSearchParams<{ invitationIds?: string }>();
  const runtime = useRuntime();
  const goBack = useGoBack();
  const { email } = useUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailVerificationSchema),
    defaultValues: { code: '' },
  });
  const [isCodeResent, setIsCodeResent] = useState(false);
  const acceptance = useInvitationAnswer('accept');
  const codeRequest = useApiMutation(accountEndpoints.requestEmailVerification, { isSilent: true });
  const verification = useApiMutation(accountEndpoints.verifyEmail, {
    onSuccess: async (user) => {
      await updateSessionUser(runtime, user);
      if (invitationIds !== undefined) acceptance.mutate(invitationIds.split(','));
    },
  });

  const { mutate: requestCode } = codeRequest;
  useEffect(() => requestCode({}), [requestCode]);

  function requestNewCode(): void {
    verification.reset();
    setIsCodeResent(false);
    requestCode({}, { onSuccess: () => setIsCodeResent(true) });
  }

  const submitForm = handleSubmit((body) => verification.mutate({ body }, { onSuccess: goBack }));

  return (
    <Screen>
      <ScreenHeader title="Accept invitation" />
      <FormContent
        footer={
          <>
            {isCodeResent && verification.isIdle && (
              <Notice tone="success" message="A new code is on its way." isAlert />
            )}
            <ErrorNotice error={verification.error ?? codeRequest.error} />
            <Button
              label="Confirm and accept"
              isLoading={verification.isPending}
              onPress={() => void submitForm()}
            />
          </>
        }
      >
        <FormIntro
          icon={MailCheck}
          title="Check your e-mail"
          message={`Enter the code sent to ${email}. It shows that the address is yours, and you only do this once.`}
        />
        <FormTextField
          control={control}
          name="code"
          label="6-digit code"
          hint="It is valid for 15 minutes."
          kind="oneTimeCode"
          autoFocus
        />
        <Button
          label="Send a new code"
          variant="plain"
          size="medium"
          isLoading={codeRequest.isPending}
          onPress={requestNewCode}
        />
      </FormContent>
    </Screen>
  );
}
