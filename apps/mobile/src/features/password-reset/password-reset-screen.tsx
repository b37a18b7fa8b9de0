import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { EmailStep } from './email-step';
import { NewPasswordStep } from './new-password-step';

interface PasswordResetState {
  step: 'email' | 'newPassword';
  email: string;
}

export function PasswordResetScreen(): ReactElement {
  const { email: signInEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const [{ step, email }, setState] = useState<PasswordResetState>({ step: 'email', email: signInEmail });
  return (
    <Screen>
      <ScreenHeader title="Reset your password" subtitle={`Step ${step === 'email' ? 1 : 2} of 2`} />
      {step === 'email' ? (
        <EmailStep
          initialEmail={email}
          onCodeRequested={(requestedEmail) => setState({ step: 'newPassword', email: requestedEmail })}
        />
      ) : (
        <NewPasswordStep email={email} onChangeEmail={() => setState({ step: 'email', email })} />
      )}
    </Screen>
  );
}
