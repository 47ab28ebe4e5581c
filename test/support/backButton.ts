import { BackHandler } from 'react-native';

import { changeDevice } from './app';
import { runAfterTest } from './environment';

/** Call this before the app starts. Returns a function that presses Android's back button. */
export function installBackButton() {
  const listeners = new Set();
  const spy = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  runAfterTest(() => spy.mockRestore());

  // Android calls the newest listener first, until one returns true.
  return () => changeDevice(() => [...listeners].reverse().some(listener => listener()));
}
