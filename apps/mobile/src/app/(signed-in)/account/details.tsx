export { AccountDetailsScreen as default } from '../../../features/profile/account-details-screen';
