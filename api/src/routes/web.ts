import { serveStatic } from '@hono/node-server/serve-static';

import { WEB_BUILD_DIR } from '../lib/paths';
import type { Services } from '../services';
import type { App } from './endpoint';

export function webRoutes(app: App, _services: Services): void {
  app.get('*', async (c, next) => {
    await next();
    c.header('Content-Security-Policy', "default-src 'self' 'unsafe-inline' data:");
  });
  app.get(
    '*',
    serveStatic({ root: WEB_BUILD_DIR }),
    serveStatic({ root: WEB_BUILD_DIR, path: 'index.html' }),
  );
}
