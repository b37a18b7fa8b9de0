import type { Notification } from '@dishwasher/domain/notifications/notification-schemas';

export type NotificationSubject = Pick<Notification, 'kind' | 'machineId' | 'cycleId'>;

export const MACHINE_LIST_PATH = '/';

/** Returns the path of the screen that a notification opens. */
export function getNotificationTarget({ kind, machineId, cycleId }: NotificationSubject): string {
  if (kind === 'invitation' || machineId === null) return MACHINE_LIST_PATH;
  const machinePath = `/machines/${machineId}`;
  switch (kind) {
    case 'criticalAlarm':
    case 'warningAlarm':
    case 'infoAlarm':
      return `${machinePath}/alarms`;
    case 'commandAccepted':
    case 'commandRejected':
    case 'commandExpired':
      return machinePath;
    case 'parametersChanged':
      return `${machinePath}/parameter-history`;
    case 'parametersNotChanged':
      return `${machinePath}/parameters`;
    case 'haccpFailure':
      return cycleId === null ? `${machinePath}/haccp` : `${machinePath}/cycles/${cycleId}`;
    case 'thresholdChange':
      return `${machinePath}/thresholds`;
    case 'maintenanceDue':
      return `${machinePath}/maintenance`;
  }
}
