import { z } from 'zod';
import { idSchema, timeSchema } from '../api/field-schemas';

export const notificationTemplateSchema = z.enum([
  'alarm',
  'commandResult',
  'haccpFailure',
  'invitation',
  'thresholdChange',
  'maintenanceDue',
]);
export type NotificationTemplate = z.infer<typeof notificationTemplateSchema>;

/** A subdivision of the templates. It selects the icon in the inbox and the screen that a tap opens. */
const notificationKindSchema = z.enum([
  'criticalAlarm',
  'warningAlarm',
  'infoAlarm',
  'commandAccepted',
  'commandRejected',
  'commandExpired',
  'parametersChanged',
  'parametersNotChanged',
  'haccpFailure',
  'invitation',
  'thresholdChange',
  'maintenanceDue',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  template: notificationTemplateSchema,
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string().nullable(),
  machineId: idSchema.nullable(),
  machineNickname: z.string().nullable(),
  alarmId: idSchema.nullable(),
  cycleId: idSchema.nullable(),
  createdAt: timeSchema,
  readAt: timeSchema.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** The custom data of a push message. `userId` is the recipient. */
export const pushDataSchema = notificationSchema
  .pick({ template: true, kind: true, machineId: true, alarmId: true, cycleId: true })
  .extend({ notificationId: idSchema, userId: idSchema });
export type PushData = z.infer<typeof pushDataSchema>;

export const pushTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z
    .string()
    .max(1024)
    .regex(/^[\w:.-]+$/, 'Use the device token from APNs or FCM.'),
});
export type PushToken = z.infer<typeof pushTokenSchema>;
