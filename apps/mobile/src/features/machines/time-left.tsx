import type { ReactElement } from 'react';
import { formatMinutesSeconds } from '../../format/times';
import { useClock } from '../../shared/use-clock';

/** The countdown as text content. It is a component so that each second re-renders nothing else. */
export function TimeLeft({ endMs }: { endMs: number }): ReactElement {
  return <>{useClock((nowMs) => formatMinutesSeconds((endMs - nowMs) / 1000))}</>;
}
