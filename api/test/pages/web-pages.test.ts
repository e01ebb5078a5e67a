import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom({ PUBLIC_URL: 'https://news.example.org' });

async function open(path: string, headers = {}) {
  const response = await fetch(newsroom.url + path, { headers, redirect: 'manual' });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

const tag = (html: string, name: string) =>
  new RegExp(`property="${name}" content="([^"]*)"`).exec(html)?.[1];
const dataIn = (html: string) => JSON.parse(/id="page-data">(.*?)<\/script>/s.exec(html)![1]);

describe("the server's pages", () => {
  it('write the newest topic into the first page, and follow each change', async () => {
    expect((await open('/')).html).not.toContain('<article');
    await newsroom.publish({ title: 'Earlier' });
    const topic = await newsroom.publish({ title: 'Latest' });

    const { html, headers } = await open('/');
    expect(html).toMatch(/<h1[^>]*>Latest<\/h1>.*<h2>Quick Facts<\/h2>.*This is the fourth fact/s);
    expect(html).toMatch(/type="application\/rss\+xml"[^>]+href="\/rss\.xml"/);
    expect((await open('/', { 'If-None-Match': headers.get('etag') })).status).toBe(304);

    await succeeded((await newsroom.editor()).post(`/editor/topics/${topic.id}/withdraw`));
    expect((await open('/')).html).not.toContain('Latest');
  });

  it('give a link its preview, at the public address', async () => {
    const topic = await newsroom.publish({ title: 'Tolls', summary: 'Who pays?' });
    for (const path of [topic.id, topic.id.toUpperCase(), `${topic.id}/spectrum?position=9`]) {
      const { html } = await open(`/topic/${path}`, { 'X-Forwarded-Host': 'other.example.org' });
      expect(
        ['title', 'description', 'url', 'image'].map((name) => tag(html, `og:${name}`)),
      ).toEqual([
        'Tolls',
        'Who pays?',
        `https://news.example.org/topic/${topic.id}`,
        'https://news.example.org/preview.png',
      ]);
    }
    expect((await open(`/topic/${topic.id}/`)).headers.get('location')).toBe(`/topic/${topic.id}`);
  });

  it('answer 404, and tell nothing, for a topic that readers cannot see', async () => {
    const asEditor = await newsroom.editor();
    const draft = await succeeded(asEditor.post('/editor/topics', validDraft({ title: 'Secret' })));
    const paths = [draft.id, `${draft.id}/spectrum`, randomUUID(), 'nonsense', 'a.b', '%00'];
    for (const path of [...paths.map((rest) => `/topic/${rest}`), '/topic', '/nowhere']) {
      const { status, html } = await open(path);
      expect(status, path).toBe(404);
      expect(html).toContain('<div id="root">');
      expect(html).not.toContain('Secret');
    }
    for (const path of ['/search', '/sign-in/verify?token=x', '/editor/new']) {
      expect((await open(path)).status, path).toBe(200);
    }
  });

  it('keep markup in every field as text', async () => {
    const text = `</script><mark>"'$&$\`<!--`;
    const published = await newsroom.publish({
      title: text,
      summary: text,
      leftLabel: text.slice(0, 20),
      rightLabel: 'No',
      facts: [1, 2, 3].map(() => ({ text, sourceUrl: 'https://example.org/?q="><mark>' })),
    });
    const asEditor = await newsroom.editor();
    await succeeded(
      asEditor.put(`/editor/topics/${published.id}`, { ...published, correction: text }),
    );

    for (const path of ['/', `/topic/${published.id}`]) {
      const { html } = await open(path);
      expect(html).not.toContain('<mark');
      expect(html).toContain('&lt;/script&gt;&lt;mark&gt;&quot;&#39;$&amp;$`&lt;!--</h1>');
      const { topic, newest } = dataIn(html);
      expect(topic ?? newest.topics[0]).toMatchObject({ title: text, correction: text });
    }
  });
});
