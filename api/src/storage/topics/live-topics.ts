import {
  canonicalFilter,
  MINUTE_MS,
  type Publication,
  type Topic,
  type TopicPage,
} from '@opinion-spectrum/contract';
import { LRUCache } from 'lru-cache';

import { type ReadyBody, readyJson } from '../../lib/ready-body';
import { type PageQuery, readLivePage, readLiveTopics } from './public-topics';
import { readPublication } from '../publication/publication';
import { TopicSearch } from '../search/topic-search';
import type { Storage } from '../storage';

/** Of uncompressed bodies. Their compressed forms add up to two thirds as much again. */
const CACHE_BYTES = 12 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;
/** Only a backstop, should a database connection die without a sign and bring no more signals. */
const LONGEST_KEPT_MS = MINUTE_MS;

/** What readers may see, cached until the publication or a live topic changes on any instance. */
export type LiveTopics = {
  page: (query: PageQuery) => Promise<TopicPage>;
  /** Null unless the topic is published or archived. The id must be a well-formed one. */
  topic: (id: string) => Promise<Topic | null>;
  pageBody: (query: PageQuery) => Promise<ReadyBody>;
  topicBody: (id: string) => Promise<ReadyBody | null>;
  publication: () => Promise<Publication>;
  publicationBody: () => Promise<ReadyBody>;
  search: TopicSearch;
  /** Keeps any other answer that is made from these. A null is not kept. */
  remember: <Body extends ReadyBody | null>(
    key: string,
    build: () => Promise<Body>,
  ) => Promise<Body>;
};

function cacheUntilChange(storage: Storage): LiveTopics['remember'] {
  const kept = new LRUCache<string, ReadyBody>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (body, key) => body.bytes.length + key.length + ENTRY_OVERHEAD_BYTES,
    ttl: LONGEST_KEPT_MS,
  });
  const building = new Map<string, Promise<ReadyBody | null>>();
  for (const kind of ['topic', 'publication'] as const) {
    storage.watch(kind, () => {
      kept.clear();
      building.clear();
    });
  }

  async function remember<Body extends ReadyBody | null>(
    key: string,
    build: () => Promise<Body>,
  ): Promise<Body> {
    const known = kept.get(key) ?? building.get(key);
    if (known) return known as Body | Promise<Body>;

    const pending = build();
    building.set(key, pending);
    // A read that a write overtakes still answers its waiting callers, but is not cached.
    const isCurrent = (): boolean => building.get(key) === pending;
    try {
      const body = await pending;
      if (body && isCurrent()) kept.set(key, body);
      return body;
    } finally {
      if (isCurrent()) building.delete(key);
    }
  }
  return remember;
}

export async function createLiveTopics(storage: Storage): Promise<LiveTopics> {
  const remember = cacheUntilChange(storage);

  function pageBody({ categories = [], cursor = '', limit }: PageQuery): Promise<ReadyBody> {
    const filter = canonicalFilter(categories);
    return remember(`page ${filter} ${limit} ${cursor}`, async () =>
      readyJson(await readLivePage(storage.db, { categories: filter, cursor, limit })),
    );
  }

  function topicBody(id: string): Promise<ReadyBody | null> {
    return remember(`topic ${id}`, async () => {
      const [topic] = await readLiveTopics(storage.db, [id]);
      return topic ? readyJson(topic) : null;
    });
  }

  const publicationBody = (): Promise<ReadyBody> =>
    remember('publication', async () => readyJson(await readPublication(storage.db)));

  return {
    remember,
    publicationBody,
    publication: async () => JSON.parse((await publicationBody()).bytes.toString()),
    search: new TopicSearch(storage),
    pageBody,
    topicBody,
    page: async (query) => JSON.parse((await pageBody(query)).bytes.toString()),
    topic: async (id) => {
      const body = await topicBody(id);
      return body && JSON.parse(body.bytes.toString());
    },
  };
}
