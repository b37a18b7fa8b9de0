export { SignedInLayout as default } from '../../features/navigation/signed-in-layout';

export const unstable_settings = { anchor: '(tabs)' };
