import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { credentialsSchema } from '@dishwasher/domain/accounts/account-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorCode } from '../../api/api-error';
import { ERROR_TEXTS } from '../../api/error-texts';
import { useRuntime } from '../../api/runtime-context';
import { beginSession } from '../../api/session';
import { useStore } from '../../api/store';
import { useApiMutation } from '../../api/use-api-mutation';
import { ErrorNotice } from '../../shared/error-notice';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/flex';
import { FormTextField } from '../../ui/form-text-field';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { getNextFieldProps } from '../../ui/text-field';
import { SPACING } from '../../ui/tokens';
import { SignInHero } from './sign-in-hero';

/** Keeps the submit button visible below the focused password field. */
const KEYBOARD_CLEARANCE = 150;

export function SignInScreen(): ReactElement {
  const router = useRouter();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const session = useStore(runtime.session);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useApiMutation(accountEndpoints.signIn, {
    onSuccess: (newSession) => beginSession(runtime, newSession),
  });
  const submitForm = handleSubmit((body) => signIn.mutate({ body }));

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      {isFocused && <StatusBar style="light" />}
      <SignInHero />
      <Column gap="lg" style={styles.form}>
        {session.status === 'signedOut' && session.wasEndedByServer && signIn.isIdle && (
          <Notice tone="accent" message={ERROR_TEXTS.sessionInvalid} isAlert />
        )}
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          kind="email"
          {...getNextFieldProps(() => setFocus('password'))}
        />
        <FormTextField
          control={control}
          name="password"
          label="Password"
          kind="currentPassword"
          enterKeyHint="go"
          onSubmitEditing={() => void submitForm()}
        />
        <Button
          label="Forgot password?"
          variant="plain"
          size="medium"
          style={styles.resetLink}
          onPress={() =>
            router.navigate({ pathname: '/forgot-password', params: { email: getValues('email') } })
          }
        />
        <SignInError error={signIn.error} />
        <Button label="Sign in" isLoading={signIn.isPending} onPress={() => void submitForm()} />
        <Row justify="center" isWrapping>
          <Text color="textMuted">New here?</Text>
          <Button
            label="Create an account"
            variant="plain"
            size="medium"
            onPress={() => router.navigate('/register')}
          />
        </Row>
      </Column>
    </KeyboardAwareScrollView>
  );
}

function SignInError({ error }: { error: Error | null }): ReactElement {
  const code = error && getErrorCode(error);
  if (code === 'serverUnreachable' || code === 'serviceUnavailable') {
    return (
      <Notice
        tone="critical"
        title="Can’t sign in, try again"
        message="The server isn’t answering."
        isAlert
      />
    );
  }
  return <ErrorNotice error={error} />;
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
  resetLink: { alignSelf: 'flex-end', marginVertical: -SPACING.md },
});
