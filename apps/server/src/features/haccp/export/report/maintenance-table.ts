import type { MaintenanceKind } from '@dishwasher/domain/maintenance/maintenance-schemas';
import { formatAuthorName } from '../export-formats';
import type { Table } from './draw-table';
import type { Report } from './load-report';
import { formatDay } from './report-formats';

const KIND_LABELS: Record<MaintenanceKind, string> = { ordinary: 'Ordinary', extraordinary: 'Extraordinary' };

export function createMaintenanceTable({ maintenanceLogs }: Report): Table {
  return {
    title: 'Maintenance',
    description: 'Work that technicians logged for this machine.',
    emptyText: 'No maintenance was logged in this period.',
    columns: [
      { header: 'Day', width: 64 },
      { header: 'Type', width: 72 },
      { header: 'Technician', width: 88 },
      { header: 'Work done', width: 287 },
    ],
    rows: maintenanceLogs.map(({ doneOn, kind, technicianName, notes, alarmCodes }) => [
      { text: formatDay(doneOn) },
      { text: KIND_LABELS[kind] },
      { text: formatAuthorName(technicianName) },
      { text: notes, detail: alarmCodes.length > 0 ? `Related alarms: ${alarmCodes.join(', ')}` : undefined },
    ]),
  };
}
