import { z } from 'zod';
import { createTextSchema, idSchema, timeSchema } from '../api/field-schemas';
import { notificationTemplateSchema } from '../notifications/notification-schemas';
import { temperatureUnitSchema } from '../units/temperature';

const roleSchema = z.enum(['manager', 'service']);
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .regex(z.regexes.email, 'Enter a valid e-mail address.');

const newPasswordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(256, 'Use at most 256 characters.');
const currentPasswordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(256, 'Use at most 256 characters.');
const nameSchema = createTextSchema(100).min(1, 'Enter your name.');
const companySchema = createTextSchema(100).min(1, 'Enter your company.');

const oneTimeCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail.');

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  company: z.string(),
  certificationNo: z.string().nullable(),
  isEmailVerified: z.boolean(),
  temperatureUnit: temperatureUnitSchema,
  disabledPushTemplates: z.array(notificationTemplateSchema),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const registrationSchema = z
  .object({
    name: nameSchema,
    email: emailSchema,
    password: newPasswordSchema,
    role: roleSchema,
    company: companySchema,
    certificationNo: createTextSchema(60).nullish(),
  })
  .refine(({ role, certificationNo }) => role !== 'service' || Boolean(certificationNo), {
    path: ['certificationNo'],
    error: 'Enter your certification number.',
  });
export type Registration = z.infer<typeof registrationSchema>;

export const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const profileUpdateSchema = z
  .object({
    name: nameSchema,
    company: companySchema,
    temperatureUnit: temperatureUnitSchema,
    disabledPushTemplates: z.array(notificationTemplateSchema).max(notificationTemplateSchema.options.length),
  })
  .partial();

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const passwordResetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema,
  newPassword: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const emailVerificationSchema = z.object({ code: oneTimeCodeSchema });

export const accountDeletionSchema = z.object({ password: currentPasswordSchema });
