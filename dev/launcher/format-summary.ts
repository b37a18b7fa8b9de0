import type { BackendAddresses, MachineSummary } from '../control/control-responses';
import { DEMO_MANAGER, DEMO_TECHNICIAN } from '../demo/demo-accounts';

export interface Summary extends Pick<BackendAddresses, 'apiUrl' | 'mqttUrl'> {
  previewUrl: string;
  metroUrl: string;
  isLan: boolean;
  unclaimedMachine: MachineSummary | undefined;
}

export function formatSummary(summary: Summary): string {
  const { unclaimedMachine } = summary;
  const metroNote = summary.isLan ? '' : '  (for a phone on your network: npm run dev -- --lan)';
  const pairingLabel = unclaimedMachine
    ? `serial ${unclaimedMachine.serial}, pairing code ${unclaimedMachine.pairingCode}`
    : "none left; add one in the preview's control panel";
  return `
  Browser preview    ${summary.previewUrl}
  Metro              ${summary.metroUrl}${metroNote}
  HTTP API           ${summary.apiUrl}
  MQTT gateway       ${summary.mqttUrl}

  Kitchen manager    ${DEMO_MANAGER.email} / ${DEMO_MANAGER.password}
  Technician         ${DEMO_TECHNICIAN.email} / ${DEMO_TECHNICIAN.password}
  Unclaimed machine  ${pairingLabel}

  All machines and their history are simulated. Ctrl-C stops everything.
  The data is kept. For a fresh demo, set DATABASE_URL to a new database name.
`;
}
