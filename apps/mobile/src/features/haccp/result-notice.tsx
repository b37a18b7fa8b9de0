import type { Cycle } from '@dishwasher/domain/haccp/cycle-schemas';
import { getSiteDay } from '@dishwasher/domain/time/days';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { useTemperatureFormat } from '../../format/use-temperature-format';
import { Notice } from '../../ui/notice';
import { useSiteToday } from '../machines/use-site-today';
import { getPhaseReading, PHASES } from './cycle-phases';

export function ResultNotice({ cycle }: { cycle: Cycle }): ReactElement {
  const { unit } = useTemperatureFormat();
  const isFromToday = useSiteToday(cycle.machineId) === getSiteDay(cycle.startedAt);
  switch (cycle.result) {
    case 'pass':
      return (
        <Notice
          isProminent
          tone="success"
          icon={ShieldCheck}
          title="Passed"
          message="Wash and rinse were both hot enough."
        />
      );
    case 'fail':
      return (
        <Notice
          isProminent
          tone="critical"
          icon={ShieldX}
          title={PHASES.flatMap((phase) => getPhaseReading(cycle, phase, unit).failureText ?? []).join('\n')}
          message={getFailureAdvice(cycle, isFromToday)}
        />
      );
    case 'incomplete':
      return (
        <Notice
          isProminent
          tone="warning"
          icon={CircleStop}
          title="Stopped before the end"
          message={`${isFromToday ? 'Wash this rack again. ' : ''}An incomplete cycle doesn’t count toward the pass rate.`}
        />
      );
    case 'exempt':
      return (
        <Notice
          isProminent
          tone="neutral"
          title="Not judged"
          message="The limits don’t apply to this program."
        />
      );
  }
}

function getFailureAdvice({ correctiveActions }: Cycle, isFromToday: boolean): string {
  if (correctiveActions.length > 0) return 'What was done is on record.';
  return isFromToday ? 'Wash this rack again before it is used.' : 'Record what was done about it.';
}
