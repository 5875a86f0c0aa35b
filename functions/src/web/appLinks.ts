import { Router } from 'express';

import type { Deps } from '../core/deps';

const APP_ID = 'app.farline';

/** The files through which Android and iOS let room links open the app. */
export function appLinkRoutes(deps: Deps): Router {
  return Router()
    .get('/assetlinks.json', (_request, response) => {
      const target = {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: deps.settings().androidCertFingerprints,
      };

      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    })
    .get('/apple-app-site-association', (_request, response) => {
      const appIDs = [`${deps.settings().appleTeamId}.${APP_ID}`];

      response.json({ applinks: { details: [{ appIDs, components: [{ '/': '/r/*' }] }] } });
    });
}
