import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactElement } from 'react';
import { useMachineQuery } from '../../api/machine-queries';
import { invalidateResources } from '../../api/query-keys';
import { joinParts } from '../../format/numbers';
import { QueryView } from '../../shared/query-view';
import { WriteButton } from '../../shared/write-button';
import { Column } from '../../ui/flex';
import { SelectField } from '../../ui/select-field';
import { Sheet, SheetContent } from '../../ui/sheet';
import { SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { useIsCompact } from '../../ui/theme';
import { Toolbar } from '../../ui/toolbar';
import { useMachineId } from '../machines/use-machine-id';
import { useSiteToday } from '../machines/use-site-today';
import { CycleList } from './cycle-list';
import { ExportOptions } from './export-options';
import { useCyclesQuery, useCycleSummaryQuery } from './haccp-queries';
import { PeriodPicker } from './period-picker';
import { formatDayRange, getPeriodRange, type Period } from './periods';

const SKELETON = (
  <>
    <SkeletonBlock height={126} />
    <SkeletonBlock height={48} />
    <SkeletonRows rowCount={6} />
  </>
);

type SheetView = 'period' | 'export';

export function HaccpScreen(): ReactElement {
  const router = useRouter();
  const queryClient = useQueryClient();
  const machineId = useMachineId();
  const today = useSiteToday(machineId);
  const isCompact = useIsCompact();
  const { data: machine } = useMachineQuery(machineId, ({ id, serial, nickname }) => ({
    id,
    serial,
    nickname,
  }));
  const [period, setPeriod] = useState<Period>('last7Days');
  const isFailedOnly = useLocalSearchParams().result === 'fail';
  const [sheetView, setSheetView] = useState<SheetView>('period');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summaryQuery = useCycleSummaryQuery(machineId, period);
  const cyclesQuery = useCyclesQuery(machineId, period, isFailedOnly);
  const currentRange = getPeriodRange(period, today);
  const range = summaryQuery.data?.range ?? currentRange;
  const isRangeOutdated = range.to !== currentRange.to;
  const rangeText = formatDayRange(range, today);

  // After a change of time zone, the records can be refetched before the machine with its new offset.
  useEffect(() => {
    if (isRangeOutdated) void invalidateResources(queryClient, ['cycles'], machineId);
  }, [isRangeOutdated, machineId, queryClient]);

  function openSheet(view: SheetView): void {
    setSheetView(view);
    setIsSheetOpen(true);
  }

  function selectPeriod(selectedPeriod: Period): void {
    setPeriod(selectedPeriod);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Toolbar>
        <Column flex={1}>
          <SelectField
            isInline
            label="Period"
            value={rangeText}
            icon={isCompact ? undefined : Calendar}
            onPress={() => openSheet('period')}
          />
        </Column>
        <WriteButton
          label="Export"
          purpose="export the records"
          icon={Share}
          variant="secondary"
          size="medium"
          onPress={() => openSheet('export')}
        />
      </Toolbar>
      <QueryView key={JSON.stringify(period)} query={summaryQuery} skeleton={SKELETON}>
        {({ counts }) => (
          <CycleList
            machineId={machineId}
            today={today}
            counts={counts}
            query={cyclesQuery}
            isFailedOnly={isFailedOnly}
            onFilterChange={(showsFailedOnly) =>
              router.setParams({ result: showsFailedOnly ? 'fail' : undefined })
            }
            onRefresh={() => Promise.all([summaryQuery.refetch(), cyclesQuery.refetch()])}
          />
        )}
      </QueryView>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {sheetView === 'export' && machine ? (
          <SheetContent title="Export records" subtitle={joinParts(machine.nickname, rangeText)}>
            <ExportOptions machine={machine} range={range} />
          </SheetContent>
        ) : (
          <PeriodPicker period={period} today={today} onSelect={selectPeriod} />
        )}
      </Sheet>
    </>
  );
}
