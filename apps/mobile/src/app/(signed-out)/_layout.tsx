export { SignedOutLayout as default } from '../../features/navigation/signed-out-layout';

export const unstable_settings = { anchor: 'sign-in' };
