export { ParameterHistoryScreen as default } from '../../../../features/parameters/parameter-history-screen';
