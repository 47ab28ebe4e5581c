import { StackActions } from '@react-navigation/native';
import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

interface LinkTarget {
  name: string;
  params?: object;
  /** Only the action of a link has a path. */
  path?: string;
}

/** `navigate` replaces the params of the top screen when it has the target's name. */
function convertToPush(state: NavigationState, action: NavigationAction): NavigationAction {
  const target = action.payload as LinkTarget | undefined;
  const topRoute = state.routes[state.index];

  if (action.type !== 'NAVIGATE' || !target?.path || target.name !== topRoute?.name) {
    return action;
  }
  const isAlreadyOpen = shallowEqual(target.params ?? {}, topRoute.params ?? {});
  return isAlreadyOpen ? action : StackActions.push(target.name, target.params);
}

/**
 * Makes a link open above another screen of its kind. `getId` would also move a lower screen to the
 * top, which the native stack does not support.
 */
export function createLinkRouter<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      router.getStateForAction(state, convertToPush(state, action) as Action, options),
  };
}
