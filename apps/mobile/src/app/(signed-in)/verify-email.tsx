export { VerifyEmailScreen as default } from '../../features/team/verify-email-screen';
