import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import FileDown from 'lucide-react-native/icons/file-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { WriteButton } from '../../shared/write-button';
import { ActionBar } from '../../ui/action-bar';
import { FormIntro } from '../../ui/form-intro';
import { ListContent } from '../../ui/list-content';
import { ListGroupItem } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Sheet, SheetContent } from '../../ui/sheet';
import { ExportOptions } from '../haccp/export-options';

type OfferedMachine = Pick<Machine, 'id' | 'serial' | 'nickname' | 'siteName'>;

const HEADER = (
  <>
    <FormIntro
      icon={ShieldCheck}
      tone="warning"
      title="Save your HACCP records first"
      message="They are deleted with your account, and an inspector may still ask for them."
    />
    <SectionHeader title="Choose a machine to export" isListItem />
  </>
);

interface ExportOfferProps {
  machines: OfferedMachine[];
  onContinue: () => void;
}

export function ExportOffer({ machines, onContinue }: ExportOfferProps): ReactElement {
  const [selectedMachine, setSelectedMachine] = useState<OfferedMachine | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(machine: OfferedMachine): void {
    setSelectedMachine(machine);
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListContent
        data={machines}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={HEADER}
        renderItem={({ item: machine, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === machines.length - 1}>
            <ListRow
              accessibilityHint="Exports its records"
              icon={FileDown}
              title={machine.nickname}
              subtitle={machine.siteName}
              onPress={() => openSheet(machine)}
            />
          </ListGroupItem>
        )}
      />
      <ActionBar>
        <WriteButton purpose="delete your account" label="Continue" onPress={onContinue} />
      </ActionBar>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {selectedMachine && (
          <SheetContent title="Export all records" subtitle={selectedMachine.nickname}>
            <ExportOptions machine={selectedMachine} range={{}} />
          </SheetContent>
        )}
      </Sheet>
    </>
  );
}
