import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useDevice } from '../../device/device-context';
import { ListRow } from '../../ui/list-row';
import { useShowToast } from '../../ui/toast';

type SiteLocation = Pick<Machine, 'siteLat' | 'siteLng' | 'siteAddress'>;

export function hasSiteLocation({ siteLat, siteAddress }: SiteLocation): boolean {
  return siteLat !== null || Boolean(siteAddress);
}

export function DirectionsRow({ site }: { site: SiteLocation }): ReactElement {
  const { system } = useDevice();
  const showToast = useShowToast();

  function openDirections(): void {
    system
      .openDirections({ latitude: site.siteLat, longitude: site.siteLng, address: site.siteAddress })
      .catch(() => showToast({ icon: CircleAlert, message: 'Couldn’t open a maps app on this phone.' }));
  }

  return (
    <ListRow
      icon={Navigation}
      title="Directions"
      subtitle={site.siteAddress || 'To the saved location'}
      onPress={openDirections}
    />
  );
}
