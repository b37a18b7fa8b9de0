export { MachineTabsLayout as default } from '../../../../../features/machines/machine-tabs-layout';
