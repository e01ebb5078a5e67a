import type { CALLS } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import type { Services } from '../services';
import { accountRoutes } from './accounts';
import { editorRoutes } from './editor';
import { feedRoutes } from './feeds';
import { flagRoutes } from './flags';
import { healthRoutes } from './health';
import { noticeRoutes } from './notices';
import { pictureRoutes } from './pictures';
import { publicationRoutes } from './publication';
import { reactionRoutes } from './reactions';
import { resultRoutes } from './results';
import { searchRoutes } from './search';
import { settingsRoutes } from './settings';
import { topicRoutes } from './topics';

/** Search comes before topics, whose `:id` would match it. */
export function apiRoutes(services: Services): Handlers<typeof CALLS> {
  return {
    ...healthRoutes(services),
    ...accountRoutes(services),
    ...settingsRoutes(services),
    ...noticeRoutes(services),
    ...searchRoutes(services),
    ...topicRoutes(services),
    ...reactionRoutes(services),
    ...flagRoutes(services),
    ...resultRoutes(services),
    ...editorRoutes(services),
    ...pictureRoutes(services),
    ...publicationRoutes(services),
    ...feedRoutes(services),
  };
}
