import { StackActions, useNavigation } from '@react-navigation/native';

import type { RouteTarget } from '../navigation/routeTypes';

/** Returns a function that leaves the screen after a request, for `nextScreen` if there is one. */
export function useCloseScreen(): (nextScreen?: RouteTarget) => void {
  const navigation = useNavigation();

  return function closeScreen(nextScreen) {
    // These actions apply to the top screen, and the user may have left during the request.
    if (navigation.isFocused()) {
      navigation.dispatch(
        nextScreen ? StackActions.replace(nextScreen.name, nextScreen.params) : StackActions.pop(),
      );
    }
  };
}
