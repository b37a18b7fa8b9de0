import type { ModelCatalog } from '@dishwasher/domain/models/model-schemas';
import type { Program } from '../../simulator/model/messages';
import type { DocumentContent, DocumentSection } from './document-content';

const DAILY_USE: DocumentSection = {
  heading: 'Daily use',
  steps: [
    'Fit the filters and the drain plug, open the water tap and switch on. Wait until heating ends.',
    'Scrape off food and fill the rack, so that water can reach every surface.',
    'Close the machine and start a program at the panel or in the app.',
    'Let the rack dry in the air. Do not use a towel.',
  ],
};

const SAFETY: DocumentSection = {
  heading: 'Safety',
  paragraph:
    'The water is hot enough to scald. Start a program from the app only when nobody is working inside the ' +
    'machine, and turn remote start off at the panel before cleaning. Wear gloves and eye protection when ' +
    'you change a canister.',
};

const CLOSING: DocumentSection = {
  heading: 'At closing time',
  steps: [
    'Run the Drain tank program, then switch off.',
    'Rinse the filters and check that the wash and rinse arms turn freely.',
    'Leave the machine open overnight, so that it dries.',
  ],
};

function createProgramSection(programs: Program[]): DocumentSection {
  const rows = programs.map(({ name, durationSec, washTempC, rinseTempC, haccpExempt }) => [
    name,
    `${durationSec} s`,
    ...(haccpExempt ? ['–', '–'] : [`${washTempC} °C`, `${rinseTempC} °C`]),
  ]);
  const header = ['Program', 'Duration', 'Wash', 'Rinse'];
  return { heading: 'Programs', table: { columnWidths: ['*', 90, 90, 90], header, rows } };
}

function createAlarmSection(catalog: ModelCatalog): DocumentSection {
  const rows = catalog.alarms.map(({ code, description, steps }) => [
    code,
    description,
    steps
      .filter((step) => !step.technicianOnly)
      .map((step) => step.text)
      .join(' '),
  ]);
  return {
    heading: 'Alarms',
    paragraph: 'An E code stops the machine. If an alarm returns after these checks, call your technician.',
    table: { columnWidths: [44, 150, '*'], header: ['Code', 'Meaning', 'What to check'], rows },
  };
}

function createMaintenanceSection({ maintenanceInterval }: ModelCatalog): DocumentSection {
  const { days, cycles } = maintenanceInterval;
  return {
    heading: 'Maintenance',
    paragraph:
      `Have the machine serviced every ${days} days or ${cycles?.toLocaleString('en')} cycles, whichever comes ` +
      'first. The technician descales the boiler, replaces the dosing hoses and checks both temperature sensors.',
  };
}

export function createOperatingManual(catalog: ModelCatalog, programs: Program[]): DocumentContent {
  return {
    title: 'Operating manual',
    sections: [
      SAFETY,
      DAILY_USE,
      createProgramSection(programs),
      CLOSING,
      createMaintenanceSection(catalog),
      createAlarmSection(catalog),
    ],
  };
}
