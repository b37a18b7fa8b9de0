import type { Machine } from '@dishwasher/domain/machines/machine-schemas';

type Site = Pick<Machine, 'siteName' | 'siteAddress' | 'siteLat' | 'siteLng' | 'timeZone'>;

/** Returns null unless all `machines` are at one site. A guess among several could record the wrong time zone. */
export function getCommonSite(machines: Site[]): Site | null {
  const [firstMachine] = machines;
  if (firstMachine === undefined) return null;
  const { siteName, siteAddress, siteLat, siteLng, timeZone } = firstMachine;
  const isShared = machines.every(
    (machine) => machine.siteName === siteName && machine.timeZone === timeZone,
  );
  return isShared ? { siteName, siteAddress, siteLat, siteLng, timeZone } : null;
}
