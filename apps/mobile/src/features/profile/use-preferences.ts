import { accountEndpoints } from '@dishwasher/domain/accounts/account-endpoints';
import type { User } from '@dishwasher/domain/accounts/account-schemas';
import { useRuntime } from '../../api/runtime-context';
import { updateSessionUser } from '../../api/session';
import { useApiMutation } from '../../api/use-api-mutation';
import { useUser } from '../../api/user-context';
import { useShowError } from '../../shared/use-show-error';

type Preferences = Pick<User, 'temperatureUnit' | 'disabledPushTemplates'>;

/** Settings that save on change. A new value shows at once, and reverts with a message if the save fails. */
export function usePreferences(): [Preferences, (change: Partial<Preferences>) => void] {
  const runtime = useRuntime();
  const user = useUser();
  const showError = useShowError();
  const update = useApiMutation(accountEndpoints.updateProfile, {
    isSilent: true,
    onSuccess: (updatedUser) => updateSessionUser(runtime, updatedUser),
    onError: showError,
  });
  const preferences = update.isPending ? { ...user, ...update.variables.body } : user;
  return [preferences, (body) => update.mutate({ body })];
}
