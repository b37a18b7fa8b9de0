import {
  formatPairingCode,
  pairingLabelSchema,
  type PairingLabel,
} from '@dishwasher/domain/pairing/pairing-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ErrorNotice } from '../../shared/error-notice';
import { Button } from '../../ui/button';
import { FormContent } from '../../ui/form-content';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { getNextFieldProps } from '../../ui/text-field';

interface CodeStepProps {
  initialLabel: PairingLabel | null;
  /** The server's refusal of `initialLabel`. */
  error: Error | null;
  onSubmit: (label: PairingLabel) => void;
  onBack: () => void;
}

export function CodeStep({ initialLabel, error, onSubmit, onBack }: CodeStepProps): ReactElement {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(pairingLabelSchema),
    defaultValues: { serial: initialLabel?.serial ?? '', code: formatPairingCode(initialLabel?.code ?? '') },
  });
  const submitForm = handleSubmit((label) => onSubmit(label));
  return (
    <Screen>
      <ScreenHeader title="Add machine" subtitle="Step 1 of 2" onBack={onBack} />
      <FormContent
        footer={
          <>
            <ErrorNotice error={error} />
            <Button label="Continue" onPress={() => void submitForm()} />
          </>
        }
      >
        <Text color="textMuted">
          Both are printed beside the QR code on the machine’s connectivity module.
        </Text>
        <FormTextField
          control={control}
          name="serial"
          label="Serial number"
          kind="identifier"
          autoFocus={initialLabel === null}
          {...getNextFieldProps(() => setFocus('code'))}
        />
        <FormTextField
          control={control}
          name="code"
          label="Pairing code"
          placeholder="XXXX-XXXX-XXXX"
          kind="identifier"
          enterKeyHint="next"
          onSubmitEditing={() => void submitForm()}
        />
      </FormContent>
    </Screen>
  );
}
