import { DEFAULT_THRESHOLDS } from '@dishwasher/domain/haccp/threshold-schemas';
import { getHaccpLimit } from '@dishwasher/domain/parameters/parameter-rules';
import type { Parameter, ParameterBatch } from '@dishwasher/domain/parameters/parameter-schemas';
import { useEffect, useState, type ReactElement } from 'react';
import { useMachineQuery } from '../../api/machine-queries';
import { useDiscardConfirmation } from '../../shared/use-discard-confirmation';
import { ActionBar } from '../../ui/action-bar';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import type { RefreshHandler } from '../../ui/use-scroll-props';
import { CommandProgressContent } from '../commands/command-progress-content';
import { useCommandFlow } from '../commands/use-command-flow';
import { formatMachineName } from '../machines/machine-name';
import { useMachineId } from '../machines/use-machine-id';
import { ChangeReview } from './change-review';
import { ConflictReview } from './conflict-review';
import { ParameterEditor } from './parameter-editor';
import { ParameterList } from './parameter-list';
import { SaveBar } from './save-bar';
import { useParameterDrafts } from './use-parameter-drafts';

const COMMAND_TITLES = {
  progress: 'Saving changes',
  success: 'Changes saved',
  refusal: 'Changes weren’t saved',
  unconfirmed: 'Changes not confirmed',
};

type SheetView = { type: 'editor'; parameter: Parameter } | { type: 'review' } | { type: 'progress' };

interface ParametersContentProps {
  parameters: Parameter[];
  onRefresh: RefreshHandler;
}

/** The list with its drafts, and the one sheet that edits, reviews and sends them. */
export function ParametersContent({ parameters, onRefresh }: ParametersContentProps): ReactElement {
  const machineId = useMachineId();
  const { data: machineName } = useMachineQuery(machineId, formatMachineName);
  // The defaults apply only until the machine's detail loads; the server checks the thresholds in force.
  const thresholds = useMachineQuery(machineId, (machine) => machine.thresholds).data ?? DEFAULT_THRESHOLDS;
  const { drafts, setDraft, discardDrafts, resolveConflicts } = useParameterDrafts(parameters);
  const { progress, sendCommand } = useCommandFlow(machineId, { onAccepted: discardDrafts });
  const [sheetView, setSheetView] = useState<SheetView>({ type: 'review' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSending = progress?.isFinished === false;
  const isFinished = progress?.isFinished === true;
  const conflicts = drafts.filter(({ hasConflict }) => hasConflict);
  useDiscardConfirmation(drafts.length > 0 && !isSending);

  // Without the live connection, only a refetch reveals the saved values or a conflicting one.
  useEffect(() => {
    if (isFinished) void onRefresh();
  }, [isFinished, onRefresh]);

  function openSheet(view: SheetView): void {
    setSheetView(view);
    setIsSheetOpen(true);
  }

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  function sendBatch(payload: ParameterBatch): void {
    sendCommand({ type: 'setParameters', payload });
    setSheetView({ type: 'progress' });
  }

  function renderSheetContent(): ReactElement | null {
    if (sheetView.type === 'progress') {
      return (
        progress && (
          <CommandProgressContent
            progress={progress}
            titles={COMMAND_TITLES}
            subtitle={machineName}
            onClose={closeSheet}
          />
        )
      );
    }
    if (sheetView.type === 'editor') {
      // This is the parameter as it was when the editor opened, so a change since then is a conflict.
      const { parameter } = sheetView;
      return (
        <ParameterEditor
          parameter={parameter}
          initialValue={drafts.find(({ code }) => code === parameter.code)?.value ?? parameter.value}
          haccpLimit={getHaccpLimit(parameter, parameters, thresholds)}
          onSubmit={(value) => {
            setDraft(parameter, value);
            closeSheet();
          }}
        />
      );
    }
    if (conflicts.length > 0) return <ConflictReview conflicts={conflicts} onResolve={resolveConflicts} />;
    if (drafts.length === 0) return null;
    return (
      <ChangeReview drafts={drafts} parameters={parameters} thresholds={thresholds} onSend={sendBatch} />
    );
  }

  if (isSheetOpen && sheetView.type === 'review' && drafts.length === 0) closeSheet();

  return (
    <>
      <ParameterList
        parameters={parameters}
        drafts={drafts}
        onEdit={(parameter) => openSheet(isSending ? { type: 'progress' } : { type: 'editor', parameter })}
        onRefresh={onRefresh}
      />
      {isSending && (
        <ActionBar>
          <Button label="Show progress" variant="secondary" onPress={() => openSheet({ type: 'progress' })} />
        </ActionBar>
      )}
      {!isSending && drafts.length > 0 && (
        <SaveBar
          draftCount={drafts.length}
          onDiscard={discardDrafts}
          onSave={() => openSheet({ type: 'review' })}
        />
      )}
      <Sheet isOpen={isSheetOpen} onClose={closeSheet}>
        {renderSheetContent()}
      </Sheet>
    </>
  );
}
