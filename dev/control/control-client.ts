import type { MachineSummary, RecordedEmail, RecordedPush } from './control-responses';
import type {
  CreateMachineRequest,
  CycleOverrides,
  DocumentRequest,
  HistoryRequest,
  MachineUpdate,
  Outages,
  PanelStartRequest,
} from './control-schemas';

/** An operation on a connected machine resolves after the server has committed the resulting messages. */
export interface ControlClient {
  createMachine(request?: CreateMachineRequest): Promise<MachineSummary>;
  listMachines(): Promise<MachineSummary[]>;
  updateMachine(serial: string, update: MachineUpdate): Promise<MachineSummary>;
  startCycleAtPanel(serial: string, request?: PanelStartRequest): Promise<MachineSummary>;
  /** Advances one machine's phases and temperatures. The clock is unchanged. */
  fastForwardMachine(serial: string, seconds: number): Promise<MachineSummary>;
  /** Disconnects the machine and moves its `lastSeenAt` back by `seconds`. Over 300 means offline. */
  silenceMachine(serial: string, seconds: number): Promise<MachineSummary>;
  publishCycles(serial: string, cycles: CycleOverrides[]): Promise<MachineSummary>;
  /** Moves the pairing time of a paired machine back by `seconds`. */
  backdateOwnership(serial: string, seconds: number): Promise<MachineSummary>;
  /** Stores history that ends now for a paired machine, and backdates the ownership to cover it. */
  seedHistory(serial: string, request: HistoryRequest): Promise<MachineSummary>;
  publishDocument(request: DocumentRequest): Promise<void>;
  /** Oldest first. Delivery is asynchronous, so poll for an expected entry. */
  listEmails(): Promise<RecordedEmail[]>;
  /** Oldest first. Delivery is asynchronous, so poll for an expected entry. */
  listPushes(): Promise<RecordedPush[]>;
  /** A service set to true fails every delivery. */
  setOutages(outages: Outages): Promise<void>;
  /** Advances the clock that the server and all simulated machines share. */
  advanceClock(seconds: number): Promise<void>;
}

export function createControlClient(controlUrl: string): ControlClient {
  async function sendRequest<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    const response = await fetch(`${controlUrl}${path}`, {
      method,
      headers: body === undefined ? {} : { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} failed with status ${response.status}: ${text}`);
    return (text === '' ? undefined : JSON.parse(text)) as Result;
  }

  function postToMachine(serial: string, operation: string, body: unknown): Promise<MachineSummary> {
    return sendRequest('POST', `/machines/${encodeURIComponent(serial)}/${operation}`, body);
  }

  return {
    createMachine: (request = {}) => sendRequest('POST', '/machines', request),
    listMachines: () => sendRequest('GET', '/machines'),
    updateMachine: (serial, update) => postToMachine(serial, 'update', update),
    startCycleAtPanel: (serial, request = {}) => postToMachine(serial, 'panel-start', request),
    fastForwardMachine: (serial, seconds) => postToMachine(serial, 'fast-forward', { seconds }),
    silenceMachine: (serial, seconds) => postToMachine(serial, 'silence', { seconds }),
    publishCycles: (serial, cycles) => postToMachine(serial, 'cycles', cycles),
    backdateOwnership: (serial, seconds) => postToMachine(serial, 'backdate-ownership', { seconds }),
    seedHistory: (serial, request) => postToMachine(serial, 'history', request),
    publishDocument: (request) => sendRequest('POST', '/documents', request),
    listEmails: () => sendRequest('GET', '/emails'),
    listPushes: () => sendRequest('GET', '/pushes'),
    setOutages: (outages) => sendRequest('POST', '/outages', outages),
    advanceClock: (seconds) => sendRequest('POST', '/clock/advance', { seconds }),
  };
}
