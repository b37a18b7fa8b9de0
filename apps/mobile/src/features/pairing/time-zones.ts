import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { matchesSearch } from '../../shared/matches-search';

const MAX_RESULT_COUNT = 5;

export interface TimeZoneOption {
  name: string;
  city: string;
  description: string | null;
}

export function getTimeZoneOption(name: string): TimeZoneOption {
  const timeZone =
    timeZones.find((candidate) => candidate.name === name) ??
    timeZones.find((candidate) => candidate.group.includes(name));
  return {
    name,
    city: name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' '),
    description: timeZone ? `${timeZone.countryName} · ${timeZone.alternativeName}` : null,
  };
}

export function searchTimeZones(searchText: string): TimeZoneOption[] {
  return timeZones
    .filter(({ name, countryName, mainCities }) =>
      matchesSearch(searchText, [name, countryName, ...mainCities]),
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ name }) => getTimeZoneOption(name));
}
