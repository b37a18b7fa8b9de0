import { IANAZone, Info, type Zone } from 'luxon';

const DAY_MS = 86_400_000;
const MAX_CACHED_DAYS = 1000;

/** Luxon asks Intl for every offset, which would take a third of an export's time. */
class CachingZone extends IANAZone {
  private readonly offsetsByDayIndex = new Map<number, number>();

  /** No zone changes its offset twice in a day, so equal offsets at both ends of a UTC day hold throughout. */
  override offset(timeMs: number): ReturnType<IANAZone['offset']> {
    const dayIndex = Math.floor(timeMs / DAY_MS);
    const offset = this.getOffsetAtDayStart(dayIndex);
    return offset === this.getOffsetAtDayStart(dayIndex + 1) ? offset : super.offset(timeMs);
  }

  private getOffsetAtDayStart(dayIndex: number): number {
    if (this.offsetsByDayIndex.size > MAX_CACHED_DAYS) this.offsetsByDayIndex.clear();
    const offset = this.offsetsByDayIndex.get(dayIndex) ?? super.offset(dayIndex * DAY_MS);
    this.offsetsByDayIndex.set(dayIndex, offset);
    return offset;
  }
}

const zonesByName = new Map<string, Zone>([['UTC', Info.normalizeZone('UTC')]]);

export function getZone(timeZone: string): Zone {
  const zone = zonesByName.get(timeZone) ?? new CachingZone(timeZone);
  zonesByName.set(timeZone, zone);
  return zone;
}
