import type { PermissionStatus } from '../../apps/mobile/src/device/device';
import type { PermissionName, PhoneState } from './phone-state';
import type { Store } from './store';

export function setPermission(
  state: Store<PhoneState>,
  name: PermissionName,
  status: PermissionStatus,
): void {
  state.setState({ permissions: { ...state.getState().permissions, [name]: status } });
}

export function requestPermission(state: Store<PhoneState>, name: PermissionName): Promise<PermissionStatus> {
  const { permissions, promptAnswers } = state.getState();
  if (permissions[name] === 'undetermined') setPermission(state, name, promptAnswers[name]);
  return Promise.resolve(state.getState().permissions[name]);
}
