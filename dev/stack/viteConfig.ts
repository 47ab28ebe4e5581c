import path from 'node:path';

import { transformAsync } from '@babel/core';
import type { InlineConfig, Logger, Plugin } from 'vite';

import { DATA_DIRECTORY, ROOT_DIRECTORY } from '../paths';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

/** `.web.*` comes first so that third-party packages find their own browser files. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Some React Native packages publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Reanimated finds the dependencies of an animation through this Babel plugin. */
function createWorkletsPlugin(filePattern: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: filePattern,
        code: 'react-native-reanimated',
      },
      handler: async (code, filename) => {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

const appWorkletsPlugin = createWorkletsPlugin(/\/mobile\/src\/.*\.tsx?$/);
/** This package publishes its worklets untransformed. */
const packageWorkletsPlugin = createWorkletsPlugin(/\/react-native-zoom-toolkit\/.*\.js$/);

/** Omits the proxy's error for the socket of a closed page. */
async function createViteLogger(): Promise<Logger> {
  const { createLogger } = await import('vite');
  const logger = createLogger('warn', { allowClearScreen: false });

  return {
    ...logger,
    error: (message, options) => {
      if (!message.includes('ws proxy')) {
        logger.error(message, options);
      }
    },
  };
}

export async function createViteConfig(linkHost: string): Promise<InlineConfig> {
  const { default: createReactPlugin } = await import('@vitejs/plugin-react');

  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    // Vite and its plugins recognise prebundled dependencies by `node_modules` in the path.
    cacheDir: path.join(DATA_DIRECTORY, 'node_modules/.vite'),
    logLevel: 'warn',
    customLogger: await createViteLogger(),
    plugins: [createReactPlugin(), appWorkletsPlugin, packageWorkletsPlugin],
    define: { __DEV__: 'true', global: 'globalThis', LINK_HOST: JSON.stringify(linkHost) },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [packageWorkletsPlugin],
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        input: ['index.html', 'frame/index.html'].map(page => path.join(PREVIEW_DIRECTORY, page)),
      },
    },
  };
}
