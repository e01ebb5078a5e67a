import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { rowsOf } from '../support/account-helpers';
import { succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { sharedNewsroom } from '../support/shared-newsroom';

const PUBLIC_URL = 'https://news.example.org';
const newsroom = await sharedNewsroom({ PUBLIC_URL });
const editor = await newsroom.editor();

const open = (path: string) => fetch(newsroom.url + path, { redirect: 'manual' });
const textAt = async (path: string) => (await open(path)).text();
const pathsIn = async (sitemap: string) =>
  [...(await textAt(sitemap)).matchAll(/<loc>https:\/\/news\.example\.org(.*?)</g)].map(
    ([, path]) => path,
  );

test('a change keeps the other fields, and an emptied page goes back to its default', async () => {
  const defaults = await succeeded(newsroom.guest.get('/publication'));
  expect(defaults.privacy).toMatch(/starting point.*90 days.*30 days.*keeps the latest 7/s);
  await succeeded(editor.put('/editor/publication', defaults));
  expect(await rowsOf(newsroom, 'publication')).toEqual([]);
  expect(await textAt('/settings')).toContain('<title>Opinion Spectrum News<');

  await succeeded(editor.put('/editor/publication', { name: ' The\r\nForum ', privacy: 'Ours' }));
  expect(await textAt('/settings')).toContain('<title>The Forum<');
  expect(await textAt('/privacy')).toContain('>Ours<');
  await succeeded(editor.put('/editor/publication', { privacy: ' ' }));
  expect(await succeeded(newsroom.guest.get('/publication'))).toEqual({
    ...defaults,
    name: 'The Forum',
  });
});

test('each bad field is refused by its name', async () => {
  const change = { name: ' \u0007', contactEmail: 'desk', terms: 'x'.repeat(20_001) };
  const { status, body } = await editor.put('/editor/publication', change);
  expect([status, Object.keys(body.error.fields).sort()]).toEqual([
    422,
    Object.keys(change).sort(),
  ]);
});

test('a redirect keeps its query', async () => {
  expect((await open('/privacy/?from=store')).headers.get('location')).toBe('/privacy?from=store');
});

test('the sitemap lists each live topic once, in parts when there are many', async () => {
  expect(await textAt('/robots.txt')).toContain(`Sitemap: ${PUBLIC_URL}/sitemap.xml`);
  const pages = ['/', '/about', '/privacy', '/terms'];
  expect(await pathsIn('/sitemap.xml')).toEqual(pages);
  const { id } = await newsroom.publish();
  await succeeded(editor.post('/editor/topics', validDraft()));
  expect(await pathsIn('/sitemap.xml')).toEqual([...pages, `/topic/${id}`]);

  // More than one file may hold.
  const count = 50_001;
  await newsroom.stopJobs();
  await newsroom.services.storage.write(
    (tx) =>
      tx.execute(sql`
      insert into topics (author_id, state, title, summary, indexed_revision, publish_at, created_at, updated_at)
      select ${editor.user.id}, 'archived', '', '', 1, now(), now(), now() from generate_series(1, ${count}::int)`),
    { noTimeout: true },
  );
  await succeeded(editor.post(`/editor/topics/${id}/withdraw`));
  const parts = await pathsIn('/sitemap.xml');
  const paths: string[] = [];
  for (const part of parts) paths.push(...(await pathsIn(part)));
  expect(paths).toHaveLength(count + pages.length);
  expect(new Set(paths).size).toBe(paths.length);
  expect(paths).not.toContain(`/topic/${id}`);
  for (const part of [0, 'x', parts.length + 1]) {
    expect((await open(`/sitemap.xml?part=${part}`)).status).toBe(404);
  }
});
