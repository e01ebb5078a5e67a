import { weeksOf } from './weeks';

const debate = (localTime: string, completed = true) => ({
  at: new Date(localTime).toISOString(),
  completed,
});

test("weeks turn at the reader's midnight on Monday, across a new year", () => {
  const weeks = weeksOf(
    [
      debate('2026-11-15T23:59'),
      debate('2026-11-16T00:00'),
      debate('2026-12-28T00:00', false),
      debate('2027-01-03T23:59'),
      debate('2027-01-04T00:00'),
    ],
    new Date('2027-01-10T23:59'),
  );
  expect(weeks.map(({ debates }) => debates)).toEqual([1, 0, 0, 0, 0, 0, 2, 1]);
  expect(weeks.map(({ completed }) => completed)).toEqual([1, 0, 0, 0, 0, 0, 1, 1]);
});
