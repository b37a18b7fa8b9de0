import { createHash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH } from '@dishwasher/domain/pairing/pairing-schemas';

/** Returns a normalized code, without hyphens. */
export function generatePairingCode(): string {
  const generateCharacter = (): string =>
    PAIRING_CODE_ALPHABET.charAt(randomInt(PAIRING_CODE_ALPHABET.length));
  return Array.from({ length: PAIRING_CODE_LENGTH }, generateCharacter).join('');
}

export function generateMachineSecret(): string {
  return randomBytes(32).toString('hex');
}

/** The secrets are random, so a fast hash suffices. Argon2 would stall a fleet's reconnection. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function isSecretValid(secret: string, secretHash: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(secret)), Buffer.from(secretHash));
}
