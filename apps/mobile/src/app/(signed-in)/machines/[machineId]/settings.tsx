export { MachineSettingsScreen as default } from '../../../../features/machine-settings/machine-settings-screen';
