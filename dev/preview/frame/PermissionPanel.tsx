import { useStore } from 'zustand';

import type { DeviceControls } from '../device/deviceControls';
import type { LocationSignal, PermissionKey, PermissionState } from '../device/deviceState';
import { Select } from './Select';

const PERMISSIONS: { key: PermissionKey; label: string }[] = [
  { key: 'cameraPermission', label: 'Camera' },
  { key: 'notificationPermission', label: 'Notifications' },
  { key: 'locationPermission', label: 'Location' },
];

const LABEL_BY_PERMISSION_STATE: Record<PermissionState, string> = {
  undecided: 'Allow if asked',
  granted: 'Allowed',
  denied: 'Denied',
  blocked: 'Blocked',
};

const LABEL_BY_SIGNAL: Record<LocationSignal, string> = {
  good: 'Good',
  weak: 'Weak',
  approximate: 'Approximate',
  searching: 'No fix',
  disabled: 'Switched off',
};

export function PermissionPanel({ device }: { device: DeviceControls }) {
  const state = useStore(device.store);

  return (
    <section>
      <h2>Permissions and signal</h2>
      {PERMISSIONS.map(({ key, label }) => (
        <Select
          key={key}
          label={label}
          value={state[key]}
          labelByValue={LABEL_BY_PERMISSION_STATE}
          onChange={value => device.store.setState({ [key]: value })}
        />
      ))}
      <Select
        label="GPS signal"
        value={state.locationSignal}
        labelByValue={LABEL_BY_SIGNAL}
        onChange={locationSignal => device.store.setState({ locationSignal })}
      />
    </section>
  );
}
