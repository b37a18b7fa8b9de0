import type { ReactElement } from 'react';
import type { PermissionName } from '../../../fake-device/phone-state';
import type { BrowserPhone } from '../phone/browser-phone';
import { useStore } from '../use-store';
import { SelectField, SwitchField } from './fields';

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: 'camera', label: 'Camera' },
  { name: 'location', label: 'Location' },
  { name: 'push', label: 'Notifications' },
];
const PERMISSION_LABELS = { undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied' };
const SERVER_LABELS = {
  online: 'Reachable',
  serverUnreachable: 'Unreachable',
  serverUnavailable: 'Error 503',
};
const LOCATION_LABELS = {
  found: 'Found',
  foundWithoutAddress: 'No address',
  timeout: 'Times out',
  pending: 'Searching',
};
const DOWNLOAD_LABELS = { normal: 'Normal', stalled: 'Stalled', failing: 'Failing' };

export function PhoneSection({ phone }: { phone: BrowserPhone }): ReactElement {
  const { networkMode, isForeground, permissions, locationMode, downloadMode } = useStore(
    phone.state,
    (state) => state,
  );
  const { controls } = phone;

  function reinstallApp(): void {
    void controls.suspendApp().then(controls.uninstallApp).then(phone.quitApp);
  }

  return (
    <section>
      <h2>Phone</h2>
      <SwitchField
        label="Airplane mode"
        isOn={networkMode === 'airplane'}
        onChange={(isOn) => controls.setNetworkMode(isOn ? 'airplane' : 'online')}
      />
      <SwitchField
        label="App in background"
        isOn={!isForeground}
        onChange={(isOn) => controls.setForeground(!isOn)}
      />
      {networkMode !== 'airplane' && (
        <SelectField
          label="Server"
          value={networkMode}
          optionLabels={SERVER_LABELS}
          onChange={controls.setNetworkMode}
        />
      )}
      {PERMISSIONS.map(({ name, label }) => (
        <SelectField
          key={name}
          label={label}
          value={permissions[name]}
          optionLabels={PERMISSION_LABELS}
          onChange={(status) => controls.setPermission(name, status)}
        />
      ))}
      <SelectField
        label="Position"
        value={locationMode}
        optionLabels={LOCATION_LABELS}
        onChange={controls.setLocationMode}
      />
      <SelectField
        label="Downloads"
        value={downloadMode}
        optionLabels={DOWNLOAD_LABELS}
        onChange={controls.setDownloadMode}
      />
      <div className="actions">
        <button onClick={phone.quitApp}>Quit app</button>
        <button onClick={reinstallApp}>Reinstall app</button>
      </div>
    </section>
  );
}
