import { BlockList, isIPv6 } from 'node:net';
import { z } from 'zod';
import {
  apnsKeyFileSchema,
  serviceAccountFileSchema,
  tlsCertificateFileSchema,
  tlsKeyFileSchema,
} from './credential-files';
import {
  createUrlSchema,
  databaseUrlSchema,
  directorySchema,
  requiredSettingSchema,
} from './parse-environment';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

const LOOPBACK_ADDRESSES = new BlockList();
LOOPBACK_ADDRESSES.addSubnet('127.0.0.0', 8);
LOOPBACK_ADDRESSES.addAddress('::1', 'ipv6');

const portSchema = z
  .string()
  .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'must be an integer from 0 to 65535')
  .transform(Number);

const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

// A range of /0 would let every client choose its own address and so evade the rate limits.
const trustedProxySchema = z
  .string()
  .refine(
    (list) =>
      list
        .split(/\s*,\s*/)
        .every((range) => addressRangeSchema.safeParse(range).success && !range.endsWith('/0')),
    'must be the IP addresses or CIDR ranges of the proxies, separated by commas, such as 10.0.0.0/24',
  );

const mailFromSchema = requiredSettingSchema.regex(
  /^([^<>\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
  'must have the form service@example.com or Name <service@example.com>',
);

const appleIdSchema = z.string().regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits');

const variablesSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SESSION_SECRET: requiredSettingSchema.min(32, 'must have at least 32 characters'),
  SMTP_URL: createUrlSchema(/^smtps?:\/\/./, 'smtps://user:password@host:465 or smtp://host:587'),
  MAIL_FROM: mailFromSchema,
  DOCUMENTS_DIRECTORY: directorySchema,
  HTTP_HOST: z.string().default('127.0.0.1'),
  HTTP_PORT: portSchema.default(3000),
  MQTT_HOST: z.string().default('127.0.0.1'),
  MQTT_PORT: portSchema.default(1883),
  TLS_CERT_FILE: tlsCertificateFileSchema.optional(),
  TLS_KEY_FILE: tlsKeyFileSchema.optional(),
  HTTP_TRUSTED_PROXY: trustedProxySchema.optional(),
  MQTT_BEHIND_TLS_PROXY: z.stringbool('must be true or false').default(false),
  APNS_KEY_FILE: apnsKeyFileSchema.optional(),
  APNS_KEY_ID: appleIdSchema.optional(),
  APNS_TEAM_ID: appleIdSchema.optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_ENVIRONMENT: z
    .enum(['production', 'development'], 'must be production or development')
    .default('production'),
  FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema.optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
});

export type Variables = z.output<typeof variablesSchema>;
type Context = z.RefinementCtx<Variables>;

const VARIABLE_GROUPS: (keyof Variables)[][] = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'],
];

function isLoopbackHost(host: string): boolean {
  return host === 'localhost' || LOOPBACK_ADDRESSES.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');
}

function addIssue(context: Context, name: keyof Variables, message: string): void {
  context.addIssue({ code: 'custom', path: [name], message });
}

function checkGroupsAreComplete(variables: Variables, context: Context): void {
  for (const names of VARIABLE_GROUPS) {
    const setName = names.find((name) => variables[name] !== undefined);
    if (setName === undefined) continue;
    for (const name of names.filter((name) => variables[name] === undefined))
      addIssue(context, name, `is required when ${setName} is set`);
  }
}

function checkKeyMatchesCertificate({ TLS_CERT_FILE, TLS_KEY_FILE }: Variables, context: Context): void {
  if (TLS_CERT_FILE && TLS_KEY_FILE && !TLS_CERT_FILE.certificate.checkPrivateKey(TLS_KEY_FILE.key))
    addIssue(context, 'TLS_KEY_FILE', 'does not match the first certificate in TLS_CERT_FILE');
}

function checkListenersAreEncrypted(variables: Variables, context: Context): void {
  if (variables.TLS_CERT_FILE !== undefined) return;
  const listeners = [
    { hostName: 'HTTP_HOST', proxyName: 'HTTP_TRUSTED_PROXY' },
    { hostName: 'MQTT_HOST', proxyName: 'MQTT_BEHIND_TLS_PROXY' },
  ] as const;
  for (const { hostName, proxyName } of listeners) {
    if (isLoopbackHost(variables[hostName]) || variables[proxyName]) continue;
    addIssue(
      context,
      hostName,
      `${variables[hostName]} is not a loopback address, so it requires TLS_CERT_FILE and TLS_KEY_FILE, ` +
        `or ${proxyName} if a proxy terminates TLS`,
    );
  }
}

export const environmentSchema = variablesSchema
  .superRefine(checkGroupsAreComplete)
  .superRefine(checkKeyMatchesCertificate)
  .superRefine(checkListenersAreEncrypted);
