import { describe, expect, test, vi } from 'vitest';
import {
  createManager,
  createTechnician,
  listEmails,
  listInboxTitles,
  listPushes,
  registerPushToken,
  signInAgain,
} from '../support/accounts';
import { createMachineWithTechnician, createPairedMachine } from '../support/machines';
import { CRITICAL_ALARM, WARNING_ALARM } from '../support/messages';
import { mailer, notifier, queryRows, waitForJobs } from '../support/test-server';

describe('push', () => {
  async function createPushContext() {
    const { owner, machine } = await createPairedMachine();
    const pushToken = await registerPushToken(owner);
    return {
      owner,
      pushToken,
      raiseAlarm: (alarm = CRITICAL_ALARM) => machine.publishTelemetry({ alarms: [alarm] }),
    };
  }

  test('reaches both phones of a user', async () => {
    const { owner, pushToken, raiseAlarm } = await createPushContext();
    const secondToken = await registerPushToken(await signInAgain(owner));
    await raiseAlarm();
    expect([(await listPushes(pushToken)).length, (await listPushes(secondToken)).length]).toEqual([1, 1]);
  });

  test('stops at sign-out', async () => {
    const { owner, pushToken, raiseAlarm } = await createPushContext();
    await owner.post('/auth/sign-out');
    await raiseAlarm();
    expect(await listPushes(pushToken)).toEqual([]);
  });

  test('stops when another user registers the same phone', async () => {
    const { pushToken, raiseAlarm } = await createPushContext();
    await registerPushToken(await createManager(), pushToken);
    await raiseAlarm();
    expect(await listPushes(pushToken)).toEqual([]);
  });

  test('simultaneous registrations of one token all succeed', async () => {
    const manager = await createManager();
    const sessions = await Promise.all(Array.from({ length: 6 }, () => signInAgain(manager)));
    const responses = await Promise.all(
      sessions.map((session) => session.put('/me/push-token', { platform: 'ios', token: 'shared-token' })),
    );
    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204, 204]);
  });

  test('a disabled template still reaches the inbox', async () => {
    const { owner, pushToken, raiseAlarm } = await createPushContext();
    await owner.patch('/me', { disabledPushTemplates: ['alarm'] });
    await raiseAlarm();
    expect([await listPushes(pushToken), await listInboxTitles(owner)]).toEqual([
      [],
      ['The machine reports E21'],
    ]);
  });

  test('drops a token that is reported as unregistered', async () => {
    const { pushToken, raiseAlarm } = await createPushContext();
    vi.spyOn(notifier, 'sendPush').mockResolvedValueOnce('unregistered');
    await raiseAlarm();
    await waitForJobs();
    await raiseAlarm(WARNING_ALARM);
    expect(await listPushes(pushToken)).toEqual([]);
  });

  test('a waiting push is cancelled by revocation', async () => {
    const { owner, machine, technician, invitationId } = await createMachineWithTechnician();
    const pushToken = await registerPushToken(technician);
    notifier.isFailing = true;
    await machine.publishTelemetry({ alarms: [CRITICAL_ALARM] });
    await owner.delete(`${machine.path}/invitations/${invitationId}`);
    notifier.isFailing = false;
    expect(await listPushes(pushToken)).toEqual([]);
  });
});

test('with SMTP and push down the inbox gets its record, and both are delivered after they return', async () => {
  const { owner, machine } = await createPairedMachine();
  const technician = await createTechnician();
  const pushToken = await registerPushToken(technician);
  mailer.isFailing = true;
  notifier.isFailing = true;

  await owner.post(`${machine.path}/invitations`, { email: technician.email });
  await expect.poll(() => queryRows(`select name from pgboss.job where state = 'retry'`)).toHaveLength(2);
  expect(await listInboxTitles(technician)).toEqual(['Harbour Bistro invited you']);
  mailer.isFailing = false;
  notifier.isFailing = false;

  expect([(await listEmails(technician.email)).length, (await listPushes(pushToken)).length]).toEqual([1, 1]);
});

describe('inbox', () => {
  async function createInbox() {
    const { owner, machine } = await createPairedMachine();
    await machine.publishTelemetry({ alarms: [CRITICAL_ALARM, WARNING_ALARM] });
    const { body } = await owner.get('/notifications');
    const countUnread = async () => (await owner.get('/notifications/unread-count')).body.unreadCount;
    return { owner, notificationIds: [body.items[0].id], countUnread };
  }

  test('marks the given notifications as read', async () => {
    const { owner, notificationIds, countUnread } = await createInbox();
    await owner.post('/notifications/read', { notificationIds });
    expect(await countUnread()).toBe(1);
  });

  test('marks all as read', async () => {
    const { owner, countUnread } = await createInbox();
    await owner.post('/notifications/read', {});
    expect(await countUnread()).toBe(0);
  });

  test('another user cannot mark them', async () => {
    const { notificationIds, countUnread } = await createInbox();
    await (await createManager()).post('/notifications/read', { notificationIds });
    expect(await countUnread()).toBe(2);
  });
});
