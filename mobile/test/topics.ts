import {
  CATEGORIES,
  type Category,
  DAY_MS,
  POSITIONS,
  type Topic,
} from '@opinion-spectrum/contract';

const NOW = Date.now();

/** "Topic 1" is today's, "Topic 2" yesterday's, and so on. */
export function dailyTopic(number: number, changes: Partial<Topic> = {}): Topic {
  const publishAt = new Date(NOW - (number - 1) * DAY_MS).toISOString();
  return {
    id: `topic-${number}`,
    title: `Topic ${number}`,
    category: 'Politics',
    summary: 'The council votes next month.',
    publishAt,
    updatedAt: publishAt,
    state: 'published',
    leftLabel: null,
    rightLabel: null,
    correction: null,
    correctedAt: null,
    facts: [1, 2, 3].map((nth) => ({
      id: `${number}.${nth}`,
      text: `Fact ${nth}.`,
      sourceUrl: null,
    })),
    opinions: POSITIONS.map((position) => ({
      id: `opinion-${number}.${position}`,
      position,
      url: 'https://example.org/',
      headline: `Headline ${position}`,
      publication: 'Publication',
      byline: null,
      paywalled: false,
      bullets: ['One.', 'Two.', 'Three.'],
    })),
    ...changes,
  };
}

export const dailyTopics = (
  length: number,
  changesFor = (_number: number): Partial<Topic> => ({}),
) => Array.from({ length }, (_, index) => dailyTopic(index + 1, changesFor(index + 1)));

/** Answers for `serve`, from an archive that is sorted newest first and may change between calls. */
export function archiveOf(topics: Topic[]) {
  const within = (filter: Category[]) => topics.filter(({ category }) => filter.includes(category));
  return {
    'GET /topics': ({ params: { categories, cursor, limit } }) => {
      const all = within(categories?.split(',') ?? CATEGORIES);
      const rest = all.slice(all.findIndex(({ id }) => id === cursor) + 1);
      return {
        topics: rest.slice(0, limit),
        nextCursor: rest.length > limit ? rest[limit - 1].id : null,
      };
    },
    'GET /overview': () => ({
      counts: Object.fromEntries(CATEGORIES.map((name) => [name, within([name]).length])),
      newest: topics[0] ?? null,
      withdrawnIds: [],
      samples: false,
    }),
  };
}
