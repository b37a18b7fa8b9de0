import type { ApnsSettings } from '../adapters/apns-notifier';
import type { PushSettings } from '../adapters/push-notifier';
import type { SmtpSettings } from '../adapters/smtp-mailer';
import type { ListenAddresses } from '../build-server';
import type { ServerConfig } from '../dependencies';
import { environmentSchema, type Variables } from './environment-schema';
import { parseEnvironment } from './parse-environment';

interface Settings {
  config: ServerConfig;
  listeners: ListenAddresses;
  smtp: SmtpSettings;
  push: PushSettings;
  logLevel: string;
}

function getApnsSettings({
  APNS_KEY_FILE: signingKey,
  APNS_KEY_ID: keyId,
  APNS_TEAM_ID: teamId,
  APNS_BUNDLE_ID: bundleId,
  APNS_ENVIRONMENT: environment,
}: Variables): ApnsSettings | undefined {
  if (!signingKey || !keyId || !teamId || !bundleId) return undefined;
  return { signingKey, keyId, teamId, bundleId, environment };
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = parseEnvironment(environmentSchema, environment);
  const { TLS_CERT_FILE, TLS_KEY_FILE } = variables;
  return {
    config: {
      databaseUrl: variables.DATABASE_URL,
      sessionSecret: variables.SESSION_SECRET,
      documentsDirectory: variables.DOCUMENTS_DIRECTORY,
      tls: TLS_CERT_FILE && TLS_KEY_FILE && { cert: TLS_CERT_FILE.pem, key: TLS_KEY_FILE.pem },
      trustedProxy: variables.HTTP_TRUSTED_PROXY,
    },
    listeners: {
      httpHost: variables.HTTP_HOST,
      httpPort: variables.HTTP_PORT,
      mqttHost: variables.MQTT_HOST,
      mqttPort: variables.MQTT_PORT,
    },
    smtp: { url: variables.SMTP_URL, from: variables.MAIL_FROM },
    push: { apns: getApnsSettings(variables), fcm: variables.FCM_SERVICE_ACCOUNT_FILE },
    logLevel: variables.LOG_LEVEL,
  };
}
