export { HaccpScreen as default } from '../../../../../features/haccp/haccp-screen';
