import { getNotificationTarget } from './notification-target';

test.each([
  ['criticalAlarm', '/machines/M1/alarms'],
  ['warningAlarm', '/machines/M1/alarms'],
  ['infoAlarm', '/machines/M1/alarms'],
  ['commandAccepted', '/machines/M1'],
  ['commandRejected', '/machines/M1'],
  ['commandExpired', '/machines/M1'],
  ['parametersChanged', '/machines/M1/parameter-history'],
  ['parametersNotChanged', '/machines/M1/parameters'],
  ['haccpFailure', '/machines/M1/cycles/C1'],
  ['thresholdChange', '/machines/M1/thresholds'],
  ['maintenanceDue', '/machines/M1/maintenance'],
  ['invitation', '/'],
] as const)('kind %s opens %s', (kind, expectedPath) => {
  expect(getNotificationTarget({ kind, machineId: 'M1', cycleId: 'C1' })).toBe(expectedPath);
});

test('a notification without a machine opens the machine list', () => {
  expect(getNotificationTarget({ kind: 'criticalAlarm', machineId: null, cycleId: null })).toBe('/');
});
