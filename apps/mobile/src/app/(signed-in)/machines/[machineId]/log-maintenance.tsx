export { LogMaintenanceScreen as default } from '../../../../features/maintenance/log-maintenance-screen';
