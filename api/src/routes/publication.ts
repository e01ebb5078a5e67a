import { MANIFEST_PATH, PUBLICATION_PAGES } from '@opinion-spectrum/contract';
import type { publicationCalls } from '@opinion-spectrum/contract/calls';

import type { App, Handlers } from '../http/endpoint';
import { answerPage, answerReady } from '../http/ready-answer';
import { ReadyBody, readyHtml } from '../lib/ready-body';
import { manifest } from '../pages/manifest';
import { PLAIN_PAGE_POLICY } from '../pages/plain-page';
import { publicationPage } from '../pages/publication-page';
import type { Services } from '../services';
import { changePublication } from '../storage/publication/publication';

export function publicationRoutes({
  liveTopics,
  storage,
}: Services): Handlers<typeof publicationCalls> {
  return {
    'GET /publication': async ({ c }) => answerReady(c, await liveTopics.publicationBody()),
    'PUT /editor/publication': ({ body }) => changePublication(storage, body),
  };
}

export function publicationPageRoutes(app: App, { liveTopics }: Services): void {
  for (const page of PUBLICATION_PAGES) {
    app.get(page.path, async (c) => {
      const body = await liveTopics.remember(page.path, async () =>
        readyHtml(publicationPage(await liveTopics.publication(), page)),
      );
      return answerPage(c, body, PLAIN_PAGE_POLICY);
    });
  }

  app.get(MANIFEST_PATH, async (c) => {
    const { name } = await liveTopics.publication();
    return answerReady(c, new ReadyBody(manifest(name), 'application/manifest+json'));
  });
}
