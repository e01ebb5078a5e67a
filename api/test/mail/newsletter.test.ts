import { DAY_MS, HOUR_MS, MINUTE_MS } from '@opinion-spectrum/contract';
import { describe, expect, test } from 'vitest';

import { askForCode, provenReader, recipientsOf, subscriber } from '../support/account-helpers';
import { succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { sharedNewsroom } from '../support/shared-newsroom';
import { fromNow } from '../support/topic-helpers';

const newsroom = await sharedNewsroom();
const editor = await newsroom.editor();
const regular = await subscriber(newsroom);

async function issueFor(reader, changes = {}) {
  const topic = await newsroom.publish(changes);
  await newsroom.runJobs();
  const message = newsroom.mailbox.messages.findLast(
    ({ recipient }) => recipient === reader.user.email,
  )!;
  return { topic, message };
}

test('only confirmed subscribers get a topic: the facts, then the four opinions', async () => {
  await askForCode(newsroom, await provenReader(newsroom));
  const { topic, message } = await issueFor(regular, { opinions: validDraft().opinions.reverse() });
  expect(recipientsOf(newsroom, topic.title)).toEqual([regular.user.email]);

  const inOrder = [
    topic.summary,
    ...topic.facts.map(({ text }) => text),
    ...['Left', 'Leans left', 'Leans right', 'Right'].flatMap((label, index) => [
      label,
      `Headline ${index + 1}`,
      `Point C of argument ${index + 1}.`,
    ]),
    `${newsroom.url}/topic/${topic.id}/spectrum`,
    '/unsubscribe?token=',
  ];
  for (const body of [message.text!, message.html as string]) {
    const places = inOrder.map((part) => body.indexOf(part));
    expect(places).not.toContain(-1);
    expect(places).toEqual(places.toSorted((a, b) => a - b));
  }
});

test("an editor's text stays text in the headers and the HTML", async () => {
  const markup = '<img src=x> & "Orbán"';
  const { message } = await issueFor(regular, {
    title: `${markup}\r\nBcc: other@example.org`,
    summary: markup,
    leftLabel: '<img src=l>',
    rightLabel: '<img src=r>',
    facts: [1, 2, 3].map(() => ({ text: markup })),
    opinions: validDraft().opinions.map((opinion) => ({
      ...opinion,
      url: `${opinion.url}?a="><img/src=x>`,
      headline: markup,
      publication: markup,
      byline: markup,
      bullets: [markup, markup, markup],
    })),
  });
  expect(message.subject).toContain(markup);
  expect(message.headers.has('bcc')).toBe(false);
  expect(message.html).not.toContain('<img');
  expect(message.html).toContain('&lt;img src=x&gt; &amp; &quot;Orbán&quot;');
  expect(message.text).toContain(markup);
});

describe('a topic is announced', () => {
  test('once, through a correction, a withdrawal, a second publishing and a restart', async () => {
    const { topic } = await issueFor(regular);
    const path = `/editor/topics/${topic.id}`;
    await succeeded(editor.put(path, { ...topic, correction: 'A date was wrong.' }));
    await succeeded(editor.post(`${path}/withdraw`));
    await succeeded(editor.post(`${path}/publish`));
    await newsroom.restart();
    await newsroom.advance(MINUTE_MS);
    expect(recipientsOf(newsroom, topic.title)).toEqual([regular.user.email]);
  });

  test('only if it is less than a day old', async () => {
    const old = await issueFor(regular, { publishAt: fromNow(newsroom, -DAY_MS) });
    const recent = await issueFor(regular, { publishAt: fromNow(newsroom, -23 * HOUR_MS) });
    expect(recipientsOf(newsroom, old.topic.title)).toEqual([]);
    expect(recipientsOf(newsroom, recent.topic.title)).toEqual([regular.user.email]);
  });

  test('when its scheduled time comes, and not before', async () => {
    const { id, title } = await succeeded(editor.post('/editor/topics', validDraft()));
    await succeeded(
      editor.post(`/editor/topics/${id}/schedule`, { publishAt: fromNow(newsroom, HOUR_MS) }),
    );
    await newsroom.runJobs();
    expect(recipientsOf(newsroom, title)).toEqual([]);
    await newsroom.advance(HOUR_MS);
    expect(recipientsOf(newsroom, title)).toEqual([regular.user.email]);
  });
});

describe('unsubscribing', () => {
  async function subscriberWithLink() {
    const reader = await subscriber(newsroom);
    const { message } = await issueFor(reader);
    const header = (name: string) => message.headerLines.find(({ key }) => key === name)!.line;
    const link = /^List-Unsubscribe: <(\S+)>$/.exec(header('list-unsubscribe'))![1];
    const isSubscribed = async () => (await reader.get('/settings')).body.newsletter;
    return { reader, message, header, link, isSubscribed };
  }

  test('takes one click and no sign-in, and a GET alone changes nothing', async () => {
    const { reader, message, header, link, isSubscribed } = await subscriberWithLink();
    expect(header('list-unsubscribe-post')).toBe(
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    );
    expect(message.text).toContain(link);

    expect(await (await fetch(link)).text()).toContain('<form method="post">');
    expect(await isSubscribed()).toBe(true);

    const oneClick = { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') };
    expect((await fetch(link, oneClick)).status).toBe(200);
    expect(await isSubscribed()).toBe(false);
    const { topic } = await issueFor(regular);
    expect(recipientsOf(newsroom, topic.title)).not.toContain(reader.user.email);

    await succeeded(reader.delete('/me'));
    expect((await fetch(link, oneClick)).status).toBe(200);
  });

  test('refuses a link that was cut short or made for another reader', async () => {
    const { reader, link, isSubscribed } = await subscriberWithLink();
    const page = `${newsroom.url}/unsubscribe`;
    const tried = [
      link.slice(0, -1),
      link.replace(reader.user.id, regular.user.id),
      page,
      `${page}?token=${reader.token}`,
    ];
    for (const url of tried) expect((await fetch(url, { method: 'POST' })).status).toBe(404);
    expect(await isSubscribed()).toBe(true);
    expect((await regular.get('/settings')).body.newsletter).toBe(true);
  });
});
