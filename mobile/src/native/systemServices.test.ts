import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance } from 'react-native';

import { systemServices } from './systemServices';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'fy-NL' }, { languageTag: 'nl-NL' }],
}));

test('lists the language tags in order of preference', () => {
  expect(systemServices.getPreferredLocales()).toEqual(['fy-NL', 'nl-NL']);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('applies the theme preference %s as the color scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  systemServices.applyThemePreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', (isEnabled, expectedFunction) => {
  systemServices.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
