import { DAY_MS, POSITIONS, type Topic } from '@opinion-spectrum/contract';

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
    placement: null,
    corrections: [],
    correction: null,
    correctedAt: null,
    picture: null,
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
