import type { Role } from '@dishwasher/domain/accounts/account-schemas';
import type {
  NotificationKind,
  NotificationTemplate,
  PushToken,
} from '@dishwasher/domain/notifications/notification-schemas';
import type { TemperatureUnit } from '@dishwasher/domain/units/temperature';
import type { Generated } from 'kysely';

export interface UsersTable {
  id: Generated<string>;
  /** Null between the deletion request and the purge, which frees the address. */
  email: string | null;
  passwordHash: string;
  name: string;
  role: Role;
  company: string;
  certificationNo: string | null;
  isEmailVerified: Generated<boolean>;
  temperatureUnit: Generated<TemperatureUnit>;
  disabledPushTemplates: Generated<NotificationTemplate[]>;
  createdAt: Date;
  deletionRequestedAt: Date | null;
}

export interface SessionsTable {
  id: Generated<string>;
  userId: string;
  lastUsedAt: Date;
  pushPlatform: PushToken['platform'] | null;
  pushToken: string | null;
}

export type CodePurpose = 'passwordReset' | 'emailVerification';

export interface OneTimeCodesTable {
  userId: string;
  purpose: CodePurpose;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export interface RateLimitsTable {
  key: string;
  attemptCount: number;
  expiresAt: Date;
}

export interface NotificationsTable {
  id: Generated<string>;
  sequence: Generated<number>;
  userId: string;
  template: NotificationTemplate;
  kind: NotificationKind;
  title: string;
  body: string | null;
  machineId: string | null;
  alarmId: string | null;
  cycleId: string | null;
  invitationId: string | null;
  createdAt: Date;
  readAt: Date | null;
}
