export { StatusScreen as default } from '../../../../../features/machines/status-screen';
