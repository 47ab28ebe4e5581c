import { AppState } from 'react-native';

import { createLifecycle } from './appState';

test.each([
  [['inactive', 'active'], []],
  [['inactive', 'background'], [false]],
  [
    ['background', 'inactive', 'active'],
    [false, true],
  ],
])('reports the states %j as the foreground changes %j', (states, expectedChanges) => {
  const changes = [];
  createLifecycle().subscribe(isInForeground => changes.push(isInForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  states.forEach(state => emitState(state));

  expect(changes).toEqual(expectedChanges);
});
