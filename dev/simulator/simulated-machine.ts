import { type MachineConnection, openMachineConnection } from './machine-connection';
import { advanceMachine } from './model/advance-machine';
import { receiveCommand } from './model/commands';
import type { MachineState } from './model/machine-state';
import { getActiveAlarms, getStatus } from './model/machine-status';
import type { CommandMessage } from './model/messages';
import { createConfiguration, createTelemetry } from './model/reports';

const CYCLE_TELEMETRY_INTERVAL_MS = 2_000;
const IDLE_TELEMETRY_INTERVAL_MS = 30_000;

export interface SimulatorDependencies {
  mqttUrl: string;
  clock: { getTime(): Date };
  onError: (error: Error) => void;
}

/** Runs the model on a clock and reports its state over MQTT, as firmware does. */
export class SimulatedMachine {
  receivedCommandCount = 0;

  private connection: MachineConnection | null = null;
  private reportQueue: Promise<void> = Promise.resolve();
  private isStopped = false;
  private simulatedUntilMs: number;
  private telemetrySentAtMs = -Infinity;
  private reportedStatus = '';
  private reportedConfiguration = '';

  constructor(
    readonly state: MachineState,
    private readonly machineSecret: string,
    private readonly dependencies: SimulatorDependencies,
  ) {
    this.simulatedUntilMs = this.getNowMs();
  }

  /** Catches up with the clock and publishes whatever is due. Call it about once a second. */
  tick(): Promise<void> {
    this.advanceToClock();
    return this.enqueueReport({ isTelemetryForced: false });
  }

  /** Applies `change`, and resolves once the server has acknowledged the new state. */
  async update(change: (state: MachineState, nowMs: number) => void): Promise<void> {
    this.advanceToClock();
    change(this.state, this.getNowMs());
    await this.report();
  }

  /** Publishes the current state even if no telemetry is due. */
  report(): Promise<void> {
    return this.enqueueReport({ isTelemetryForced: true });
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.enqueueReport({ isTelemetryForced: false });
  }

  private getNowMs(): number {
    return this.dependencies.clock.getTime().getTime();
  }

  private advanceToClock(): void {
    const nowMs = this.getNowMs();
    const seconds = Math.max(0, Math.floor((nowMs - this.simulatedUntilMs) / 1000));
    this.simulatedUntilMs += seconds * 1000;
    if (!this.state.isPaused) advanceMachine(this.state, seconds, nowMs);
  }

  private handleCommand(command: CommandMessage): void {
    this.receivedCommandCount += 1;
    this.update((state, nowMs) => receiveCommand(state, command, nowMs)).catch(this.dependencies.onError);
  }

  /** Reports run one at a time, so that messages leave in order. */
  private enqueueReport(options: { isTelemetryForced: boolean }): Promise<void> {
    const sendReport = (): Promise<void> => this.sendReport(options.isTelemetryForced);
    this.reportQueue = this.reportQueue.then(sendReport, sendReport);
    return this.reportQueue;
  }

  private async sendReport(isTelemetryForced: boolean): Promise<void> {
    if (this.isStopped || this.state.faults.disconnected) {
      await this.connection?.close();
      this.connection = null;
      return;
    }
    const connection = this.connection?.isOpen() ? this.connection : await this.connect();
    await this.publishConfiguration(connection);
    await publishBuffer(this.state.unacknowledgedCycles, (cycle) => connection.publish('cycles', cycle));
    await this.publishTelemetry(connection, isTelemetryForced);
    await publishBuffer(this.state.unacknowledgedResults, (result) =>
      connection.publish('command-results', result),
    );
  }

  private async connect(): Promise<MachineConnection> {
    this.reportedConfiguration = '';
    this.reportedStatus = '';
    this.connection = await openMachineConnection({
      mqttUrl: this.dependencies.mqttUrl,
      serial: this.state.serial,
      machineSecret: this.machineSecret,
      onCommand: (command) => this.handleCommand(command),
      onError: this.dependencies.onError,
    });
    return this.connection;
  }

  private async publishConfiguration(connection: MachineConnection): Promise<void> {
    const configuration = createConfiguration(this.state);
    const configurationJson = JSON.stringify(configuration);
    if (configurationJson === this.reportedConfiguration) return;
    await connection.publish('configuration', configuration);
    this.reportedConfiguration = configurationJson;
  }

  private async publishTelemetry(connection: MachineConnection, isForced: boolean): Promise<void> {
    const nowMs = this.getNowMs();
    const statusJson = JSON.stringify([getStatus(this.state), getActiveAlarms(this.state)]);
    const intervalMs = this.state.cycle ? CYCLE_TELEMETRY_INTERVAL_MS : IDLE_TELEMETRY_INTERVAL_MS;
    const isDue = statusJson !== this.reportedStatus || nowMs - this.telemetrySentAtMs >= intervalMs;
    if (!isDue && !isForced) return;
    await connection.publish('telemetry', createTelemetry(this.state, nowMs));
    this.reportedStatus = statusJson;
    this.telemetrySentAtMs = nowMs;
  }
}

/** Removes each message from `buffer` only after its PUBACK, so that a lost connection loses none. */
async function publishBuffer(buffer: object[], publish: (message: object) => Promise<void>): Promise<void> {
  for (const message of [...buffer]) {
    await publish(message);
    buffer.shift();
  }
}
