export { PasswordResetScreen as default } from '../../features/password-reset/password-reset-screen';
