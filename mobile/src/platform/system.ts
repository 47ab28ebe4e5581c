import type { ThemePreference } from '@nabura/domain/users';

import type { Subscribe } from './subscriptions';

export interface Lifecycle {
  /** The iOS state `inactive` counts as foreground. */
  isInForeground: () => boolean;
  /** Reports each change of `isInForeground`. Android reports a system dialog as background. */
  subscribe: Subscribe<boolean>;
}

export interface Links {
  /** Resolves with the link that started the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports each link that arrives while the app runs. */
  subscribe: Subscribe<string>;
  openUrl: (url: string) => Promise<void>;
}

/** Cryptographically secure. */
export interface RandomSource {
  createUuid: () => string;
  /** Returns a number in [0, 1). */
  getFraction: () => number;
}

export interface SystemServices {
  /** Returns BCP 47 tags, most preferred first. */
  getPreferredLocales: () => string[];
  /** Makes system dialogs, the keyboard and `useColorScheme` follow the preference. */
  applyThemePreference: (preference: ThemePreference) => void;
  hideSplashScreen: () => void;
  openAppSettings: () => void;
  setKeepAwake: (isEnabled: boolean) => void;
}
