import type { PreviewPhone } from '../browser/support/open-phone';
import type { Fixtures } from '../fixtures/fixtures';

export interface ScenarioContext extends Pick<
  PreviewPhone,
  'page' | 'phone' | 'launchApp' | 'quitApp' | 'consoleErrors'
> {
  backend: Fixtures;
  /** Captures the current state on every display. Wait for the state's distinguishing text first. */
  captureState: (stateName: string) => Promise<void>;
}

/** Each exported function of a file in `scenarios/` is a scenario, and gets a new phone. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
