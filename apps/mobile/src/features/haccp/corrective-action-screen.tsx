import {
  correctiveActionEntrySchema,
  type CorrectiveActionKind,
} from '@dishwasher/domain/haccp/cycle-schemas';
import { haccpEndpoints } from '@dishwasher/domain/haccp/haccp-endpoints';
import { CORRECTIVE_ACTION_LABELS } from '@dishwasher/domain/haccp/haccp-labels';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/use-api-mutation';
import { joinParts } from '../../format/numbers';
import { formatSiteTime } from '../../format/times';
import { ErrorNotice } from '../../shared/error-notice';
import { useCloseForm } from '../../shared/use-close-form';
import { Button } from '../../ui/button';
import { ChoiceRow } from '../../ui/choice-row';
import { Field } from '../../ui/field';
import { FormContent } from '../../ui/form-content';
import { FormTextField } from '../../ui/form-text-field';
import { ListGroup } from '../../ui/list-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useCycleQuery } from './haccp-queries';

const ACTION_KINDS = Object.keys(CORRECTIVE_ACTION_LABELS) as CorrectiveActionKind[];

export function CorrectiveActionScreen(): ReactElement {
  const { machineId, cycleId } = useLocalSearchParams<{ machineId: string; cycleId: string }>();
  const params = { machineId, cycleId };
  const { data: cycle } = useCycleQuery(params);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(correctiveActionEntrySchema),
    defaultValues: { action: 'rewashed', note: '' },
  });
  const { field: actionField } = useController({ control, name: 'action', rules: { deps: 'note' } });
  const closeForm = useCloseForm(formState.isDirty);
  const mutation = useApiMutation(haccpEndpoints.addCorrectiveAction, {
    invalidates: ['cycles', 'machine'],
    onSuccess: () => closeForm('Added to the HACCP log.'),
  });

  const submitForm = handleSubmit((body) => mutation.mutate({ params, body }));
  return (
    <Screen>
      <ScreenHeader
        title="Corrective action"
        subtitle={cycle && joinParts(cycle.programName, formatSiteTime(cycle.startedAt))}
      />
      <FormContent
        footer={
          <>
            <ErrorNotice error={mutation.error} />
            <Button label="Add to the log" isLoading={mutation.isPending} onPress={() => void submitForm()} />
          </>
        }
      >
        <Field label="What was done?">
          <ListGroup>
            {ACTION_KINDS.map((kind) => (
              <ChoiceRow
                key={kind}
                title={CORRECTIVE_ACTION_LABELS[kind]}
                isSelected={kind === actionField.value}
                onPress={() => actionField.onChange(kind)}
              />
            ))}
          </ListGroup>
        </Field>
        <FormTextField
          control={control}
          name="note"
          label={actionField.value === 'other' ? 'Note' : 'Note (optional)'}
          hint="Saved with your name and the time. It can’t be changed later."
          multiline
        />
      </FormContent>
    </Screen>
  );
}
