import { Platform } from 'react-native';

afterEach(() => setOperatingSystem('ios'));

/** Makes `Platform` report `name` until the end of the test. */
export function setOperatingSystem(name, version = 36) {
  Object.defineProperties(Platform, {
    OS: { value: name, configurable: true },
    Version: { value: version, configurable: true },
  });
}
