import fc from 'fast-check';
import { expect, test } from 'vitest';

import { draftSchema, emailSchema } from '../schemas';
import { splitListItems } from './list-items';
import { tidyLine, tidyListItem, tidyParagraphs } from './tidy';

test.each([
  '•\tRents rose',
  '•Rents rose',
  '• • Rents rose',
  '\uF0B7\tRents rose',
  'o\tRents rose',
  '  - Rents rose',
  '* Rents rose',
  '1.\tRents rose',
  '12. Rents rose',
  '(3) Rents rose',
  'b)\tRents rose',
  'iv.\tRents rose',
  '\u200B–\u00A0Rents\r\nrose\uFEFF',
  'Re\u00ADnts \u2009 rose\u2028',
])('%j is tidied', (pasted) => {
  expect(tidyListItem(pasted)).toBe('Rents rose');
});

test.each([
  '1.5 million people rent',
  '40 states have caps',
  '2024. A year of rises',
  '-3% was the change',
  '- 3% was the change',
  '1. FC Köln objects',
  '3. place went to the hosts',
  'J. Doe objects',
  '9/11 changed it',
  '*Not* a list',
  '401(k) plans grew',
  '✔️ Checked',
  '👩‍👩‍👧 and 🏳️‍🌈 and 1️⃣',
  'می\u200Cخواهم',
])('%j stays as it is', (text) => {
  expect(tidyListItem(text)).toBe(text);
  expect(splitListItems(text)).toEqual([text]);
});

test.each(['\u200B', ' \u200D\u200E ', '\u3164', '\uFE0F\u2060'])('%j is empty', (text) => {
  expect(tidyLine(text)).toBe('');
});

test.each([
  ['One.\nTwo.\r\nThree.\n', ['One.', 'Two.', 'Three.']],
  ['1. A cap helps', ['A cap helps']],
  ['One\nTwo\nThree', ['One', 'Two', 'Three']],
  ['•\tone goes\nOn\n•\ttwo', ['one goes On', 'two']],
  ['1. 40 states\n2. US cities', ['40 states', 'US cities']],
  [
    'Rents rose in\nBoston and\nelsewhere.\n\nWages did not.',
    ['Rents rose in Boston and elsewhere.', 'Wages did not.'],
  ],
])('%j is split', (pasted, items) => {
  expect(splitListItems(pasted)).toEqual(items);
});

test('tidy text is not changed by tidying it again', () => {
  const unit = fc.constantFrom(...'•-*1.)oAb \t\n\u200B\u200D\u00A0\u3164');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      for (const tidy of [tidyLine, tidyListItem, tidyParagraphs])
        expect(tidy(tidy(text))).toBe(tidy(text));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a draft is tidied before it is measured, and only its lists lose their marks', () => {
  const bullet = 'x'.repeat(200);
  const opinions = [{ headline: '1. Build\nmore', bullets: [`•\t${bullet}`] }];
  expect(draftSchema.parse({ title: '\u200B', summary: 'A\nb.\n\nC.', opinions })).toMatchObject({
    title: '',
    summary: 'A b.\n\nC.',
    opinions: [{ headline: '1. Build more', bullets: [bullet] }],
  });
});

test.each([
  ['r&d@example.org', 'r&d@example.org'],
  ["o'neil=x/y@example.org", "o'neil=x/y@example.org"],
  ['mailto:Ann@example.org\u200B', 'ann@example.org'],
  ['ann@bücher.example', 'ann@xn--bcher-kva.example'],
  ['ann@BU\u0308CHER.example', 'ann@xn--bcher-kva.example'],
  ['ann@xn--bcher-kva.example', 'ann@xn--bcher-kva.example'],
])('%j is an address', (typed, address) => {
  expect(emailSchema.parse(typed)).toBe(address);
});

test.each([
  'ann@example',
  'a..b@example.org',
  'a@example.org,b@example.org',
  '"a b"@example.org',
  'a\r\nb@example.org',
  '\uD800@example.org',
])('%j is not an address', (typed) => {
  expect(emailSchema.safeParse(typed).success).toBe(false);
});
