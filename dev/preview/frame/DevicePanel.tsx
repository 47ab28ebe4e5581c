import { useStore } from 'zustand';

import type { DeviceControls } from '../device/deviceControls';

const SWITCHES = [
  { key: 'isOnline', label: 'Online' },
  { key: 'isInForeground', label: 'App in the foreground' },
  { key: 'areTilesAvailable', label: 'Map tiles load' },
  { key: 'isCameraAvailable', label: 'Camera works' },
  { key: 'hasLargeText', label: 'Text size 200%' },
] as const;

export function DevicePanel({ device }: { device: DeviceControls }) {
  const state = useStore(device.store);

  return (
    <section>
      <h2>Phone</h2>
      {SWITCHES.map(({ key, label }) => (
        <label key={key}>
          {label}
          <input
            type="checkbox"
            role="switch"
            checked={state[key]}
            onChange={event => device.store.setState({ [key]: event.target.checked })}
          />
        </label>
      ))}
      <div className="buttons">
        <button onClick={device.restartApp}>Restart app</button>
        <button onClick={device.reinstallApp}>Reinstall</button>
      </div>
    </section>
  );
}
