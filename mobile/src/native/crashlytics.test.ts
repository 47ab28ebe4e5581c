import { getApps } from '@react-native-firebase/app';
import * as sdk from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import { createCrashReporter } from './crashlytics';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  deleteUnsentReports: jest.fn(),
  setCrashlyticsCollectionEnabled: async (instance, isEnabled) => {
    instance.isCrashlyticsCollectionEnabled = isEnabled;
  },
}));

const PERSONAL_ERROR = new Error('No account for sanne@example.org');
const REDACTED_ERROR = new Error('No account for [email]');
const defaultHandler = jest.fn();
const uploadingHandler = jest.fn();

function createReporter({ isEnabledAtLaunch = false, nativeModule = {}, apps = [{}] } = {}) {
  jest.clearAllMocks();
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(nativeModule);
  getApps.mockReturnValue(apps);
  ErrorUtils.setGlobalHandler(defaultHandler);
  sdk.getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(uploadingHandler);
    return { isCrashlyticsCollectionEnabled: isEnabledAtLaunch };
  });

  return createCrashReporter();
}

test.each([
  ['native module', { nativeModule: null }],
  ['Firebase app', { apps: [] }],
])('does not start Crashlytics without a %s', (_name, options) => {
  createReporter(options).recordError(PERSONAL_ERROR);

  expect(sdk.getCrashlytics).not.toHaveBeenCalled();
});

test('records a redacted error', () => {
  createReporter({ isEnabledAtLaunch: true }).recordError(PERSONAL_ERROR);

  expect(sdk.recordError).toHaveBeenCalledWith(expect.anything(), REDACTED_ERROR);
});

test('redacts an uncaught error before the handler of Crashlytics receives it', () => {
  createReporter({ isEnabledAtLaunch: true });

  ErrorUtils.reportFatalError(PERSONAL_ERROR);

  expect(uploadingHandler).toHaveBeenCalledWith(REDACTED_ERROR, true);
});

test('records nothing after an opt-out', () => {
  const reporter = createReporter({ isEnabledAtLaunch: true });

  reporter.setCollectionEnabled(false);
  reporter.recordError(PERSONAL_ERROR);

  expect(sdk.recordError).not.toHaveBeenCalled();
});

test('bypasses the handler of Crashlytics after an opt-out', () => {
  createReporter({ isEnabledAtLaunch: true }).setCollectionEnabled(false);

  ErrorUtils.reportFatalError(PERSONAL_ERROR);

  expect(uploadingHandler).not.toHaveBeenCalled();
  expect(defaultHandler).toHaveBeenCalledWith(REDACTED_ERROR, true);
});

test.each([
  { isEnabledAtLaunch: false, isEnabled: true, expectedCount: 1 },
  { isEnabledAtLaunch: true, isEnabled: false, expectedCount: 1 },
  { isEnabledAtLaunch: true, isEnabled: true, expectedCount: 0 },
])(
  'keeps stored reports only under continued consent: %j',
  async ({ isEnabledAtLaunch, isEnabled, expectedCount }) => {
    createReporter({ isEnabledAtLaunch }).setCollectionEnabled(isEnabled);
    await new Promise(setImmediate);

    expect(sdk.deleteUnsentReports).toHaveBeenCalledTimes(expectedCount);
  },
);
