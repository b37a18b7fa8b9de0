import type { Machine, SiteSettings } from '@dishwasher/domain/machines/machine-schemas';

export interface MachineSettings extends Pick<
  Machine,
  'kind' | 'model' | 'modelName' | 'serial' | 'firmwareVersion'
> {
  /** The fields that the owner can edit. */
  site: Pick<Machine, keyof SiteSettings>;
}

/** Selects the fields that telemetry does not change. */
export function selectMachineSettings(machine: Machine): MachineSettings {
  const { kind, model, modelName, serial, firmwareVersion } = machine;
  const { nickname, siteName, siteLat, siteLng, siteAddress, timeZone } = machine;
  const site = { nickname, siteName, siteLat, siteLng, siteAddress, timeZone };
  return { kind, model, modelName, serial, firmwareVersion, site };
}
