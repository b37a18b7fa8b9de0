import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import DateTimePicker, {
  type CalendarDay,
  type DatePickerBaseProps,
  type DateType,
} from 'react-native-ui-datepicker';
import { Card } from './card';
import type { Colors } from './colors';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';
import { FONT_FAMILIES, TEXT_VARIANTS } from './typography';

const MONDAY_INDEX = 1;
const WEEKDAYS_HEIGHT = 24;
const MAX_WEEK_COUNT = 6;

/** A day's cell has a fixed size, which larger digits would overflow. */
const MAX_DAY_FONT_SCALE = 1.5;

const COMPONENTS = {
  Day: renderDay,
  IconPrev: <Icon icon={ChevronLeft} color="accent" size={22} />,
  IconNext: <Icon icon={ChevronRight} color="accent" size={22} />,
};

/** `to` is undefined after the first tap of a range. */
export interface CalendarRange {
  from?: string;
  to?: string;
}

interface CalendarProps<Value> {
  /** Days are `YYYY-MM-DD`. */
  value: Value;
  /** The last selectable day. */
  maxDay: string;
  onChange: (value: Value) => void;
}

export function DayCalendar({ value, maxDay, onChange }: CalendarProps<string>): ReactElement {
  const pickerProps = getPickerProps(useColors(), maxDay);
  const handleChange = useStableCallback(({ date }: { date: DateType }) => onChange(toDay(date) ?? value));
  return (
    <Card style={{ padding: SPACING.sm }}>
      <DateTimePicker {...pickerProps} mode="single" date={value} onChange={handleChange} />
    </Card>
  );
}

export function RangeCalendar({ value, maxDay, onChange }: CalendarProps<CalendarRange>): ReactElement {
  const pickerProps = getPickerProps(useColors(), maxDay);
  const handleChange = useStableCallback(
    ({ startDate, endDate }: Record<'startDate' | 'endDate', DateType>) =>
      onChange({ from: toDay(startDate), to: toDay(endDate) }),
  );
  return (
    <Card style={{ padding: SPACING.sm }}>
      <DateTimePicker
        {...pickerProps}
        mode="range"
        allowRangeReset
        startDate={value.from}
        endDate={value.to}
        onChange={handleChange}
      />
    </Card>
  );
}

function renderDay({ text, isSelected, inMiddle }: CalendarDay): ReactElement {
  const isFilled = isSelected && !inMiddle;
  return (
    <Text
      weight={isFilled ? 'semibold' : 'medium'}
      color={isFilled ? 'onAccent' : 'text'}
      maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

/** The picker reports a day as a time on the phone's clock. */
function toDay(date: DateType): string | undefined {
  return date ? dayjs(date).format('YYYY-MM-DD') : undefined;
}

/** The picker keeps calling its first `onChange`, and resets the displayed month when that prop changes. */
function useStableCallback<Argument>(callback: (argument: Argument) => void): (argument: Argument) => void {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((argument) => callbackRef.current(argument), []);
}

function getPickerProps(colors: Colors, maxDay: string): Omit<DatePickerBaseProps, 'mode' | 'onChange'> {
  const label = {
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_VARIANTS.body.fontSize,
  };
  const strongLabel = { ...label, fontFamily: FONT_FAMILIES.semibold };
  const selectedLabel = { ...strongLabel, color: colors.onAccent };
  const selectedCell = { backgroundColor: colors.accent, borderRadius: RADIUS.tile };
  const target = { minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' } as const;
  return {
    maxDate: maxDay,
    firstDayOfWeek: MONDAY_INDEX,
    weekdaysHeight: WEEKDAYS_HEIGHT,
    containerHeight: WEEKDAYS_HEIGHT + MAX_WEEK_COUNT * MIN_TARGET_SIZE,
    components: COMPONENTS,
    styles: {
      header: { marginVertical: -SPACING.sm },
      button_prev: { ...target, minWidth: MIN_TARGET_SIZE },
      button_next: { ...target, minWidth: MIN_TARGET_SIZE },
      month_selector: target,
      year_selector: target,
      month_selector_label: strongLabel,
      year_selector_label: strongLabel,
      weekday_label: { ...label, color: colors.textMuted, fontSize: TEXT_VARIANTS.caption.fontSize },
      month_label: label,
      year_label: label,
      disabled: { opacity: 0.35 },
      selected: selectedCell,
      selected_month: selectedCell,
      selected_year: selectedCell,
      selected_month_label: selectedLabel,
      selected_year_label: selectedLabel,
      range_fill: { backgroundColor: colors.accentSoft },
      range_middle: { backgroundColor: 'transparent' },
    },
  };
}
