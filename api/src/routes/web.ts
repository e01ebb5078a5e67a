import { existsSync } from 'node:fs';

import { serveStatic } from '@hono/node-server/serve-static';
import {
  APP_SHELL_PATH,
  isAppAddress,
  type PageData,
  POSITIONS,
  PUBLICATION_PAGES,
  SERVICE_WORKER_PATH,
} from '@opinion-spectrum/contract';
import { idSchema } from '@opinion-spectrum/contract/schemas';
import type { Context } from 'hono';

import { WEB_BUILD_DIR } from '../lib/paths';
import { type ReadyBody, readyHtml, readyJson } from '../lib/ready-body';
import { appPage, type PageContent, readWebBuild } from '../pages/app-page';
import type { Services } from '../services';
import { readOverview } from '../storage/topics/public-topics';
import type { App, AppEnv } from '../http/endpoint';
import { answerPage } from '../http/ready-answer';

/** Enough topics to swipe through before the app's first call returns. */
const TOPICS_IN_PAGE = 3;

const FILE = /\.\w+$/;

function hasSpareSlash(path: string): boolean {
  return (
    /^\/topic\/[\w/-]+\/$/.test(path) || PUBLICATION_PAGES.some((page) => path === `${page.path}/`)
  );
}

function cacheRuleFor(path: string): string {
  if (path === SERVICE_WORKER_PATH) return 'no-cache';
  const isNamedByContent = /^\/(_expo|assets)\//.test(path);
  return isNamedByContent ? 'public, max-age=31536000, immutable' : 'public, max-age=86400';
}

function fileServer(policy: string): (c: Context) => Promise<Response | undefined> {
  const serve =
    existsSync(WEB_BUILD_DIR) && serveStatic({ root: WEB_BUILD_DIR, precompressed: true });
  return async (c) => {
    const { path } = c.req;
    const file = serve && path !== '/index.html' && (await serve(c, async () => {}));
    if (!file) return undefined;
    file.headers.set('Cache-Control', cacheRuleFor(path));
    file.headers.set('Vary', 'Accept-Encoding');
    // A worker obeys the policy that its own script came with.
    if (path === SERVICE_WORKER_PATH) file.headers.set('Content-Security-Policy', policy);
    return file;
  };
}

export function webRoutes(app: App, { config, liveTopics, storage, samples }: Services): void {
  const build = readWebBuild(WEB_BUILD_DIR);
  const policy = build.contentSecurityPolicy ?? "default-src 'none'; frame-ancestors 'none'";
  async function pageOf(content: PageContent): Promise<ReadyBody> {
    const { name } = await liveTopics.publication();
    return readyHtml(appPage(build, { name, publicUrl: config.publicUrl }, content));
  }
  const barePage = (): Promise<ReadyBody> => liveTopics.remember('web bare', () => pageOf({}));
  const shell = (): Promise<ReadyBody> =>
    liveTopics.remember('web shell', () => pageOf({ screen: 'topics' }));
  const send = (c: Context<AppEnv>, page: ReadyBody): Promise<Response> =>
    answerPage(c, page, policy);

  /** The app itself then says that there is nothing here. */
  async function sendNotFound(c: Context<AppEnv>): Promise<Response> {
    const headers = { 'Content-Security-Policy': policy, 'Cache-Control': 'no-store' };
    return c.html((await barePage()).bytes.toString(), 404, headers);
  }

  async function overview(): Promise<PageData['overview']> {
    const body = await liveTopics.remember('web overview', async () => {
      const { counts, newest } = await readOverview(storage.db);
      const { name } = await liveTopics.publication();
      return readyJson({ name, counts, newest, samples });
    });
    return JSON.parse(body.bytes.toString());
  }

  app.get('/', async (c) => {
    const page = await liveTopics.remember('web /', async () => {
      const newest = await liveTopics.page({ limit: TOPICS_IN_PAGE });
      return pageOf({ screen: 'topics', data: { newest, overview: await overview() } });
    });
    return send(c, page);
  });

  for (const [path, screen] of [
    ['/topic/:id', 'topic'],
    ['/topic/:id/spectrum', 'spectrum'],
    ['/topic/:id/recap', undefined],
  ] as const) {
    app.get(path, async (c) => {
      const { data: id } = idSchema.safeParse(c.req.param('id'));
      const named = screen === 'spectrum' && c.req.query('position');
      const position = POSITIONS.find((candidate) => String(candidate) === named);
      const page = await liveTopics.remember(`web ${path} ${id} ${position}`, async () => {
        const topic = id && (await liveTopics.topic(id));
        return topic
          ? pageOf({ screen, position, data: { topic, overview: await overview() } })
          : null;
      });
      return page ? send(c, page) : sendNotFound(c);
    });
  }

  app.get(APP_SHELL_PATH, async (c) => send(c, await shell()));
  const serveFile = fileServer(policy);
  app.get('*', async (c) => {
    const { path } = c.req;
    if (FILE.test(path) && !isAppAddress(path)) return (await serveFile(c)) ?? c.notFound();
    if (hasSpareSlash(path)) return c.redirect(path.slice(0, -1) + new URL(c.req.url).search, 308);
    return isAppAddress(path) && !path.startsWith('/topic')
      ? send(c, await barePage())
      : sendNotFound(c);
  });
}
