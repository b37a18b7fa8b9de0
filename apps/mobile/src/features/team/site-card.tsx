import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import type { Team } from '@dishwasher/domain/team/team-schemas';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { DirectionsRow, hasSiteLocation } from '../machine-settings/directions-row';
import { ContactRow } from './contact-row';

export type Site = Pick<Machine, 'nickname' | 'siteAddress' | 'siteLat' | 'siteLng'>;

/** Who owns the machine and where it is, for a technician. */
export function SiteCard({ site, owner }: { site: Site; owner: Team['owner'] }): ReactElement {
  return (
    <ListGroup>
      <ContactRow icon={ChefHat} name={owner.name} details={[owner.company, owner.email]} />
      {hasSiteLocation(site) ? (
        <DirectionsRow site={site} />
      ) : (
        <ListRow icon={MapPinOff} tone="neutral" title="No address" subtitle="The owner can add one." />
      )}
    </ListGroup>
  );
}
