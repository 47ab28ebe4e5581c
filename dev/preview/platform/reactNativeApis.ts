import { Appearance, BackHandler, TextInput } from 'react-native';

import { createStateSubscription, deviceStore } from '../device/deviceState';

/** Adds the behaviour that the app expects of React Native and that react-native-web lacks. */
export function completeReactNativeApis(): void {
  const browserAppearance = { ...Appearance };

  function getColorScheme() {
    const { themePreference } = deviceStore.getState();
    return themePreference === 'system' ? browserAppearance.getColorScheme() : themePreference;
  }

  function addChangeListener(listener: (preferences: object) => void) {
    const reportChange = () => listener({ colorScheme: getColorScheme() });
    const browserSubscription = browserAppearance.addChangeListener(reportChange);
    const unsubscribe = createStateSubscription('themePreference')(reportChange);
    return {
      remove: () => {
        browserSubscription.remove();
        unsubscribe();
      },
    };
  }

  // There is no `Appearance.setColorScheme` for `useColorScheme` to follow.
  Object.assign(Appearance, { getColorScheme, addChangeListener });
  // The original logs an error. The preview has no back button, like an iPhone.
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => {} }) });
  // A bottom sheet's text input calls this when it loses focus.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
