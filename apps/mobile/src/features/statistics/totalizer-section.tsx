import type { Totalizer } from '@dishwasher/domain/statistics/statistics-schemas';
import Clock from 'lucide-react-native/icons/clock';
import Droplet from 'lucide-react-native/icons/droplet';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useMachineQuery } from '../../api/machine-queries';
import { formatNumber } from '../../format/numbers';
import { formatSiteTime } from '../../format/times';
import { Row } from '../../ui/flex';
import { MetricCard } from '../../ui/metric';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { ProgramCyclesCard } from './program-cycles-card';
import { listProgramTotals } from './statistics-texts';

/** From this value on, a figure and its unit no longer fit half the width of a small phone. */
const LARGE_UNIT_THRESHOLD = 1000;

function formatAmount(
  amount: number | null,
  unit: string,
  largeUnit: string,
): { value: string; unit?: string } {
  if (amount === null) return { value: formatNumber(amount) };
  if (amount < LARGE_UNIT_THRESHOLD) return { value: formatNumber(amount), unit };
  return { value: formatNumber(amount / 1000, amount < 100_000 ? 1 : 0), unit: largeUnit };
}

export function TotalizerSection({
  machineId,
  totalizer,
}: {
  machineId: string;
  totalizer: Totalizer;
}): ReactElement {
  const { data: programs = [] } = useMachineQuery(machineId, (machine) => machine.programs);
  const programTotals = listProgramTotals(totalizer.cyclesByProgram, programs);
  return (
    <>
      <SectionHeader
        title="Since installation"
        trailing={
          <Text variant="caption" color="textMuted">
            as of {formatSiteTime(totalizer.updatedAt)}
          </Text>
        }
      />
      <Row gap="md" align="stretch">
        <MetricCard icon={RotateCw} label="Cycles" value={formatNumber(totalizer.totalCycles)} />
        <MetricCard icon={Clock} label="Hours on" value={formatNumber(totalizer.hoursOn)} />
      </Row>
      <Row gap="md" align="stretch">
        <MetricCard icon={Droplet} label="Water" {...formatAmount(totalizer.waterL, 'L', 'm³')} />
        <MetricCard icon={Zap} label="Energy" {...formatAmount(totalizer.energyKWh, 'kWh', 'MWh')} />
      </Row>
      {programTotals.length > 0 && (
        <ProgramCyclesCard title="All-time cycles per program" programCycles={programTotals} />
      )}
    </>
  );
}
