import type { SiteSettings } from '@dishwasher/domain/machines/machine-schemas';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../ui/form-text-field';
import { getNextFieldProps } from '../../ui/text-field';
import { LocationField } from './location-field';
import { TimeZoneField } from './time-zone-field';

/** A machine's name and site. The form needs a default value for `timeZone`. */
export function SiteFields({ form }: { form: UseFormReturn<SiteSettings> }): ReactElement {
  const { control, setFocus } = form;
  const {
    field: { value: timeZone = 'UTC', onChange: setTimeZone },
    fieldState: { error: timeZoneError },
  } = useController({ control, name: 'timeZone' });
  return (
    <>
      <FormTextField
        control={control}
        name="nickname"
        label="Machine name"
        placeholder="For example, Main kitchen"
        {...getNextFieldProps(() => setFocus('siteName'))}
      />
      <FormTextField
        control={control}
        name="siteName"
        label="Site"
        placeholder="The restaurant or building"
        autoCapitalize="words"
        {...getNextFieldProps(() => setFocus('siteAddress'))}
      />
      <LocationField form={form} />
      <TimeZoneField value={timeZone} error={timeZoneError?.message} onChange={setTimeZone} />
    </>
  );
}
