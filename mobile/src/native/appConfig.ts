import { TurboModuleRegistry, type TurboModule } from 'react-native';

import { version } from '../../package.json';
import type { AppConfig } from '../platform/platform';

const DEVELOPMENT_API_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string };
}

/** Returns `localhost` for a debug build that runs its embedded bundle. */
function getMetroHost(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return /^https?:\/\/([^/:]+)/.exec(sourceCode.getConstants().scriptURL)?.[1] ?? 'localhost';
}

/** A release build has both settings. A debug build defaults to the machine that runs Metro. */
export function createAppConfig(settings: { apiUrl?: string; linkHost?: string }): AppConfig {
  const apiUrl = settings.apiUrl || `http://${getMetroHost()}:${DEVELOPMENT_API_PORT}`;

  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    linkHost: settings.linkHost || `localhost:${DEVELOPMENT_API_PORT}`,
    appVersion: version,
  };
}
