import { APP_LINKS } from '@opinion-spectrum/contract';

import type { App } from '../http/endpoint';
import { notFound } from '../lib/refusal';
import type { Services } from '../services';

/** The two files by which iOS and Android learn that this host's links belong to the phone app. */
export function appLinkRoutes(app: App, { config }: Services): void {
  const { appId, appleTeamId, androidCertificates } = config;

  app.get('/.well-known/apple-app-site-association', (c) => {
    if (!appleTeamId) throw notFound('route');
    const apps = [`${appleTeamId}.${appId}`];
    const paths = [...APP_LINKS.paths, ...APP_LINKS.prefixes.map((prefix) => `${prefix}*`)];
    return c.json({
      applinks: { details: [{ appIDs: apps, components: paths.map((path) => ({ '/': path })) }] },
      // A password saved in the browser is then offered in the app.
      webcredentials: { apps },
    });
  });

  app.get('/.well-known/assetlinks.json', (c) => {
    if (androidCertificates.length === 0) throw notFound('route');
    return c.json([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidCertificates,
        },
      },
    ]);
  });
}
