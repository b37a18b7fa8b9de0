import { INSTALLED_FIRMWARE_VERSION } from '../../simulator/model/machine-state';
import type { DocumentContent } from './document-content';

const INSTALLED_VERSION_CHANGES = [
  ['New', 'Cycle records are kept during a network outage and sent when the connection returns.'],
  ['Improved', 'The time left now includes the drain pause.'],
  ['Fixed', 'Warning W21 no longer appears after a normal drain program.'],
];

const UPDATE_CHANGES = [
  ['New', 'The panel shows the lowest rinse temperature at the end of each cycle.'],
  ['Improved', 'The boiler starts reheating earlier, so racks run back to back are rinsed hotter.'],
  ['Fixed', 'Warning W32 clears as soon as the rinse aid canister is replaced.'],
];

export function createFirmwareNotes(version: string): DocumentContent {
  const rows = version === INSTALLED_FIRMWARE_VERSION ? INSTALLED_VERSION_CHANGES : UPDATE_CHANGES;
  return {
    title: 'Software release notes',
    sections: [
      {
        heading: `Changes in ${version}`,
        table: { columnWidths: [80, '*'], header: ['Type', 'Change'], rows },
      },
      {
        heading: 'Installation',
        paragraph: 'A technician installs the software at the machine. Parameters and counters are kept.',
        steps: [
          'Let the running cycle finish, then drain the tank.',
          'Open the service menu and select Update.',
          'Keep the power on until the panel restarts, in about five minutes.',
          `Check that the app shows ${version} as the installed version, and run one Standard cycle.`,
        ],
      },
    ],
  };
}
