import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';

const BUNDLE_ID = 'app.nabura';
const LINK_PATHS = ['/invite/*', '/project/*'];

/** Both files name no app until its signing identity is configured. */
export function registerWellKnownRoutes(router: IRouter, { config }: Dependencies): void {
  const { androidCertificateFingerprints, appleTeamId } = config;

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: BUNDLE_ID,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    };
    response.json(androidCertificateFingerprints.length > 0 ? [statement] : []);
  });

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    const association = {
      appIDs: [`${appleTeamId}.${BUNDLE_ID}`],
      components: LINK_PATHS.map(path => ({ '/': path })),
    };
    response.json({ applinks: { details: appleTeamId ? [association] : [] } });
  });
}
