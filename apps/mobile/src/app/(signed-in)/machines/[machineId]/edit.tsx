export { EditMachineScreen as default } from '../../../../features/machine-settings/edit-machine-screen';
