import {
  API_PREFIX,
  DAY_MS,
  reviewPath,
  spectrumPath,
  topicPath,
} from '@opinion-spectrum/contract';
import { type Call, CALLS } from '@opinion-spectrum/contract/calls';
import { describe, expect, test } from 'vitest';

import { EDITOR_EMAIL, SECOND_EDITOR_EMAIL, succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { keysInOrder, placeAs } from '../support/reviews';
import { sharedNewsroom } from '../support/shared-newsroom';
import { fromNow, withSlot } from '../support/topic-helpers';

const THIRD_EDITOR_EMAIL = 'third-editor@example.org';
const newsroom = await sharedNewsroom({
  EDITOR_EMAILS: [EDITOR_EMAIL, SECOND_EDITOR_EMAIL, THIRD_EDITOR_EMAIL].join(),
});
const signedIn = async (email: string) =>
  newsroom.withSession(await newsroom.services.accounts.openSession(email));
const author = await newsroom.editor();
const colleague = await signedIn(SECOND_EDITOR_EMAIL);
const third = await signedIn(THIRD_EDITOR_EMAIL);

async function sentForReview(changes = {}) {
  const { id } = await succeeded(author.post('/editor/topics', validDraft(changes)));
  const path = `/editor/topics/${id}`;
  const topic = await succeeded(author.post(`${path}/review`));
  return {
    id,
    path,
    topic,
    edit: async (change, editor = author) =>
      succeeded(editor.put(path, change(await succeeded(editor.get(path))))),
    async claim(publisher = author) {
      await succeeded(publisher.post(`${path}/publish`));
      return (await succeeded(newsroom.guest.get(`/topics/${id}`))).placement;
    },
  };
}

const swapped = (topic) => withSlot(withSlot(topic, 0, { position: 2 }), 1, { position: 1 });
const reworded = (topic) => withSlot(topic, 0, { bullets: ['argument 1', 'Two.', 'Three.'] });
const relinked = (topic) => withSlot(topic, 0, { url: 'https://example.org/another' });
const endRenamed = (topic) => ({ ...topic, rightLabel: 'Widen it' });
const endsSwapped = (topic) => ({
  ...topic,
  leftLabel: topic.rightLabel,
  rightLabel: topic.leftLabel,
});
const codeOf = async (pending) => (await pending).body.error.code;
const waitingIds = async (editor) =>
  (await succeeded(editor.get('/editor/reviews'))).reviews.map(({ topicId }) => topicId);

describe('the claim that readers see', () => {
  test('is "agreed" for the same order, and lasts through changes to anything else', async () => {
    const { id, edit, claim } = await sentForReview();
    const answer = await placeAs(colleague, id);
    expect(answer).toMatchObject({ agrees: true, reviewerOrder: answer.authorOrder });
    expect(answer.arguments[0]).toMatchObject({
      key: answer.authorOrder[0],
      publication: 'Publication 1',
    });
    expect(await claim()).toBe('agreed');
    await edit((topic) => ({ ...relinked(topic), title: 'Another', reactions: 'keep' }));
    await edit((topic) => ({ ...topic, opinions: topic.opinions.toReversed() }));
    expect(await claim()).toBe('agreed');
    expect((await newsroom.guest.get(`/topics/${id}`)).body).not.toHaveProperty('review');
  });

  test.for(
    [swapped, reworded, relinked, endRenamed, endsSwapped].map((change) => ({
      name: change.name,
      change,
    })),
  )('lapses for good after an edit: $name', async ({ change }) => {
    const { id, topic, edit, claim } = await sentForReview({
      leftLabel: 'Keep it',
      rightLabel: 'Scrap it',
    });
    await placeAs(colleague, id);
    await claim();
    await edit(change);
    expect(await claim()).toBeNull();
    await edit(({ revision }) => ({ ...topic, revision }));
    expect(await claim()).toBeNull();
  });

  test.for(['settle', 'move', 'publish', 'schedule'])(
    'is "settled" once they differ and the author chooses to %s',
    async (way) => {
      const { id, path, edit, claim } = await sentForReview();
      expect((await placeAs(colleague, id, [2, 1, 3, 4])).agrees).toBe(false);
      expect((await author.get(path)).body).toMatchObject({ review: 'differed', placement: null });
      if (way === 'move') await edit(swapped);
      else await succeeded(author.post(`${path}/${way}`, { publishAt: fromNow(newsroom, DAY_MS) }));
      expect(await claim(colleague)).toBe('settled');
      await edit(reworded);
      expect(await claim()).toBeNull();
    },
  );

  test('is nothing if anyone but the author chooses, or the bullets change first', async () => {
    const { id, path, edit, claim } = await sentForReview();
    await placeAs(colleague, id, [2, 1, 3, 4]);
    expect(await codeOf(colleague.post(`${path}/settle`))).toBe('not_author');
    await edit(swapped, colleague);
    expect(await claim(colleague)).toBeNull();
    await edit(reworded);
    expect(await codeOf(author.post(`${path}/settle`))).toBe('nothing_to_settle');
  });

  test('is nothing for a topic that goes live while it waits', async () => {
    const { id, path, claim } = await sentForReview();
    const order = await keysInOrder(colleague, id);
    expect(await claim()).toBeNull();
    expect(await waitingIds(colleague)).not.toContain(id);
    expect(await codeOf(colleague.post(`${path}/placement`, { order }))).toBe('not_waiting');
    expect(await codeOf(author.post(`${path}/review`))).toBe('already_live');
  });
});

test('only a complete draft can be sent, and until then it stays private', async () => {
  const { id } = await succeeded(author.post('/editor/topics', validDraft({ facts: [] })));
  expect((await author.post(`/editor/topics/${id}/review`)).status).toBe(422);
  expect((await colleague.post(`/editor/topics/${id}/review`)).status).toBe(404);
  expect((await colleague.delete(`/editor/reviews/${id}`)).status).toBe(404);
});

test('one placement stands: not the author’s, not the later of two, and no second try', async () => {
  const { id, path } = await sentForReview();
  const order = await keysInOrder(colleague, id, [4, 3, 2, 1]);
  const place = (editor, keys = order) => editor.post(`${path}/placement`, { order: keys });
  expect(await waitingIds(author)).not.toContain(id);
  expect((await place(author)).status).toBe(403);
  expect((await place(colleague, order.with(0, order[1]))).status).toBe(422);

  const answers = await Promise.all([place(colleague), place(third)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const won = answers.findIndex(({ status }) => status === 200);
  const winner = [colleague, third][won];
  expect((await place(winner)).body).toEqual(answers[won].body);
  expect(await codeOf(place(winner, order.toReversed()))).toBe('not_waiting');
});

test('an order made before the bullets changed is refused', async () => {
  const { id, path, edit } = await sentForReview();
  const order = await keysInOrder(colleague, id);
  await edit(reworded);
  expect(await codeOf(colleague.post(`${path}/placement`, { order }))).toBe('stale_arguments');
  expect((await placeAs(colleague, id)).agrees).toBe(true);
});

test('an author who has not heard of a difference cannot settle it by publishing', async () => {
  const { id, path, topic } = await sentForReview();
  await placeAs(colleague, id, [2, 1, 3, 4]);
  const edit = { ...topic, expected: topic };
  expect(await codeOf(author.post(`${path}/publish`, { edit }))).toBe('stale_revision');
});

test('a colleague who would rather edit can, and then cannot place', async () => {
  const { id, path, edit } = await sentForReview();
  const order = await keysInOrder(colleague, id);
  expect(await codeOf(colleague.get(path))).toBe('review_waiting');
  await succeeded(colleague.delete(`/editor/reviews/${id}`));
  await edit((topic) => ({ ...topic, title: 'Sharper' }), colleague);
  expect(await codeOf(colleague.post(`${path}/placement`, { order }))).toBe('not_waiting');
  expect((await author.get(`${path}/review`)).body).toEqual({
    role: 'author',
    blindEditors: 1,
    comparison: null,
  });
  expect((await placeAs(third, id)).agrees).toBe(true);
});

test('whoever was sent the sources earlier is not asked', async () => {
  const { id, path, edit } = await sentForReview();
  await placeAs(colleague, id);
  await edit(reworded);
  await succeeded(author.post(`${path}/review`));
  expect(await waitingIds(colleague)).not.toContain(id);
  expect(await waitingIds(third)).toContain(id);

  const listed = await succeeded(author.post('/editor/topics', validDraft()));
  await succeeded(
    author.post(`/editor/topics/${listed.id}/schedule`, {
      publishAt: fromNow(newsroom, 9 * DAY_MS),
    }),
  );
  await succeeded(third.get('/editor/topics?team=true'));
  await succeeded(author.post(`/editor/topics/${listed.id}/review`));
  expect(await waitingIds(third)).not.toContain(listed.id);
  expect(await waitingIds(colleague)).toContain(listed.id);
});

test('neither the order of the arguments nor their keys follow the positions', async () => {
  const { id, edit } = await sentForReview();
  const reviews = async () => (await succeeded(colleague.get('/editor/reviews'))).reviews;
  const before = (await reviews()).find(({ topicId }) => topicId === id);
  await edit(swapped);
  await edit((topic) => ({ ...topic, opinions: topic.opinions.toReversed() }));
  expect(await reviews()).toContainEqual(before);

  // Ten copies of one draft get the same order by chance once in 24⁹ runs.
  const copy = validDraft();
  for (let count = 0; count < 10; count += 1) await sentForReview(copy);
  const copies = (await reviews()).filter(({ title }) => title === copy.title);
  const orders = copies.map((review) => review.arguments.map(({ bullets }) => bullets).join());
  expect(new Set(orders).size).toBeGreaterThan(1);
  expect(new Set(copies.flatMap((review) => review.arguments.map(({ key }) => key))).size).toBe(40);
});

// Last in the file, since it stops the jobs and deletes the colleague's account.
test('no call, page, error or mail gives the colleague a source or position', async () => {
  const names = ['Quillon', 'Zephyrine', 'Marrowgate', 'Tessellor'];
  const opinions = validDraft().opinions.map((opinion, at) => ({
    ...opinion,
    url: `https://${names[at].toLowerCase()}.example/piece`,
    headline: `Telltale headline ${at}`,
    publication: `The ${names[at]} Gazette`,
    byline: `Ada ${names[at]}son`,
    bullets: [
      `${names[at]}son argues for the plan in the ${names[at]} Gazette.`,
      `It answers ADA ${names.at(at - 1)!.toUpperCase()}SON.`,
      `The figures are at www.${names[at].toLowerCase()}.example/figures.`,
    ],
  }));
  const mention = 'Ada Quillonson';
  await newsroom.runJobs();
  const mailedBefore = newsroom.mailbox.messages.length;
  const { id, path, topic } = await sentForReview({
    opinions,
    title: `Is ${mention} right about ferries?`,
    summary: mention,
    correction: mention,
    leftLabel: mention,
    rightLabel: 'Against',
    facts: [1, 2, 3].map((nth) => ({ text: `${mention} ${nth}`, sourceUrl: opinions[0].url })),
  });
  await succeeded(author.post(`${path}/review`));
  await succeeded(author.post(`${path}/schedule`, { publishAt: fromNow(newsroom, 20 * DAY_MS) }));
  await newsroom.runJobs();
  // One of the calls adds the starter feeds, which no test may request.
  await newsroom.stopJobs();

  const secrets = new RegExp(
    [...names, 'telltale', ...topic.opinions.map((each) => each.id)].join('|'),
    'i',
  );
  const mails = newsroom.mailbox.messages.slice(mailedBefore);
  expect(mails.map(({ recipient }) => recipient).sort()).toEqual([
    SECOND_EDITOR_EMAIL,
    THIRD_EDITOR_EMAIL,
  ]);
  expect(mails[0].text).toContain(reviewPath(id));
  expect(JSON.stringify(mails)).not.toMatch(secrets);

  const query = new URLSearchParams({
    team: 'true',
    q: 'ferries',
    from: fromNow(newsroom, 0),
    to: fromNow(newsroom, 30 * DAY_MS),
  });
  const body = {
    ...validDraft(),
    id,
    revision: 1,
    publishAt: fromNow(newsroom, DAY_MS),
    order: ['a', 'b', 'c', 'd'],
    choice: 'disagree',
  };
  const LAST = 'DELETE /me';
  const GIVES_UP = 'DELETE /editor/reviews/:id';
  const calls = Object.keys(CALLS).filter((name) => name !== LAST && name !== GIVES_UP);
  const mentioning = new Set<string>();
  for (const name of [...calls, LAST]) {
    const [method, route] = name.split(' ');
    const { body: takesBody }: Call = CALLS[name];
    if (name === LAST) expect(await waitingIds(await signedIn(SECOND_EDITOR_EMAIL))).toContain(id);
    for (const sent of takesBody ? [body, { ...body, revision: 0 }, {}] : [undefined]) {
      let cursor = '';
      do {
        const editor = await signedIn(SECOND_EDITOR_EMAIL);
        const answer = await editor.call(
          method,
          `${route.replace(/:\w+/g, id)}?${query}${cursor}`,
          sent,
        );
        const text = JSON.stringify([answer.body, ...answer.headers]);
        expect(answer.status, name).toBeLessThan(500);
        expect(text, name).not.toMatch(secrets);
        const listed = [answer.body?.topics, answer.body?.reviews]
          .flat()
          .find((each) => (each?.id ?? each?.topicId) === id);
        expect(
          JSON.stringify(route.includes(':') ? answer.body : (listed ?? null)),
          name,
        ).not.toContain('"position"');
        if (text.includes(id)) mentioning.add(name);
        cursor = answer.body?.nextCursor ? `&cursor=${answer.body.nextCursor}` : '';
      } while (cursor);
    }
  }
  expect([...mentioning].sort()).toEqual([
    'GET /editor/calendar',
    'GET /editor/reviews',
    'GET /editor/topics',
  ]);

  for (const page of [
    '/',
    '/rss.xml',
    `${API_PREFIX}/openapi.json`,
    topicPath(id),
    spectrumPath(id, 1),
    reviewPath(id),
  ]) {
    expect(await (await fetch(newsroom.url + page)).text(), page).not.toMatch(secrets);
  }
});
