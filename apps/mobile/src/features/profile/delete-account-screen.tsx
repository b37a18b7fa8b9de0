import { useState, type ReactElement } from 'react';
import { useMachinesQuery } from '../../api/machine-queries';
import { useUser } from '../../api/user-context';
import { QueryView } from '../../shared/query-view';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { DeletionForm } from './deletion-form';
import { ExportOffer } from './export-offer';

export function DeleteAccountScreen(): ReactElement {
  const isManager = useUser().role === 'manager';
  const query = useMachinesQuery((machines) =>
    machines.map(({ id, serial, nickname, siteName }) => ({ id, serial, nickname, siteName })),
  );
  const [isExportOffered, setIsExportOffered] = useState(isManager);
  const canReturnToOffer = isManager && Boolean(query.data?.length) && !isExportOffered;
  return (
    <Screen>
      <ScreenHeader
        title="Delete account"
        onBack={canReturnToOffer ? () => setIsExportOffered(true) : undefined}
      />
      <QueryView query={query}>
        {(machines) =>
          isExportOffered && machines.length > 0 ? (
            <ExportOffer machines={machines} onContinue={() => setIsExportOffered(false)} />
          ) : (
            <DeletionForm />
          )
        }
      </QueryView>
    </Screen>
  );
}
