import type { MachineState } from './model/machine-state';
import { SimulatedMachine, type SimulatorDependencies } from './simulated-machine';

const TICK_INTERVAL_MS = 1_000;

export interface MachineCredentials {
  pairingCode: string;
  machineSecret: string;
}

export interface FleetMember extends MachineCredentials {
  machine: SimulatedMachine;
}

/** The simulated machines of one backend, on one timer. */
export class Fleet {
  private readonly membersBySerial = new Map<string, FleetMember>();
  private readonly timer: NodeJS.Timeout;

  constructor(private readonly dependencies: SimulatorDependencies) {
    this.timer = setInterval(() => void this.tickMachines().catch(dependencies.onError), TICK_INTERVAL_MS);
  }

  /** Resolves after the machine's first report, unless its `disconnected` fault is set. */
  async addMachine(state: MachineState, { pairingCode, machineSecret }: MachineCredentials): Promise<void> {
    const machine = new SimulatedMachine(state, machineSecret, this.dependencies);
    this.membersBySerial.set(state.serial, { machine, pairingCode, machineSecret });
    await machine.tick();
  }

  getMember(serial: string): FleetMember {
    const member = this.membersBySerial.get(serial);
    if (!member) throw new Error(`no simulated machine has serial ${serial}`);
    return member;
  }

  listMembers(): FleetMember[] {
    return [...this.membersBySerial.values()];
  }

  async tickMachines(): Promise<void> {
    await Promise.all(this.listMembers().map(({ machine }) => machine.tick()));
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all(this.listMembers().map(({ machine }) => machine.stop()));
  }
}
