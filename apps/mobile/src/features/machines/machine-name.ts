import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import { joinParts } from '../../format/numbers';

/** Returns `Main kitchen · Harbour Bistro`. */
export function formatMachineName({ nickname, siteName }: Machine): string {
  return joinParts(nickname, siteName);
}
