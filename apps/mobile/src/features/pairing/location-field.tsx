import type { SiteSettings } from '@dishwasher/domain/machines/machine-schemas';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/flex';
import { FormTextField } from '../../ui/form-text-field';
import { IconButton } from '../../ui/icon-button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';

const FAILURE_TEXTS = {
  denied: 'Location is turned off for this app. Type the address instead.',
  timeout: 'Couldn’t find your location. Try again near a window, or type the address.',
};

export function LocationField({ form }: { form: UseFormReturn<SiteSettings> }): ReactElement {
  const { location } = useDevice();
  const { control, getValues, setValue } = form;
  const [latitude, longitude] = useWatch({ control, name: ['siteLat', 'siteLng'] });

  function setCoordinates(siteLat: number | null, siteLng: number | null): void {
    setValue('siteLat', siteLat, { shouldDirty: true });
    setValue('siteLng', siteLng, { shouldDirty: true });
  }

  const lookup = useMutation({
    mutationFn: () => location.getCurrentLocation(),
    onSuccess: (result) => {
      if (result.status !== 'found') return;
      setCoordinates(result.latitude, result.longitude);
      if (!getValues('siteAddress')) setValue('siteAddress', result.address, { shouldDirty: true });
    },
  });
  const failure = lookup.data?.status === 'found' ? undefined : lookup.data?.status;
  useAnnouncement(lookup.data?.status === 'found' ? 'Location added' : null);

  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="siteAddress"
        label="Address (optional)"
        autoComplete="street-address"
      />
      {failure && <Notice tone="warning" message={FAILURE_TEXTS[failure]} isAlert />}
      {typeof latitude === 'number' && typeof longitude === 'number' ? (
        <ListGroup>
          <ListRow
            icon={MapPin}
            tone="success"
            title="Location added"
            subtitle={`${latitude.toFixed(4)}, ${longitude.toFixed(4)}`}
            trailing={
              <IconButton icon={X} label="Remove location" onPress={() => setCoordinates(null, null)} />
            }
          />
        </ListGroup>
      ) : (
        <Button
          label="Use my location"
          variant="secondary"
          size="medium"
          icon={LocateFixed}
          isLoading={lookup.isPending}
          onPress={() => lookup.mutate()}
        />
      )}
    </Column>
  );
}
