import Thermometer from 'lucide-react-native/icons/thermometer';
import { useSyncExternalStore, type ReactElement } from 'react';
import type { CachedMachine } from '../../api/machine-cache';
import { useRuntime } from '../../api/runtime-context';
import { useTemperatureFormat } from '../../format/use-temperature-format';
import { Row } from '../../ui/flex';
import { MetricCard } from '../../ui/metric';
import { useIsCompact } from '../../ui/theme';
import { getCurrentProgram } from './running-cycle';
import { Sparkline } from './sparkline';

export function TemperatureCards({
  machine,
  isStale,
}: {
  machine: CachedMachine;
  isStale: boolean;
}): ReactElement {
  const { symbol, formatReading, formatTemperature } = useTemperatureFormat();
  const { telemetryByMachineId } = useRuntime();
  const history = useSyncExternalStore(
    telemetryByMachineId.subscribe,
    () => telemetryByMachineId.getState()[machine.id],
  );
  const hasSparklines = !useIsCompact() && !isStale;
  const program = getCurrentProgram(machine);
  const sensors = [
    {
      label: 'Tank',
      key: 'tankTempC',
      color: 'chartWash',
      setPointC: program?.washTempC ?? machine.tankSetPointC,
    },
    {
      label: 'Rinse',
      key: 'rinseTempC',
      color: 'chartRinse',
      setPointC: program?.rinseTempC ?? machine.rinseSetPointC,
    },
  ] as const;

  return (
    <Row gap="md" align="stretch">
      {sensors.map(({ label, key, color, setPointC = null }) => (
        <MetricCard
          key={key}
          label={label}
          icon={Thermometer}
          iconColor={color}
          value={formatReading(machine[key])}
          unit={machine[key] === null ? undefined : symbol}
          color={isStale ? 'textMuted' : 'text'}
          caption={setPointC === null ? null : `Set to ${formatTemperature(setPointC)}`}
          trailing={
            hasSparklines && (
              <Sparkline
                color={color}
                temperaturesC={history?.states.flatMap((state) => state[key] ?? []) ?? []}
              />
            )
          }
        />
      ))}
    </Row>
  );
}
