import type { ReactElement } from 'react';
import { useUser } from '../../api/user-context';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SheetContent } from '../../ui/sheet';
import { useAnnouncement } from '../../ui/use-announcement';
import { ValueRow } from '../../ui/value-row';
import { formatValue } from './parameter-values';
import type { ParameterDraft, ParameterDrafts } from './use-parameter-drafts';

const TITLE = 'Changed in the meantime';

interface ConflictReviewProps {
  conflicts: ParameterDraft[];
  onResolve: ParameterDrafts['resolveConflicts'];
}

/** The content of a `Sheet` that asks which value to use for parameters that changed during editing. */
export function ConflictReview({ conflicts, onResolve }: ConflictReviewProps): ReactElement {
  const { temperatureUnit } = useUser();
  const noun = conflicts.length === 1 ? 'value' : 'values';
  useAnnouncement(TITLE);
  return (
    <SheetContent
      title={TITLE}
      subtitle="Someone else made a change while you were editing. Yours hasn’t been saved."
      footer={
        <>
          <Button label={`Use my ${noun}`} onPress={() => onResolve('draft')} />
          <Button
            label={`Keep the machine’s ${noun}`}
            variant="secondary"
            onPress={() => onResolve('machine')}
          />
        </>
      }
    >
      {conflicts.map(({ code, value, expectedValue, parameter }) => (
        <ListGroup key={code}>
          <ListRow
            title={parameter.label}
            subtitle={`${code} · was ${formatValue(parameter, expectedValue, temperatureUnit)}`}
          />
          <ValueRow
            label="On the machine now"
            value={formatValue(parameter, parameter.value, temperatureUnit)}
            valueColor="warning"
          />
          <ValueRow
            label="Your value"
            value={formatValue(parameter, value, temperatureUnit)}
            valueColor="accent"
          />
        </ListGroup>
      ))}
    </SheetContent>
  );
}
