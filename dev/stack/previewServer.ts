import path from 'node:path';

import type { InlineConfig, PreviewServer, ViteDevServer } from 'vite';

import { getBackendDirectory } from './backend';
import type { Backend } from './backend';
import { LOOPBACK_HOST } from './ports';
import { createToolRoutes } from './toolRoutes';
import { API_PATH, TOOLS_PATH } from './toolsClient';
import { createViteConfig } from './viteConfig';

async function createServerConfig(backend: Backend, port: number): Promise<InlineConfig> {
  const { mergeConfig } = await import('vite');

  function mountToolRoutes(server: ViteDevServer | PreviewServer) {
    server.middlewares.use(TOOLS_PATH, createToolRoutes(backend));
  }

  return mergeConfig(await createViteConfig(new URL(backend.apiUrl).host), {
    plugins: [
      { name: 'tools', configureServer: mountToolRoutes, configurePreviewServer: mountToolRoutes },
    ],
    build: {
      outDir: path.join(getBackendDirectory(backend.databaseUrl), 'preview'),
      emptyOutDir: true,
    },
    server: {
      host: LOOPBACK_HOST,
      port,
      strictPort: true,
      proxy: {
        [API_PATH]: {
          target: backend.apiUrl,
          ws: true,
          rewrite: url => url.slice(API_PATH.length),
        },
      },
    },
  } satisfies InlineConfig);
}

/** Serves the source files and reloads them when they change. */
export async function startLivePreview(backend: Backend, port: number): Promise<ViteDevServer> {
  const { createServer } = await import('vite');
  const server = await createServer(await createServerConfig(backend, port));
  return server.listen();
}

/** Serves one bundle, which loads faster than the source files. */
export async function startBundledPreview(backend: Backend, port: number): Promise<PreviewServer> {
  const { build, preview } = await import('vite');

  // Vite reads this variable to select React's development build, which logs warnings.
  process.env.NODE_ENV = 'development';
  await build(await createServerConfig(backend, port));
  return preview(await createServerConfig(backend, port));
}
