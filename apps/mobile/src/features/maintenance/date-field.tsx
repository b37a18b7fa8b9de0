import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../format/times';
import { DayCalendar } from '../../ui/calendar';
import { SelectField } from '../../ui/select-field';
import { Sheet, SheetContent } from '../../ui/sheet';

interface DateFieldProps {
  day: string;
  /** The last selectable day. */
  today: string;
  error: string | undefined;
  onChange: (day: string) => void;
}

export function DateField({ day, today, error, onChange }: DateFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectDay(selectedDay: string): void {
    onChange(selectedDay);
    setIsSheetOpen(false);
  }

  return (
    <View>
      <SelectField
        label="Date"
        icon={CalendarDays}
        value={formatDay(day, today)}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <SheetContent title="When was it done?">
          <DayCalendar value={day} maxDay={today} onChange={selectDay} />
        </SheetContent>
      </Sheet>
    </View>
  );
}
