import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/device-context';
import { ChoiceRow } from '../../ui/choice-row';
import { ListGroup } from '../../ui/list-group';
import { Notice } from '../../ui/notice';
import { SearchField } from '../../ui/search-field';
import { SelectField } from '../../ui/select-field';
import { Sheet, SheetContent } from '../../ui/sheet';
import { getTimeZoneOption, searchTimeZones } from './time-zones';

interface TimeZoneFieldProps {
  /** An IANA time zone name. */
  value: string;
  error?: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, error, onChange }: TimeZoneFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string): void {
    onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label="Time zone"
        icon={Globe}
        value={getTimeZoneOption(value).city}
        hint="Records show the time at the site."
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <TimeZonePicker value={value} onChange={selectTimeZone} />
      </Sheet>
    </>
  );
}

function TimeZonePicker({ value, onChange }: TimeZoneFieldProps): ReactElement {
  const { location } = useDevice();
  const [searchText, setSearchText] = useState('');
  const options =
    searchText.trim() === ''
      ? [...new Set([value, location.getTimeZone()])].map(getTimeZoneOption)
      : searchTimeZones(searchText);
  return (
    <SheetContent title="Time zone">
      <SearchField label="Search by city or country" value={searchText} onChange={setSearchText} />
      {options.length === 0 && (
        <Notice tone="neutral" message="Nothing found. Try the country or its capital, in English." />
      )}
      <ListGroup>
        {options.map(({ name, city, description }) => (
          <ChoiceRow
            key={name}
            title={city}
            subtitle={description}
            isSelected={name === value}
            onPress={() => onChange(name)}
          />
        ))}
      </ListGroup>
    </SheetContent>
  );
}
