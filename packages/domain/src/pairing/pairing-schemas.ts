import { z } from 'zod';
import { siteSettingsSchema } from '../machines/machine-schemas';

export const PAIRING_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const PAIRING_CODE_LENGTH = 12;

/** A serial is also an MQTT topic level, so it excludes `/`, `+` and `#`. */
export const serialSchema = z
  .string()
  .trim()
  .toUpperCase()
  .min(1, { error: 'Enter the serial number.', abort: true })
  .regex(/^[A-Z0-9][A-Z0-9._-]{0,39}$/, 'Use up to 40 letters, digits, dots, hyphens or underscores.');

/** Removes separators and applies Crockford's base32 aliases: O is 0; I and L are 1. */
export function normalizePairingCode(code: string): string {
  return code
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns a normalized code as `XXXX-XXXX-XXXX`. */
export function formatPairingCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export const pairingLabelSchema = z.object({
  serial: serialSchema,
  code: z.string().max(100).overwrite(normalizePairingCode).min(1, 'Enter the pairing code.'),
});
export type PairingLabel = z.infer<typeof pairingLabelSchema>;

export const pairingRequestSchema = siteSettingsSchema.safeExtend(pairingLabelSchema.shape);
export type PairingRequest = z.infer<typeof pairingRequestSchema>;
