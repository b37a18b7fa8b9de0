export { CorrectiveActionScreen as default } from '../../../../../../features/haccp/corrective-action-screen';
