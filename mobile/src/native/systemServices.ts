import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';

import type { SystemServices } from '../platform/system';

export const systemServices: SystemServices = {
  getPreferredLocales: () => getLocales().map(locale => locale.languageTag),
  applyThemePreference: preference =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  openAppSettings: () => void Linking.openSettings(),
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
