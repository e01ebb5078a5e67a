import { randomUUID } from 'node:crypto';

import { API_PREFIX, LARGEST_BODY_BYTES } from '@opinion-spectrum/contract';
import { errorBodySchema } from '@opinion-spectrum/contract/schemas';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { apiClient, EDITOR_EMAIL, PASSWORD, succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
// One of the routes adds the starter feeds, which no test may request.
await newsroom.stopJobs();

const { body: document } = await newsroom.guest.get('/openapi.json');
const routes = Object.entries<any>(document.paths).flatMap(([path, operations]) =>
  Object.entries<any>(operations).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    operation,
  })),
);

/** Written out here, so that opening a route to guests takes a change in two places. */
const OPEN_TO_GUESTS = [
  'GET /health',
  'GET /time',
  'GET /archive',
  'GET /overview',
  'GET /publication',
  'GET /topics',
  'GET /topics/search',
  'GET /topics/{id}',
  'POST /auth/sign-up',
  'POST /auth/sign-in',
  'POST /auth/email-link',
  'POST /auth/email-link/verify',
];

/** A new session each time, because some of the routes end the one that calls them. */
const signedIn = async (email: string) =>
  newsroom.withSession(await newsroom.services.accounts.openSession(email));

test.for(routes)(
  '$name admits exactly who it should',
  async ({ name, method, path, operation }) => {
    const callers = {
      guest: newsroom.guest,
      forger: apiClient(newsroom.url, `${(await signedIn(EDITOR_EMAIL)).token}x`),
      reader: await signedIn(`${randomUUID()}@example.org`),
      editor: await signedIn(EDITOR_EMAIL),
    };
    const outcomes = {};
    for (const [who, client] of Object.entries(callers)) {
      const { status } = await client.call(method, path.replace('{id}', randomUUID()));
      outcomes[who] = status === 401 || status === 403 || status >= 500 ? status : 'in';
    }

    const guest = OPEN_TO_GUESTS.includes(name) ? 'in' : 401;
    expect(outcomes).toEqual({
      guest,
      forger: guest,
      reader: path.startsWith('/editor') ? 403 : 'in',
      editor: 'in',
    });
    expect(operation.security.length === 0).toBe(guest === 'in');
  },
);

const awkward = fc.oneof(
  fc.constantFrom<unknown>(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    "'; drop table topics; --",
    '%_\\',
    '<script>',
    'x'.repeat(5000),
    '🗳️'.repeat(300),
    'a:* & !(b | c)',
    '0000-00-00T00:00:00Z',
    '0001-01-01T00:00:00+14:00',
    '9999-12-31T23:59:59-12:00',
    '2030-02-30T00:00:00Z',
    0,
    -1,
    1.5,
    2 ** 31,
    2 ** 53,
    1e308,
    null,
    true,
    [],
    {},
    [null],
    [[]],
    { __proto__: null, constructor: 1 },
    ...[[1e308, randomUUID()], [-(2 ** 53) + 1, randomUUID()], ['\0', '\0'], [1e15], [-1], []].map(
      (place) => Buffer.from(JSON.stringify(place)).toString('base64url'),
    ),
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Every path to a value inside `value`, itself included. */
function pathsIn(value): string[][] {
  const inner = value && typeof value === 'object' ? Object.entries(value) : [];
  return [[], ...inner.flatMap(([key, child]) => pathsIn(child).map((path) => [key, ...path]))];
}

function replaced(value, [key, ...rest]: string[], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [] : {}, value, {
    [key]: replaced(value[key], rest, replacement),
  });
}

const resolve = (schema) =>
  schema?.$ref ? document.components.schemas[schema.$ref.split('/').pop()] : schema;
const soon = new Date(Date.now() + 3_600_000).toISOString();

/** A good value for each field, so that one bad one gets past the checks on the others. */
const GOOD = {
  ...validDraft(),
  id: null,
  revision: 1,
  publishAt: soon,
  chosenAt: soon,
  from: soon,
  to: soon,
  choice: 'disagree',
  email: 'someone@example.org',
  password: PASSWORD,
  token: 'token',
  code: '123456',
  q: 'debate',
  limit: 5,
  // This server itself, so that no spoiled address can lead anywhere else.
  url: newsroom.url,
};

test.for(routes)(
  '$name answers bad requests with the error shape, never a 5xx',
  async ({ method, path, operation }) => {
    const pick = (names: string[]) => Object.fromEntries(names.map((name) => [name, GOOD[name]]));
    const bodySchema = resolve(operation.requestBody?.content['application/json']?.schema);
    const editor = await signedIn(EDITOR_EMAIL);
    const draft = await succeeded(editor.post('/editor/topics', validDraft()));
    const live = await succeeded(editor.post('/editor/topics', validDraft()));
    await succeeded(editor.post(`/editor/topics/${live.id}/publish`));
    const good = {
      id: { editor: draft.id, opinions: live.opinions[0].id }[path.split('/')[1]] ?? live.id,
      query: pick(
        (operation.parameters ?? []).filter((each) => each.in === 'query').map(({ name }) => name),
      ),
      body: bodySchema && pick(Object.keys(bodySchema.properties)),
    };

    const asText = (value) =>
      encodeURIComponent(
        String(typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
      );
    const property = fc.asyncProperty(
      fc.constantFrom(...pathsIn(good).slice(1)),
      awkward,
      async (where, value) => {
        fc.pre(where.join('.') !== 'body.url' || !/^[\s\w:/.[\]-]*\w[.:]/.test(String(value)));
        const { id, query, body } = replaced(good, where, value);
        const search = Object.entries(query ?? {})
          .filter(([, each]) => each !== undefined)
          .map(([name, each]) => `${asText(name)}=${asText(each)}`);
        const answer = await editor.call(
          method,
          `${path.replace('{id}', `${asText(id)}`)}?${search.join('&')}`,
          method === 'GET' ? undefined : body,
        );
        expect(answer.status).toBeLessThan(500);
        if (answer.status >= 400) errorBodySchema.parse(answer.body);
      },
    );
    await fc.assert(property, {
      seed: 7,
      numRuns: Math.min(300, pathsIn(good).length * 15),
      endOnFailure: true,
    });
  },
);

test('malformed JSON and a body over 256 kB are refused, also when it comes in chunks', async () => {
  const oversized = JSON.stringify({ email: 'x'.repeat(LARGEST_BODY_BYTES) });
  expect(await newsroom.guest.post('/auth/sign-in', '{"email":')).toMatchObject({
    status: 400,
    body: { error: { code: 'malformed_json' } },
  });
  expect(await newsroom.guest.post('/auth/sign-in', oversized)).toMatchObject({
    status: 413,
    body: { error: { code: 'too_large' } },
  });
  const chunked = await fetch(`${newsroom.url}${API_PREFIX}/auth/sign-in`, {
    method: 'POST',
    body: new Blob([oversized]).stream(),
    duplex: 'half',
  });
  expect(chunked.status).toBe(413);
});

test('answers carry the security headers', async () => {
  for (const path of ['/topics', '/nowhere']) {
    expect(Object.fromEntries((await newsroom.guest.get(path)).headers)).toMatchObject({
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  }
});
