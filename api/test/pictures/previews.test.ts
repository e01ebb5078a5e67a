import { picturePath, spectrumPath, topicPath } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import { newsletterMail } from '../../src/mail/newsletter-mail';
import { validDraft } from '../support/drafts';
import { uploadedPicture } from '../support/pictures';
import { sharedNewsroom } from '../support/shared-newsroom';

const PUBLIC_URL = 'https://news.example.org';
const newsroom = await sharedNewsroom({ PUBLIC_URL });
const picture = await uploadedPicture(newsroom);
const opinions = validDraft().opinions.map((opinion) => ({
  ...opinion,
  headline: `<mark> ${opinion.position}`,
}));
const topic = await newsroom.publish({ title: 'Tolls', picture, opinions });
const image = PUBLIC_URL + picturePath(picture, 'preview');
const ALT = 'A &quot;purple&quot; &lt;wall&gt;';

async function previewAt(path: string) {
  const page = await (await fetch(newsroom.url + path)).text();
  expect(page).not.toContain('<mark>');
  return Object.fromEntries(
    [...page.matchAll(/property="og:(.+?)" content="(.*?)"/g)].map((tag) => tag.slice(1)),
  );
}

test("a topic's preview shows its picture", async () => {
  expect(await previewAt(topicPath(topic.id))).toMatchObject({
    title: 'Tolls',
    image,
    'image:alt': ALT,
  });
});

test('each opinion has a preview of its own', async () => {
  for (const [position, label] of [
    [2, 'Leans left'],
    [4, 'Right'],
  ] as const) {
    expect(await previewAt(spectrumPath(topic.id, position))).toMatchObject({
      title: `${label}: &lt;mark&gt; ${position}`,
      description: 'One of four opinions on “Tolls”',
      url: PUBLIC_URL + spectrumPath(topic.id, position),
      image,
    });
  }
  expect((await previewAt(`/topic/${topic.id}/spectrum/?position=4`)).title).toMatch(/^Right/);
});

test('the newsletter shows the picture and its credit, except in plain text', async () => {
  const site = { ...(await newsroom.services.liveTopics.publication()), publicUrl: PUBLIC_URL };
  const { html, text } = await newsletterMail(topic, site, `${PUBLIC_URL}/unsubscribe`);
  for (const part of [`src="${image}"`, `alt="${ALT}"`, 'Picture desk &amp; co'])
    expect(html).toContain(part);
  expect(text).not.toMatch(/pictures|Picture desk/);
});
