import { setImmediate as nextTurn } from 'node:timers/promises';

import type { SearchPage } from '@opinion-spectrum/contract';
import { and, inArray, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { readLiveTopics } from '../topics/public-topics';
import { IS_LIVE, topics } from '../schema/topics';
import type { Storage } from '../storage';
import { TopicIndex } from './topic-index';

const TOPICS_PER_READ = 50;
/** Few enough that other requests wait only milliseconds while an archive is being indexed. */
const TOPICS_PER_TURN = 4;

const EVERYTHING = Symbol('everything');

/** The versions of these topics that are live. A version changes with a topic's words or date. */
async function liveVersions(db: Db, ids?: string[]): Promise<Map<string, string>> {
  const rows = await db
    .select({
      id: topics.id,
      version: sql<string>`${topics.revision} || ' ' || extract(epoch from ${topics.publishAt})`,
    })
    .from(topics)
    .where(and(IS_LIVE, ids && inArray(topics.id, ids)));
  return new Map(rows.map(({ id, version }) => [id, version]));
}

/** Searches an index in memory, which first catches up with every write that has been signalled. */
export class TopicSearch {
  private index = new TopicIndex();
  private outdated: Set<string> | typeof EVERYTHING = EVERYTHING;
  private updating: Promise<void> | null = null;

  constructor(private readonly storage: Storage) {
    storage.watch('topic', (id) => {
      if (id === null) this.outdated = EVERYTHING;
      else if (this.outdated !== EVERYTHING) this.outdated.add(id);
    });
  }

  async find(query: string, cursor?: string): Promise<SearchPage> {
    await this.catchUp();
    return this.index.search(query, cursor);
  }

  /** Once `stopping` aborts it gives up early, and the next call does the rest. */
  async catchUp(stopping?: AbortSignal): Promise<void> {
    while (!stopping?.aborted && (this.updating || this.isBehind)) {
      await (this.updating ??= this.update(stopping).finally(() => (this.updating = null)));
    }
  }

  private get isBehind(): boolean {
    return this.outdated === EVERYTHING || this.outdated.size > 0;
  }

  private async update(stopping?: AbortSignal): Promise<void> {
    if (this.index.isMostlyLeftovers) {
      this.index = new TopicIndex();
      this.outdated = EVERYTHING;
    }
    const ids = this.outdated === EVERYTHING ? undefined : [...this.outdated];
    this.outdated = new Set();
    let isComplete = false;
    try {
      isComplete = await this.reindex(ids, stopping);
    } finally {
      if (!isComplete) this.outdated = EVERYTHING;
    }
  }

  private async reindex(ids: string[] | undefined, stopping?: AbortSignal): Promise<boolean> {
    const { index } = this;
    const versions = await liveVersions(this.storage.db, ids);
    for (const id of ids ?? index.ids) {
      if (versions.get(id) !== index.versionOf(id)) index.remove(id);
    }
    const missing = [...versions.keys()].filter((id) => !index.versionOf(id));
    while (missing.length > 0 && !stopping?.aborted) {
      const batch = await readLiveTopics(this.storage.db, missing.splice(-TOPICS_PER_READ));
      for (const [place, topic] of batch.entries()) {
        if (place % TOPICS_PER_TURN === 0) await nextTurn();
        index.put(topic, versions.get(topic.id) as string);
      }
    }
    return missing.length === 0;
  }
}
