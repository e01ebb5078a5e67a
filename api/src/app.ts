import { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';

import { notFound } from './lib/refusal';
import { answerErrors } from './http/errors';
import { limitBody } from './http/request-body';
import { logRequests } from './http/request-log';
import { appLinkRoutes } from './routes/app-links';
import { authRoutes } from './routes/auth';
import { editorTopicRoutes } from './routes/editor-topics';
import { type App, endpointsOn } from './http/endpoint';
import { healthRoutes } from './routes/health';
import { meRoutes } from './routes/me';
import { newsletterRoutes } from './routes/newsletter';
import { noticeRoutes } from './routes/notices';
import { openApiRoute } from './routes/openapi';
import { reactionRoutes } from './routes/reactions';
import { rssRoute } from './routes/rss';
import { searchRoutes } from './routes/search';
import { settingsRoutes } from './routes/settings';
import { sourceRoutes } from './routes/sources';
import { topicRoutes } from './routes/topics';
import { unsubscribeRoutes } from './routes/unsubscribe';
import { webRoutes } from './routes/web';
import type { Services } from './services';

/** Search comes before topics, whose `:id` would match it. */
const RESOURCES = [
  healthRoutes,
  authRoutes,
  meRoutes,
  settingsRoutes,
  newsletterRoutes,
  noticeRoutes,
  searchRoutes,
  topicRoutes,
  reactionRoutes,
  editorTopicRoutes,
  sourceRoutes,
];

function refuseUnknownRoute(): never {
  throw notFound('route');
}

export function createApp(services: Services, inFront?: MiddlewareHandler): App {
  const app: App = new OpenAPIHono();
  app.onError(answerErrors(services.storage.log));
  app.use(logRequests(services.storage.log), limitBody);
  if (inFront) app.use(inFront);

  const endpoint = endpointsOn(app, services.accounts);
  for (const mount of RESOURCES) mount(endpoint, services);
  openApiRoute(app);
  app.all('/api/*', refuseUnknownRoute);

  appLinkRoutes(app, services);
  rssRoute(app, services);
  unsubscribeRoutes(app, services);
  webRoutes(app, services);
  app.all('*', refuseUnknownRoute);
  return app;
}
