import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button';
import { RangeCalendar, type CalendarRange } from '../../ui/calendar';
import { ChoiceRow } from '../../ui/choice-row';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SheetContent } from '../../ui/sheet';
import { formatDayRange, PERIOD_PRESETS, type Period } from './periods';

interface PeriodPickerProps {
  period: Period;
  today: string;
  onSelect: (period: Period) => void;
}

/** The content of the period sheet: the presets, and then the calendar. */
export function PeriodPicker({ period, today, onSelect }: PeriodPickerProps): ReactElement {
  const fixedRange = typeof period === 'string' ? null : period;
  const [draftRange, setDraftRange] = useState<CalendarRange | null>(null);

  if (draftRange === null) {
    return (
      <SheetContent title="Period">
        <ListGroup>
          {PERIOD_PRESETS.map(({ key, label }) => (
            <ChoiceRow key={key} title={label} isSelected={key === period} onPress={() => onSelect(key)} />
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={CalendarDays}
            title="Choose days"
            subtitle={fixedRange && formatDayRange(fixedRange, today)}
            onPress={() => setDraftRange(fixedRange ?? {})}
          />
        </ListGroup>
      </SheetContent>
    );
  }

  const { from, to } = draftRange;
  const range = from === undefined ? null : { from, to: to ?? from };
  return (
    <SheetContent
      title="Choose days"
      subtitle="Tap the first day, then the last."
      footer={
        <Button
          label={range ? `Show ${formatDayRange(range, today)}` : 'Show cycles'}
          disabledReason={range ? null : 'Choose a day first'}
          onPress={() => range && onSelect(range)}
        />
      }
    >
      <RangeCalendar value={draftRange} maxDay={today} onChange={setDraftRange} />
    </SheetContent>
  );
}
