import { haccpEndpoints } from '@dishwasher/domain/haccp/haccp-endpoints';
import type { ThresholdSettings } from '@dishwasher/domain/haccp/threshold-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useApiMutation } from '../../api/use-api-mutation';
import { useUser } from '../../api/user-context';
import { useTemperatureFormat } from '../../format/use-temperature-format';
import { ErrorNotice } from '../../shared/error-notice';
import { QueryView } from '../../shared/query-view';
import { useCloseForm } from '../../shared/use-close-form';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/flex';
import { FormContent } from '../../ui/form-content';
import { FormTextField } from '../../ui/form-text-field';
import { MachineScreen } from '../machines/machine-screen';
import { useMachineId } from '../machines/use-machine-id';
import { AffectedMachines } from './affected-machines';
import { PHASE_FIELDS, PHASES } from './cycle-phases';
import { useThresholdSettingsQuery } from './haccp-queries';
import { PresetField } from './preset-field';
import { createThresholdFormSchema, getThresholdTexts, type ThresholdTexts } from './threshold-form';

export function ThresholdEditorScreen(): ReactElement {
  const machineId = useMachineId();
  const query = useThresholdSettingsQuery(machineId);
  if (useUser().role !== 'service') return <Redirect href={`/machines/${machineId}/thresholds`} />;
  return (
    <MachineScreen title="Change limits">
      <QueryView query={query} isBannerHidden>
        {(settings) => <ThresholdForm machineId={machineId} settings={settings} />}
      </QueryView>
    </MachineScreen>
  );
}

function ThresholdForm({
  machineId,
  settings,
}: {
  machineId: string;
  settings: ThresholdSettings;
}): ReactElement {
  const { unit, symbol, formatTemperature } = useTemperatureFormat();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createThresholdFormSchema(settings.thresholds, unit)),
    defaultValues: { ...getThresholdTexts(settings.thresholds, unit), reason: '' },
  });
  const [minWashTempC, minRinseTempC] = useWatch({ control, name: ['minWashTempC', 'minRinseTempC'] });
  const closeForm = useCloseForm(formState.isDirty);
  const mutation = useApiMutation(haccpEndpoints.changeThresholds, {
    invalidates: ['thresholds', 'machine'],
    onSuccess: () => closeForm('Limits saved. The owner is notified.'),
  });

  function applyPreset(texts: ThresholdTexts): void {
    for (const field of Object.values(PHASE_FIELDS)) {
      setValue(field, texts[field], { shouldDirty: true, shouldValidate: formState.isSubmitted });
    }
  }

  const submitForm = handleSubmit((body) => mutation.mutate({ params: { machineId }, body }));
  return (
    <FormContent
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button label="Save limits" isLoading={mutation.isPending} onPress={() => void submitForm()} />
        </>
      }
    >
      <PresetField
        modelDefaults={settings.modelDefaults}
        texts={{ minWashTempC, minRinseTempC }}
        onChange={applyPreset}
      />
      <Row gap="md" align="flex-start">
        {PHASES.map((phase) => (
          <Column key={phase} flex={1}>
            <FormTextField
              control={control}
              name={PHASE_FIELDS[phase]}
              kind="decimal"
              label={`Min ${phase}, ${symbol}`}
              hint={`Now ${formatTemperature(settings.thresholds[PHASE_FIELDS[phase]])}`}
            />
          </Column>
        ))}
      </Row>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="Kept in the history, and the owner is notified. Earlier cycles keep their result."
        multiline
      />
      <Column gap="sm">
        <AffectedMachines settings={settings} />
      </Column>
    </FormContent>
  );
}
