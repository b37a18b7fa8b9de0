export { CycleScreen as default } from '../../../../../../features/haccp/cycle-screen';
