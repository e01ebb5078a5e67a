import { dayLabel } from './dates';

const at = (...parts: [number, number, number, number, number]) => new Date(...parts);

test.each([
  [at(2027, 0, 6, 0, 1), 'Today'],
  [at(2027, 0, 5, 23, 59), 'Yesterday'],
  [at(2027, 0, 5, 0, 0), 'Yesterday'],
  [at(2027, 0, 4, 23, 59), 'Jan 4'],
  [at(2026, 11, 31, 12, 0), 'Dec 31, 2026'],
  [at(2027, 0, 7, 9, 0), 'Jan 7'],
])("days are the reader's calendar days, not spans of 24 hours (%#)", (time, label) => {
  expect(dayLabel(time.toISOString(), at(2027, 0, 6, 0, 5))).toBe(label);
});
