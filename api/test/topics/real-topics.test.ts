import { expect, test } from 'vitest';

import { readRealData, REAL_DATA_DIR } from '../support/drafts';
import { openNewsroom } from '../support/newsroom';
import { everyPage, idsOf, search } from '../support/topic-helpers';

test.runIf(REAL_DATA_DIR)(
  'every real draft is published, paged, filtered and found by its title',
  { timeout: 360_000 },
  async ({ onTestFinished }) => {
    const newsroom = await openNewsroom();
    onTestFinished(() => newsroom.close());
    const drafts = readRealData('topics.json');
    for (const draft of drafts) await newsroom.publish(draft);

    const topics = await everyPage(newsroom.guest, '/topics');
    // One bullet holds a soft hyphen, which is all that tidying may change in this text.
    const tidied = JSON.parse(JSON.stringify(drafts).replaceAll('\u00AD', ''));
    expect(topics.toReversed()).toMatchObject(tidied);
    for (const category of new Set(topics.map((topic) => topic.category))) {
      const filtered = await everyPage(newsroom.guest, `/topics?categories=${category}`);
      expect(filtered).toEqual(topics.filter((topic) => topic.category === category));
    }
    for (const { id, title } of topics) {
      expect(idsOf(await search(newsroom.guest, title)).slice(0, 2), title).toContain(id);
    }
  },
);
