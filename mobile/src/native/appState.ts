import { AppState } from 'react-native';

import type { Lifecycle } from '../platform/system';
import { createObservableValue } from './observableValue';

export function createLifecycle(): Lifecycle {
  const foreground = createObservableValue(AppState.currentState !== 'background');
  AppState.addEventListener('change', state => foreground.setValue(state !== 'background'));

  return { isInForeground: foreground.getValue, subscribe: foreground.subscribe };
}
