import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { IRouter } from 'express';

const PUBLIC_DIRECTORY = path.join(__dirname, '../../public');

const FILE_PATHS_BY_NAME = {
  'page.css': path.join(PUBLIC_DIRECTORY, 'page.css'),
  'mark.svg': path.join(PUBLIC_DIRECTORY, 'mark.svg'),
  'street.svg': path.join(PUBLIC_DIRECTORY, 'street.svg'),
  'comfortaa.woff2':
    require.resolve('@fontsource/comfortaa/files/comfortaa-latin-700-normal.woff2'),
};

export function registerPageAssetRoutes(router: IRouter): void {
  for (const [name, filePath] of Object.entries(FILE_PATHS_BY_NAME)) {
    const file = readFileSync(filePath);

    router.get(`/static/${name}`, (_request, response) => {
      response.type(name).set('Cache-Control', 'public, max-age=3600').send(file);
    });
  }
}
