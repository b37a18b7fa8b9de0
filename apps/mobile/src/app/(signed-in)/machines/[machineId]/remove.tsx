export { RemoveMachineScreen as default } from '../../../../features/machine-settings/remove-machine-screen';
