import { OpenAPIHono } from '@hono/zod-openapi';
import { API_PREFIX } from '@opinion-spectrum/contract';
import { CALLS } from '@opinion-spectrum/contract/calls';
import type { MiddlewareHandler } from 'hono';

import { notFound } from './lib/refusal';
import { answerErrors } from './http/errors';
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

export function createApp(services: Services, inFront?: MiddlewareHandler): App {
  const app: App = new OpenAPIHono();
  const answerError = answerErrors(services.storage.log);
  app.onError(answerError);
  app.notFound((c) => answerError(notFound('route'), c));
  app.use(logRequests(services.storage.log));
  if (inFront) app.use(inFront);
  app.use(`${API_PREFIX}/auth/*`, services.proxyCheck.watch);

  serveCalls(app, services.accounts, CALLS, apiRoutes(services));
  openApiRoute(app);
  app.all('/api/*', (c) => c.notFound());

  appLinkRoutes(app, services);
  pictureFileRoute(app, services);
  publicationPageRoutes(app, services);
  crawlerRoutes(app, services);
  rssRoute(app, services);
  unsubscribeRoutes(app, services);
  webRoutes(app, services);
  return app;
}
