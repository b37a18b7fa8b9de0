import { statisticsEndpoints } from '@dishwasher/domain/statistics/statistics-endpoints';
import {
  STATISTICS_PERIODS,
  type Statistics,
  type StatisticsPeriod,
} from '@dishwasher/domain/statistics/statistics-schemas';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Droplet from 'lucide-react-native/icons/droplet';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { formatNumber } from '../../format/numbers';
import { QueryView } from '../../shared/query-view';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/flex';
import { MetricCard } from '../../ui/metric';
import { ScrollContent } from '../../ui/scroll-content';
import { SegmentedControl } from '../../ui/segmented-control';
import { SkeletonBlock } from '../../ui/skeleton';
import { Toolbar } from '../../ui/toolbar';
import { useMachineId } from '../machines/use-machine-id';
import { useSiteToday } from '../machines/use-site-today';
import { DailyCyclesCard } from './daily-cycles-card';
import { LoadCard } from './load-card';
import { ProgramCyclesCard } from './program-cycles-card';
import { TotalizerSection } from './totalizer-section';

const PERIOD_OPTIONS = STATISTICS_PERIODS.map((days) => ({ value: days, label: `${days} days` }));

const SKELETON = (
  <>
    <SkeletonBlock height={246} />
    <SkeletonBlock height={106} />
    <Row gap="md">
      <SkeletonBlock flex={1} height={98} />
      <SkeletonBlock flex={1} height={98} />
    </Row>
  </>
);

export function StatisticsScreen(): ReactElement {
  const machineId = useMachineId();
  const today = useSiteToday(machineId);
  const [days, setDays] = useState<StatisticsPeriod>(7);
  const query = useApiQuery('statistics', statisticsEndpoints.getStatistics, {
    params: { machineId },
    query: { days },
  });
  return (
    <>
      <Toolbar>
        <Column flex={1}>
          <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={days} onChange={setDays} />
        </Column>
      </Toolbar>
      <QueryView key={days} query={query} skeleton={SKELETON}>
        {(statistics) => (
          <ScrollContent onRefresh={query.refetch}>
            <PeriodSection statistics={statistics} today={today} />
            {statistics.totalizer && (
              <TotalizerSection machineId={machineId} totalizer={statistics.totalizer} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </>
  );
}

function PeriodSection({ statistics, today }: { statistics: Statistics; today: string }): ReactElement {
  const { days, cycleCount, waterPerCycleL, energyPerCycleKWh, programCycles } = statistics;
  if (cycleCount === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={`No cycles in ${days} days`}
        message="Run a program, and its load, water and energy appear here."
      />
    );
  }
  return (
    <>
      <DailyCyclesCard statistics={statistics} today={today} />
      <LoadCard statistics={statistics} />
      <Row gap="md" align="stretch">
        <MetricCard
          icon={Droplet}
          label="Water"
          value={formatNumber(waterPerCycleL, 1)}
          unit={waterPerCycleL === null ? undefined : 'L'}
          caption="per cycle"
        />
        <MetricCard
          icon={Zap}
          label="Energy"
          value={formatNumber(energyPerCycleKWh, 2)}
          unit={energyPerCycleKWh === null ? undefined : 'kWh'}
          caption="per cycle"
        />
      </Row>
      <ProgramCyclesCard title="Cycles per program" programCycles={programCycles} />
    </>
  );
}
