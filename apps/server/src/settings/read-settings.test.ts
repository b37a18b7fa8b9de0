import { expect, test } from 'vitest';
import { createCertificate, createSigningKeys } from '../../../../test/support/pem-credentials';
import { writeTemporaryFile } from '../../../../test/support/temporary-files';
import { readSettings } from './read-settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://user:password@localhost/dishwasher',
  SESSION_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Dishwasher Remote <service@example.com>',
  DOCUMENTS_DIRECTORY: '/var/lib/documents',
};

const certificate = await createCertificate();

function readSettingsWith(variables: Record<string, string>) {
  return readSettings({ ...REQUIRED_VARIABLES, ...variables });
}

function createTlsVariables(key = certificate.key) {
  return {
    TLS_CERT_FILE: writeTemporaryFile('cert.pem', certificate.cert),
    TLS_KEY_FILE: writeTemporaryFile('key.pem', key),
  };
}

test('listens on loopback by default', () => {
  expect(readSettingsWith({}).listeners).toEqual({
    httpHost: '127.0.0.1',
    httpPort: 3000,
    mqttHost: '127.0.0.1',
    mqttPort: 1883,
  });
});

test('names every missing setting in one message', () => {
  expect(() => readSettings({})).toThrow(
    'invalid settings in the environment or .env: DATABASE_URL is required; SESSION_SECRET is required; ' +
      'SMTP_URL is required; MAIL_FROM is required; DOCUMENTS_DIRECTORY is required',
  );
});

test('treats an empty variable as unset', () => {
  expect(readSettingsWith({ HTTP_PORT: ' ' }).listeners.httpPort).toBe(3000);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/dishwasher', 'must have the form postgres://'],
  ['SESSION_SECRET', 'x'.repeat(31), 'must have at least 32 characters'],
  ['SMTP_URL', 'localhost:25', 'must have the form smtps://'],
  ['MAIL_FROM', 'Dishwasher Remote', 'must have the form service@example.com'],
  ['HTTP_PORT', '65536', 'must be an integer from 0 to 65535'],
  ['MQTT_PORT', '18.83', 'must be an integer from 0 to 65535'],
  ['HTTP_TRUSTED_PROXY', 'true', 'must be the IP addresses or CIDR ranges'],
  ['HTTP_TRUSTED_PROXY', '0.0.0.0/0', 'must be the IP addresses or CIDR ranges'],
  ['MQTT_BEHIND_TLS_PROXY', 'maybe', 'must be true or false'],
  ['LOG_LEVEL', 'verbose', 'must be one of fatal, error'],
  ['TLS_CERT_FILE', '/missing/cert.pem', 'cannot be read (ENOENT'],
  ['HTTP_HOST', '0.0.0.0', '0.0.0.0 is not a loopback address'],
  ['MQTT_HOST', '::', ':: is not a loopback address'],
  ['HTTP_HOST', '127.0.0.1.example.com', '127.0.0.1.example.com is not a loopback address'],
])('refuses %s=%s', (name, value, expectedMessage) => {
  expect(() => readSettingsWith({ [name]: value })).toThrow(`${name} ${expectedMessage}`);
});

test.each(['localhost', '127.0.0.2', '::1'])('accepts the loopback host %s without TLS', (host) => {
  expect(readSettingsWith({ HTTP_HOST: host }).listeners.httpHost).toBe(host);
});

test('accepts public hosts with TLS', () => {
  const { config } = readSettingsWith({
    HTTP_HOST: '0.0.0.0',
    MQTT_HOST: '0.0.0.0',
    ...createTlsVariables(),
  });

  expect(config.tls).toEqual({ cert: Buffer.from(certificate.cert), key: Buffer.from(certificate.key) });
});

test('accepts public hosts behind proxies', () => {
  const { config } = readSettingsWith({
    HTTP_HOST: '0.0.0.0',
    MQTT_HOST: '0.0.0.0',
    HTTP_TRUSTED_PROXY: '10.0.0.0/24, ::1',
    MQTT_BEHIND_TLS_PROXY: 'true',
  });

  expect(config.trustedProxy).toBe('10.0.0.0/24, ::1');
});

test('refuses a public MQTT host when only HTTP has a proxy', () => {
  expect(() => readSettingsWith({ MQTT_HOST: '0.0.0.0', HTTP_TRUSTED_PROXY: '10.0.0.1' })).toThrow(
    'or MQTT_BEHIND_TLS_PROXY if a proxy terminates TLS',
  );
});

test('refuses a key that does not match the certificate', () => {
  const variables = createTlsVariables(createSigningKeys('ec').privateKeyPem);

  expect(() => readSettingsWith(variables)).toThrow('TLS_KEY_FILE does not match the first certificate');
});

test('refuses incomplete APNs settings', () => {
  expect(() => readSettingsWith({ APNS_KEY_ID: 'KEY1234567' })).toThrow(
    'APNS_KEY_FILE is required when APNS_KEY_ID is set',
  );
});

test('reads the APNs settings', () => {
  const { privateKeyPem } = createSigningKeys('ec');

  const { push } = readSettingsWith({
    APNS_KEY_FILE: writeTemporaryFile('key.p8', privateKeyPem),
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_BUNDLE_ID: 'com.example.app',
  });

  expect(push.apns).toEqual({
    signingKey: privateKeyPem,
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
    bundleId: 'com.example.app',
    environment: 'production',
  });
});

test('reads the FCM service account', () => {
  const { privateKeyPem } = createSigningKeys('rsa');
  const account = { project_id: 'project-1', client_email: 'push@example.com', private_key: privateKeyPem };

  const { push } = readSettingsWith({
    FCM_SERVICE_ACCOUNT_FILE: writeTemporaryFile('account.json', JSON.stringify(account)),
  });

  expect(push.fcm).toEqual({
    projectId: 'project-1',
    clientEmail: 'push@example.com',
    privateKey: privateKeyPem,
  });
});

test('refuses the app’s google-services.json as the service account', () => {
  const filePath = writeTemporaryFile(
    'google-services.json',
    '{"project_info": {"project_id": "project-1"}}',
  );

  expect(() => readSettingsWith({ FCM_SERVICE_ACCOUNT_FILE: filePath })).toThrow(
    'FCM_SERVICE_ACCOUNT_FILE must name a file with a service account key',
  );
});
