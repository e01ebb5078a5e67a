import { renderHook } from '@testing-library/react-native';

import {
  markOpinionRead,
  markTopicSeen,
  MOST_TOPICS_REMEMBERED,
  useTopicProgress,
} from './reading-progress';

function progressOf(id: string, opinionIds = ['a', 'b', 'c', 'd']) {
  const opinions = opinionIds.map((opinionId, stop) => ({ id: opinionId, position: stop + 1 }));
  const { result, unmount } = renderHook(() => useTopicProgress({ id, opinions }));
  unmount();
  return result.current;
}

it('keeps a mark with its opinion when an editor moves or replaces one', () => {
  markOpinionRead('topic', 'a');
  markOpinionRead('topic', 'b');
  markTopicSeen('topic');
  expect(progressOf('topic')).toEqual({ seen: true, read: [1, 2], firstUnread: 3 });
  expect(progressOf('topic', ['c', 'new', 'a', 'd'])).toMatchObject({ read: [3], firstUnread: 1 });
});

it('forgets the oldest topic once it is full', () => {
  for (let count = 0; count <= MOST_TOPICS_REMEMBERED; count += 1) markTopicSeen(`topic-${count}`);
  expect(progressOf('topic-0').seen).toBe(false);
  expect(progressOf('topic-1').seen).toBe(true);
});
