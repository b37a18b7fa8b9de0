export { ThresholdsScreen as default } from '../../../../../features/haccp/thresholds-screen';
