import { useEffect, useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';

import { selectLanguage } from '../i18n/languages';
import { createTranslator } from '../i18n/translations';
import type { DeviceSettings } from '../offline/deviceSettings';
import { ThemeContext, themes } from '../styles/theme';
import { usePlatform } from './PlatformContext';

type AppearanceProviderProps = PropsWithChildren<Pick<DeviceSettings, 'language' | 'theme'>>;

/** Provides the chosen language and theme, or those of the system. */
export function AppearanceProvider({ children, ...settings }: AppearanceProviderProps) {
  const { lifecycle, system } = usePlatform();

  // The system reports no locale change, so the locale is read again on each return to the app.
  const systemLanguage = useSyncExternalStore(lifecycle.subscribe, () =>
    selectLanguage(system.getPreferredLocales()),
  );
  const language = settings.language ?? systemLanguage;
  const translator = useMemo(() => createTranslator(language), [language]);

  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.theme === 'system' ? systemColorScheme : settings.theme;

  useLayoutEffect(() => {
    system.applyThemePreference(settings.theme);
  }, [system, settings.theme]);
  useEffect(() => {
    system.hideSplashScreen();
  }, [system]);

  return (
    <I18nextProvider i18n={translator}>
      <ThemeContext value={themes[colorScheme]}>
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
