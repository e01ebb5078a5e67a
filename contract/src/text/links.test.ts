import { expect, test } from 'vitest';

import { linkIdentity } from './link-identity';
import { linkProblem, tidyLink } from './links';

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
  ['https://post', 'whole site name'],
  ['https://post..example/a', 'whole site name'],
  ['https://post;example.org/a', 'whole site name'],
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

test.each([
  'https://https://post.example/a',
  'http://HTTPS://post.example/a',
  'https://post,example/a',
  'https//post.example/a',
  'https:/post.example/a',
  '<https://post.example/a>',
  'https://post.example/a\u200B',
  '\u200Ehttps://post.example/a\u200D ',
])('%j is mended', (link) => {
  expect(tidyLink(link)).toBe('https://post.example/a');
});

test.each([
  'https://post.example/0,123,a.html?utm_source=x',
  'https://archive.example/2020/https://post.example/a',
])('%j is stored as it is', (link) => {
  expect(tidyLink(link)).toBe(link);
});

test.each([
  'https://post.example/a?id=1&p=2&utm_source=x',
  'http://www.post.example/a/?p=2&fbclid=x&id=1',
  'https://post.example/%61?UTM_Medium=x&id=1&smid=y&p=2',
  'https://www.google.com/url?url=https%3A%2F%2Fpost.example%2Fa%3Fid%3D1%26p%3D2',
])('%j is the same article', (link) => {
  expect(linkIdentity(link)).toBe('post.example/a?id=1&p=2');
});

test.each(['a?autumn_source=1', 'a?cid=7', 'a?ref=1234', 'utm_source/a', 'url?url=b'])(
  '%j only looks like tracking',
  (path) => {
    expect(linkIdentity(`https://post.example/${path}`)).toBe(`post.example/${path}`);
  },
);
