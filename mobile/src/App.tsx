import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from './components/common/ToastProvider';
import { CrashBoundary } from './components/states/CrashBoundary';
import { CrashView } from './components/states/CrashView';
import { AppearanceProvider } from './context/AppearanceProvider';
import { PlatformContext, usePlatform } from './context/PlatformContext';
import { SessionContext } from './context/SessionContext';
import { useDeviceSettings } from './hooks/useDeviceSettings';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/platform';
import { openSession } from './store/session';
import type { Session } from './store/session';

function ThemedApp() {
  const { crashReporter } = usePlatform();
  const { language, theme } = useDeviceSettings();

  return (
    <AppearanceProvider language={language} theme={theme}>
      <CrashBoundary onError={crashReporter.recordError}>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </CrashBoundary>
    </AppearanceProvider>
  );
}

/** Renders nothing, behind the splash screen, until the stored theme and account have loaded. */
function SessionLoader() {
  const platform = usePlatform();
  const [session, setSession] = useState<Session | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }

    const opening = openSession(platform).catch((error: unknown) => {
      platform.crashReporter.recordError(error);
      setHasFailed(true);
      return null;
    });
    void opening.then(setSession);
    return () => void opening.then(openedSession => openedSession?.close());
  }, [platform, hasFailed]);

  if (hasFailed) {
    return (
      <AppearanceProvider language={null} theme="system">
        <CrashView onRestart={() => setHasFailed(false)} />
      </AppearanceProvider>
    );
  }
  return (
    session && (
      <SessionContext value={session}>
        <ThemedApp />
      </SessionContext>
    )
  );
}

export function App({ platform }: { platform: Platform }) {
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <SessionLoader />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
