import { compareVersions, validate } from 'compare-versions';

export function isValidVersion(version: string): boolean {
  return validate(version);
}

/** Compares numerically, so 1.10 is newer than 1.9. An unparsable installed version offers no update. */
export function isUpdateAvailable(installedVersion: string | null, latestVersion: string | null): boolean {
  if (installedVersion === null || latestVersion === null || !isValidVersion(installedVersion)) return false;
  return compareVersions(latestVersion, installedVersion) > 0;
}

export function sortByVersionDescending<Item extends { version: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => compareVersions(second.version, first.version));
}
