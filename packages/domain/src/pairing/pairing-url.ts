import { type PairingLabel, pairingLabelSchema } from './pairing-schemas';

const PAIRING_URL_PREFIX = 'dishwasher-remote://pair?';

/** Returns the content of a machine's QR label. */
export function formatPairingUrl({ serial, code }: PairingLabel): string {
  return `${PAIRING_URL_PREFIX}${new URLSearchParams({ serial, code }).toString()}`;
}

/** Returns null if `text` is not the content of a machine's QR label. */
export function parsePairingUrl(text: string): PairingLabel | null {
  if (!text.startsWith(PAIRING_URL_PREFIX)) return null;
  const query = new URLSearchParams(text.slice(PAIRING_URL_PREFIX.length));
  return pairingLabelSchema.safeParse({ serial: query.get('serial'), code: query.get('code') }).data ?? null;
}
