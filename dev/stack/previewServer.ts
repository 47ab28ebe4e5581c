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
    preview: { port },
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

/** Vite's own SIGTERM listener exits the process before the other cleanups have run. */
async function createWithoutSignalListener<Server>(
  createViteServer: () => Promise<Server>,
): Promise<Server> {
  const ownListeners = process.listeners('SIGTERM');
  const server = await createViteServer();
  process
    .listeners('SIGTERM')
    .filter(listener => !ownListeners.includes(listener))
    .forEach(listener => process.off('SIGTERM', listener));
  return server;
}

/** Serves the source files and reloads them when they change. */
export async function startLivePreview(backend: Backend, port: number): Promise<ViteDevServer> {
  const { createServer } = await import('vite');
  const config = await createServerConfig(backend, port);

  const server = await createWithoutSignalListener(() => createServer(config));
  return server.listen();
}

/** Serves one bundle, which loads faster than the source files. */
export async function startBundledPreview(backend: Backend, port: number): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  const config = await createServerConfig(backend, port);

  // Vite reads this variable to select React's development build, which logs warnings.
  process.env.NODE_ENV = 'development';
  await build(config);
  return createWithoutSignalListener(() => preview(config));
}
