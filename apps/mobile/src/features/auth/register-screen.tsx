import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import { registrationSchema, type Registration } from '@dishwasher/domain/accounts/account-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useRuntime } from '../../api/runtime-context';
import { beginSession } from '../../api/session';
import { useApiMutation } from '../../api/use-api-mutation';
import { ErrorNotice } from '../../shared/error-notice';
import { useDiscardConfirmation } from '../../shared/use-discard-confirmation';
import { Button } from '../../ui/button';
import { FormContent } from '../../ui/form-content';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { getNextFieldProps } from '../../ui/text-field';
import { RoleField } from './role-field';

export function RegisterScreen(): ReactElement {
  const runtime = useRuntime();
  const { control, formState, handleSubmit, setFocus } = useForm<Registration>({
    resolver: zodResolver(registrationSchema),
    defaultValues: { role: 'manager', name: '', company: '', certificationNo: '', email: '', password: '' },
  });
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;
  const isTechnician = role === 'service';
  const allowLeaving = useDiscardConfirmation(formState.isDirty);
  const registration = useApiMutation(accountEndpoints.registerUser, {
    onSuccess: (session) => {
      allowLeaving();
      return beginSession(runtime, session);
    },
  });
  const submitForm = handleSubmit(({ certificationNo, ...fields }) =>
    registration.mutate({ body: isTechnician ? { ...fields, certificationNo } : fields }),
  );

  return (
    <Screen>
      <ScreenHeader title="Create an account" />
      <FormContent
        footer={
          <>
            <ErrorNotice error={registration.error} />
            <Button
              label="Create account"
              isLoading={registration.isPending}
              onPress={() => void submitForm()}
            />
          </>
        }
      >
        <RoleField value={role} onChange={setRole} />
        <FormTextField
          control={control}
          name="name"
          label="Name"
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
          {...getNextFieldProps(() => setFocus(isTechnician ? 'certificationNo' : 'email'))}
        />
        {isTechnician && (
          <FormTextField
            control={control}
            name="certificationNo"
            label="Certification number"
            hint="Managers who invite you see this number."
            kind="identifier"
            {...getNextFieldProps(() => setFocus('email'))}
          />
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
          hint="At least 8 characters."
          kind="newPassword"
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
      </FormContent>
    </Screen>
  );
}
