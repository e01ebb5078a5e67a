import { expect, test } from 'vitest';

import { linkIdentity, linkProblem, tidyLink } from './links';

test('a pasted link loses its spaces and the case of its scheme, and nothing else', () => {
  expect(tidyLink('\u00A0 HTTPS://Example.org/Path?Q=1\n')).toBe('https://Example.org/Path?Q=1');
});

test.each([' HTTPS://example.org/a ', 'https://münchen.example/straße?a=1#b'])(
  '"%s" is a good link',
  (link) => {
    expect(linkProblem(link)).toBeNull();
  },
);

test.each([
  ['', 'Add the link'],
  ['http://example.org', 'not http:'],
  [' JavaScript:alert(1)', 'not javascript:'],
  ['data:text/html,hello', 'not data:'],
  ['example.org/a', 'starts with https://'],
  ['//example.org/a', 'starts with https://'],
  ['https:example.org', 'starts with https://'],
  ['https://', 'starts with https://'],
  ['https://example.org/a b', 'spaces'],
  ['https://name:secret@example.org', 'user name'],
])('"%s" is refused with "%s"', (link, words) => {
  expect(linkProblem(link)).toContain(words);
});

test('two spellings of one address are the same link, and other pages are not', () => {
  const identity = linkIdentity('https://example.org/a');
  expect(linkIdentity(' HTTPS://EXAMPLE.org:443/a/#top')).toBe(identity);
  expect(linkIdentity('https://example.org/A')).not.toBe(identity);
  expect(linkIdentity('https://example.org/a?id=2')).not.toBe(identity);
});
