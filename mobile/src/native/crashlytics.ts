import type * as FirebaseAppModule from '@react-native-firebase/app';
import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import type { CrashReporter } from '../platform/diagnostics';
import { redactError } from './redactError';

/** A debug build without Firebase files has no native module on iOS and no app on Android. */
function isFirebaseConfigured(): boolean {
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return false;
  }

  const { getApps } = require('@react-native-firebase/app') as typeof FirebaseAppModule;
  return getApps().length > 0;
}

export function createCrashReporter(): CrashReporter {
  if (!isFirebaseConfigured()) {
    return { setCollectionEnabled: () => {}, recordError: () => {} };
  }

  const sdk = require('@react-native-firebase/crashlytics') as typeof CrashlyticsModule;

  // `getCrashlytics` replaces the global handler with one that uploads the error as it is. It also
  // tracks rejections, but only those of the `promise` package, which Hermes does not use.
  const defaultHandler = ErrorUtils.getGlobalHandler();
  const crashlytics = sdk.getCrashlytics();
  const uploadingHandler = ErrorUtils.getGlobalHandler();

  // The default handler raises a native crash with the message, so it gets the redacted error too.
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const handler = crashlytics.isCrashlyticsCollectionEnabled ? uploadingHandler : defaultHandler;
    handler(redactError(error), isFatal);
  });

  async function applyCollectionEnabled(isEnabled: boolean): Promise<void> {
    // The native SDK stores crashes while collection is off, and would send them after an opt-in.
    const hasReportsWithoutConsent = !isEnabled || !crashlytics.isCrashlyticsCollectionEnabled;

    await sdk.setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    if (hasReportsWithoutConsent) {
      await sdk.deleteUnsentReports(crashlytics);
    }
  }

  return {
    setCollectionEnabled: isEnabled => void applyCollectionEnabled(isEnabled).catch(() => {}),
    recordError: error => {
      // The native SDK applies an opt-out only at the next launch.
      if (crashlytics.isCrashlyticsCollectionEnabled) {
        sdk.recordError(crashlytics, redactError(error));
      }
    },
  };
}
