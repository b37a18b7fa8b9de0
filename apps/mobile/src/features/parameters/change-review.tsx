import type { Thresholds } from '@dishwasher/domain/haccp/threshold-schemas';
import { listChangesBelowHaccpLimit } from '@dishwasher/domain/parameters/parameter-rules';
import type { Parameter, ParameterBatch } from '@dishwasher/domain/parameters/parameter-schemas';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../format/numbers';
import { Button } from '../../ui/button';
import { ChoiceCard } from '../../ui/choice-row';
import { ListGroup } from '../../ui/list-group';
import { SheetContent } from '../../ui/sheet';
import { ChangeRow } from './change-row';
import type { ParameterDraft } from './use-parameter-drafts';

interface ChangeReviewProps {
  drafts: ParameterDraft[];
  parameters: Parameter[];
  thresholds: Thresholds;
  onSend: (batch: ParameterBatch) => void;
}

/** The content of a `Sheet` that confirms the batch, with the HACCP confirmation if it needs one. */
export function ChangeReview({ drafts, parameters, thresholds, onSend }: ChangeReviewProps): ReactElement {
  const [haccpConfirmed, setHaccpConfirmed] = useState(false);
  const changes = drafts.map(({ code, value, expectedValue }) => ({ code, value, expectedValue }));
  const codesBelowLimit = listChangesBelowHaccpLimit(changes, parameters, thresholds).map(({ code }) => code);
  const needsConfirmation = codesBelowLimit.length > 0;
  return (
    <SheetContent
      title={`Save ${formatCount(drafts.length, 'change')}?`}
      subtitle="The machine’s owner will be notified."
      footer={
        <>
          {needsConfirmation && (
            <ChoiceCard
              role="checkbox"
              title="I confirm the HACCP risk"
              subtitle="Cycles may be marked as failed."
              isSelected={haccpConfirmed}
              onPress={() => setHaccpConfirmed(!haccpConfirmed)}
            />
          )}
          <Button
            label="Send to the machine"
            disabledReason={needsConfirmation && !haccpConfirmed ? 'Confirm the HACCP risk first' : null}
            onPress={() => onSend({ changes, haccpConfirmed })}
          />
        </>
      }
    >
      <ListGroup>
        {drafts.map(({ code, value, parameter }) => (
          <ChangeRow
            key={code}
            change={{ ...parameter, fromValue: parameter.value, toValue: value }}
            warning={codesBelowLimit.includes(code) ? 'Below the HACCP limit' : undefined}
          />
        ))}
      </ListGroup>
    </SheetContent>
  );
}
