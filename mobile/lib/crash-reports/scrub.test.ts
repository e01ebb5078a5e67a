import { routeOf, scrubEvent } from './scrub';

test('a call is named by its route alone', () => {
  expect(routeOf('/opinions/abcdefab-abcd-abcd-abcd-abcdefabcdef/reaction')).toBe(
    '/opinions/:id/reaction',
  );
  expect(routeOf('/topics/search?q=secret')).toBe('/topics/search');
});

test("a phone's crash keeps its place in the code, and nothing else", () => {
  const frame = { function: 'OpinionCard', lineno: 1, colno: 4821 };
  const scrubbed = scrubEvent({
    type: undefined,
    message: 'secret',
    user: { email: 'secret@example.org' },
    request: { url: 'https://example.org/?q=secret' },
    breadcrumbs: [{ message: 'secret' }],
    extra: { secret: true },
    tags: { os: 'ios', route: 'secret' },
    debug_meta: {
      images: [{ type: 'sourcemap', code_file: '/data/secret/main.jsbundle', debug_id: 'id' }],
    },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'secret',
          stacktrace: {
            frames: [
              { function: 'secret', filename: 'example.org' },
              { ...frame, filename: '/data/secret/main.jsbundle', vars: { secret: true } },
            ],
          },
        },
      ],
    },
  });
  expect(JSON.stringify(scrubbed)).not.toContain('secret');
  expect(scrubbed.debug_meta?.images).toEqual([
    { type: 'sourcemap', code_file: 'app:///main.jsbundle', debug_id: 'id' },
  ]);
  expect(scrubbed.exception?.values).toMatchObject([
    { type: 'TypeError', stacktrace: { frames: [{ ...frame, filename: 'app:///main.jsbundle' }] } },
  ]);
});
