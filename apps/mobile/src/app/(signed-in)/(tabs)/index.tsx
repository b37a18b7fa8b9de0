export { MachineListScreen as default } from '../../../features/machines/machine-list-screen';
