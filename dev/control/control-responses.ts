import type { DemoModel, MachineFaults } from './control-schemas';

export interface MachineSummary {
  serial: string;
  model: DemoModel;
  pairingCode: string;
  /** The content of the QR label. */
  qrText: string;
  /** The MQTT password. */
  machineSecret: string;
  /** Null while the machine is unclaimed. */
  nickname: string | null;
  isClaimed: boolean;
  status: string;
  faults: MachineFaults;
  receivedCommandCount: number;
}

export interface RecordedEmail {
  to: string;
  subject: string;
  text: string;
  sentAt: string;
}

export interface RecordedPush {
  /** The device token that the app registered. */
  token: string;
  title: string;
  body: string;
  /** The custom data that the app reads when the user taps the push. */
  data: Record<string, unknown>;
  sentAt: string;
}

/** The JSON line that `dev/server/temporary-backend-main.ts` prints once it listens. */
export interface BackendAddresses {
  apiUrl: string;
  mqttUrl: string;
  controlUrl: string;
  databaseUrl: string;
}
