import type { ServerDependencies } from '@dishwasher/server/dependencies';
import type { Fleet } from '../simulator/fleet';
import type { AdjustableClock } from './adjustable-clock';
import type { RecordingMailer } from './recording-mailer';
import type { RecordingNotifier } from './recording-notifier';

/** The parts of a running backend that the control API and the demo data work on. */
export interface BackendContext extends ServerDependencies {
  clock: AdjustableClock;
  mailer: RecordingMailer;
  notifier: RecordingNotifier;
  fleet: Fleet;
}
