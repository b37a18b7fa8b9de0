import { formatNumber } from '../../format/numbers';

const KILOBYTE = { byteCount: 1000, symbol: 'kB', fractionDigitCount: 0 };
const MEGABYTE = { byteCount: 1_000_000, symbol: 'MB', fractionDigitCount: 1 };

/** Returns `240 kB`, or with `receivedByteCount` `1.4 of 3.1 MB`. */
export function formatFileSize(sizeBytes: number, receivedByteCount?: number): string {
  const unit = sizeBytes < MEGABYTE.byteCount ? KILOBYTE : MEGABYTE;
  const formatAmount = (byteCount: number): string =>
    formatNumber(byteCount / unit.byteCount, unit.fractionDigitCount);
  const size = `${formatAmount(sizeBytes)}\u00a0${unit.symbol}`;
  return receivedByteCount === undefined ? size : `${formatAmount(receivedByteCount)} of ${size}`;
}
