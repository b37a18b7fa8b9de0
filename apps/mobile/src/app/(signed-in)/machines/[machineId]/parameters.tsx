export { ParametersScreen as default } from '../../../../features/parameters/parameters-screen';
