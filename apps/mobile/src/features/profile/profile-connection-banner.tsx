import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { ConnectionBanner } from '../../shared/connection-banner';

export function ProfileConnectionBanner(): ReactElement | null {
  // The session holds the user, so this query supplies only the time for the banner.
  const { dataUpdatedAt } = useApiQuery('profile', accountEndpoints.getProfile, {});
  return dataUpdatedAt > 0 ? <ConnectionBanner dataUpdatedAt={dataUpdatedAt} /> : null;
}
