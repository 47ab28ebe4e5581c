import { screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { changeDevice } from '../../support/app';

/** Returns the `route` and `navigation` of each focused screen, the outermost first. */
export function listFocusedScreens() {
  return screen.UNSAFE_root.findAll(
    ({ props }) => props.route && props.navigation?.isFocused(),
  ).map(({ props }) => props);
}

/** Replaces the signed-in stack with the tabs and the route `name`. */
export async function openRoute(name, params) {
  const [{ navigation }] = listFocusedScreens();
  await changeDevice(() => navigation.popTo('Tabs'));
  await changeDevice(() => navigation.navigate(name, params));
}

export async function waitForQueries() {
  const store = screen.UNSAFE_queryByType(Provider)?.props.store;

  await waitFor(() => {
    const statuses = Object.values(store?.getState().api.queries ?? {}).map(query => query.status);
    expect(statuses).not.toContain('pending');
  });
}
