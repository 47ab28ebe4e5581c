import type { PermissionResult } from '../../../mobile/src/platform/permissions';
import { deviceStore } from '../device/deviceState';
import type { PermissionKey } from '../device/deviceState';

export async function requestPermission(key: PermissionKey): Promise<PermissionResult> {
  const state = deviceStore.getState()[key];
  const result = state === 'undecided' ? 'granted' : state;
  deviceStore.setState({ [key]: result });
  return result;
}

export async function hasPermission(key: PermissionKey): Promise<boolean> {
  return deviceStore.getState()[key] === 'granted';
}
