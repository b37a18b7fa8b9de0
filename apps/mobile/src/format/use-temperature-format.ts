import {
  getDisplayTemperature,
  TEMPERATURE_SYMBOLS,
  type TemperatureUnit,
} from '@dishwasher/domain/units/temperature';
import { useUser } from '../api/user-context';
import { MISSING_VALUE } from './numbers';

interface TemperatureFormat {
  unit: TemperatureUnit;
  /** `°C` or `°F`. */
  symbol: string;
  /** A measurement with one decimal and no symbol: `61.4`. */
  formatReading: (tempC: number | null) => string;
  /** A set point or limit with its symbol: `60 °C`. */
  formatTemperature: (tempC: number | null) => string;
}

export function useTemperatureFormat(): TemperatureFormat {
  const unit = useUser().temperatureUnit;
  const symbol = TEMPERATURE_SYMBOLS[unit];
  return {
    unit,
    symbol,
    formatReading: (tempC) =>
      tempC === null ? MISSING_VALUE : getDisplayTemperature(tempC, unit).toFixed(1),
    formatTemperature: (tempC) =>
      tempC === null ? MISSING_VALUE : `${getDisplayTemperature(tempC, unit)}\u00a0${symbol}`,
  };
}
