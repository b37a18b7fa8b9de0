import type { SiteSettings } from '@dishwasher/domain/machines/machine-schemas';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { ErrorNotice } from '../../shared/error-notice';
import { Button } from '../../ui/button';
import { FormContent } from '../../ui/form-content';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SiteFields } from './site-fields';

interface DetailsStepProps {
  serial: string;
  form: UseFormReturn<SiteSettings>;
  error: Error | null;
  isSubmitting: boolean;
  onSubmit: (settings: SiteSettings) => void;
  onBack: () => void;
}

export function DetailsStep({
  serial,
  form,
  error,
  isSubmitting,
  onSubmit,
  onBack,
}: DetailsStepProps): ReactElement {
  const submitForm = form.handleSubmit((settings) => onSubmit(settings));
  return (
    <Screen>
      <ScreenHeader
        title="Name your machine"
        subtitle={`Step 2 of 2 · Serial number ${serial}`}
        onBack={onBack}
      />
      <FormContent
        footer={
          <>
            <ErrorNotice error={error} />
            <Button label="Add machine" isLoading={isSubmitting} onPress={() => void submitForm()} />
          </>
        }
      >
        <SiteFields form={form} />
      </FormContent>
    </Screen>
  );
}
