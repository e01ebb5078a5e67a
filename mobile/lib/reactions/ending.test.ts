import { describeEnding } from './ending';

const ids = ['a', 'b', 'c', 'd'];
const topic: any = { opinions: ids.map((id) => ({ id, headline: id.toUpperCase() })) };
const ofTen = (supporters: number) => ({
  strong_support: 1,
  support_some: supporters - 1,
  not_full_picture: 0,
  disagree: 10 - supporters,
  strong_oppose: 0,
});

test.each([
  [[9, 6, 2, 1], 'b', 'Both sides supported “B”'],
  [[2, 4, 7, 1], null, '70% supported the leading opinion, “C”'],
  [[5, 4, 2, 5], null, 'No opinion came out ahead.'],
  [[9, 4, 2, null], null, 'Too few readers have reacted for a result.'],
])('supporters %j with common ground %s', (supporters, commonGround, ending) => {
  const opinions: any = supporters.map((count, index) => ({
    opinionId: ids[index],
    tally: { counts: count && ofTen(count) },
  }));
  expect(describeEnding(topic, { opinions, commonGround })).toBe(ending);
});
