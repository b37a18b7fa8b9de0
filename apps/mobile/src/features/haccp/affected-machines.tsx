import type { ThresholdSettings } from '@dishwasher/domain/haccp/threshold-schemas';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/numbers';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';

export function AffectedMachines({ settings }: { settings: ThresholdSettings }): ReactElement | null {
  const { affectedMachines, affectedMachineCount } = settings;
  if (affectedMachineCount === 1) return null;
  const inaccessibleCount = affectedMachineCount - affectedMachines.length;
  return (
    <>
      <SectionHeader title={`Applies to ${formatCount(affectedMachineCount, 'machine')} of this model`} />
      <ListGroup>
        {affectedMachines.map(({ id, nickname, siteName }) => (
          <ListRow key={id} accessible title={nickname} subtitle={siteName} />
        ))}
        {inaccessibleCount > 0 && (
          <ListRow
            accessible
            title={formatCount(inaccessibleCount, 'other machine')}
            subtitle="Same owner, not shared with you"
          />
        )}
      </ListGroup>
    </>
  );
}
