import type { PushMessage } from '@dishwasher/server/adapters/notifier';

export function buildPushMessage(platform: 'ios' | 'android'): PushMessage {
  return {
    pushToken: { platform, token: 'device-token-1' },
    title: 'Hood "1"',
    body: 'Boiler is not heating',
    data: {
      template: 'alarm',
      kind: 'criticalAlarm',
      notificationId: 'notification-1',
      userId: 'user-1',
      machineId: 'machine-1',
      alarmId: 'alarm-1',
      cycleId: null,
    },
  };
}
