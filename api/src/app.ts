import { OpenAPIHono } from '@hono/zod-openapi';
import { API_PREFIX } from '@opinion-spectrum/contract';
import { CALLS } from '@opinion-spectrum/contract/calls';
import type { MiddlewareHandler } from 'hono';

import { notFound } from './lib/refusal';
import { answerErrors } from './http/errors';
import { limitBody } from './http/request-body';
import { logRequests } from './http/request-log';
import { appLinkRoutes } from './routes/app-links';
import { apiRoutes } from './routes/api';
import { type App, serveCalls } from './http/endpoint';
import { openApiRoute } from './routes/openapi';
import { pictureFileRoute } from './routes/pictures';
import { crawlerRoutes } from './routes/crawlers';
import { publicationPageRoutes } from './routes/publication';
import { rssRoute } from './routes/rss';
import { unsubscribeRoutes } from './routes/unsubscribe';
import { webRoutes } from './routes/web';
import type { Services } from './services';

function refuseUnknownRoute(): never {
  throw notFound('route');
}

export function createApp(services: Services, inFront?: MiddlewareHandler): App {
  const app: App = new OpenAPIHono();
  app.onError(answerErrors(services.storage.log));
  app.use(logRequests(services.storage.log));
  if (inFront) app.use(inFront);
  app.use(`${API_PREFIX}/auth/*`, services.proxyCheck.watch);

  serveCalls(app, services.accounts, CALLS, apiRoutes(services));
  app.use(limitBody);
  openApiRoute(app);
  app.all('/api/*', refuseUnknownRoute);

  appLinkRoutes(app, services);
  pictureFileRoute(app, services);
  publicationPageRoutes(app, services);
  crawlerRoutes(app, services);
  rssRoute(app, services);
  unsubscribeRoutes(app, services);
  webRoutes(app, services);
  app.all('*', refuseUnknownRoute);
  return app;
}
