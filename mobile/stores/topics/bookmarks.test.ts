import { dailyTopic } from '@/test/topics';

import { addBookmark, bookmarkedTopics, MOST_BOOKMARKS, removeBookmark } from './bookmarks';
import { MOST_TOPICS_SAVED } from './saved-topics';

test('past either limit a save is refused, and no earlier one is dropped', () => {
  const topics = Array.from({ length: MOST_BOOKMARKS }, (_, index) => dailyTopic(index + 2));
  expect(topics.every(addBookmark)).toBe(true);
  expect(addBookmark(dailyTopic(1))).toBe(false);
  expect(bookmarkedTopics()).toEqual(topics);

  removeBookmark(topics[0].id);
  const summary = 'a'.repeat(MOST_TOPICS_SAVED.characters);
  expect(addBookmark(dailyTopic(1, { summary }))).toBe(false);
  expect(addBookmark(dailyTopic(1))).toBe(true);
});
