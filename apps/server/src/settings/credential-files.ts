import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { FcmSettings } from '../adapters/fcm-notifier';
import { getErrorMessage } from './operator-error';

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

/** Reads the file that a setting names. An error of `parseContent` is dropped, since it may quote a key. */
function createFileSchema<Value>(
  expectedContent: string,
  parseContent: (content: Buffer) => Value,
): z.ZodType<Value, string> {
  return z
    .string()
    .transform((path, context) => {
      try {
        return readFileSync(path);
      } catch (error) {
        context.addIssue(`cannot be read (${getErrorMessage(error)})`);
        return z.NEVER;
      }
    })
    .transform((content, context) => {
      try {
        return parseContent(content);
      } catch {
        context.addIssue(`must name a file with ${expectedContent}`);
        return z.NEVER;
      }
    });
}

export const tlsCertificateFileSchema = createFileSchema('a PEM certificate chain', (pem) => ({
  pem,
  certificate: new X509Certificate(pem.toString()),
}));

export const tlsKeyFileSchema = createFileSchema('an unencrypted PEM private key', (pem) => ({
  pem,
  key: createPrivateKey(pem),
}));

export const apnsKeyFileSchema = createFileSchema('an APNs signing key (.p8)', (pem) => {
  const keyType = createPrivateKey(pem).asymmetricKeyType;
  if (keyType !== 'ec') throw new Error(`key type is ${keyType}, expected ec`);
  return pem.toString();
});

export const serviceAccountFileSchema = createFileSchema(
  'a service account key (JSON with project_id, client_email and private_key)',
  (json): FcmSettings => {
    const account = serviceAccountSchema.parse(JSON.parse(json.toString()));
    return {
      projectId: account.project_id,
      clientEmail: account.client_email,
      privateKey: createPrivateKey(account.private_key).export({ type: 'pkcs8', format: 'pem' }).toString(),
    };
  },
);
