import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@opinion-spectrum/contract';
import { editorTopicSchema } from '@opinion-spectrum/contract/schemas';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { SECOND_EDITOR_EMAIL, succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { sharedNewsroom } from '../support/shared-newsroom';
import { everyPage, fromNow, idsOf, withSlot } from '../support/topic-helpers';

const newsroom = await sharedNewsroom();
const editor = await newsroom.editor();
const colleague = await newsroom.signInByLink(SECOND_EDITOR_EMAIL);
const reader = await newsroom.reader();

const pathOf = (topic) => `/editor/topics/${topic.id}`;
const create = (draft: object = validDraft()) => succeeded(editor.post('/editor/topics', draft));
const save = (topic) => editor.put(pathOf(topic), topic);
const stored = (topic) => succeeded(editor.get(pathOf(topic)));
const refusal = ({ status, body }) => [
  status,
  body.error?.code,
  ...Object.keys(body.error?.fields ?? {}),
];

describe('drafts', () => {
  test('a draft may be empty or inconsistent, and is trimmed', async () => {
    const empty = await create({});
    expect(editorTopicSchema.parse(empty)).toEqual(empty);
    expect(empty).toMatchObject({ state: 'draft', revision: 1, category: null, opinions: [] });

    const opinions = [{ position: 2, url: ' HTTPS://example.org/A ' }, { position: 2 }];
    expect(await succeeded(save({ ...empty, title: ' Half done\n', opinions }))).toMatchObject({
      title: 'Half done',
      revision: 2,
      opinions: [{ position: 2, url: 'https://example.org/A' }, { url: '' }],
    });
  });

  test('text is stored exactly, whatever it holds', async () => {
    const bullets = ['👨‍👩‍👧‍👦'.repeat(200), 'NULL', `{"a",\\b} '); -- שלום`];
    const { id } = await newsroom.publish(withSlot(validDraft(), 0, { bullets }));
    expect((await reader.get(`/topics/${id}`)).body.opinions[0].bullets).toEqual(bullets);
  });

  test('bad values are refused at their path', async () => {
    const draft = withSlot(validDraft({ title: 'a\0b', category: 'Tech' }), 3, { position: 5 });
    expect(refusal(await editor.post('/editor/topics', draft)).sort()).toEqual(
      [422, 'invalid', 'title', 'category', 'opinions.3.position'].sort(),
    );
  });

  test('fields that the server owns are ignored', async () => {
    const owned = { state: 'published', wasLive: true, correctedAt: fromNow(newsroom, 0) };
    const draft = await create(validDraft(owned));
    const saved = await succeeded(save({ ...draft, ...owned }));
    expect(saved).toMatchObject({ state: 'draft', wasLive: false, correctedAt: null });
  });

  test('only a draft that was never live can be deleted', async () => {
    const draft = await create();
    await editor.post(`${pathOf(draft)}/schedule`, { publishAt: fromNow(newsroom, DAY_MS) });
    const [live, withdrawn] = [await newsroom.publish(), await newsroom.publish()];
    await editor.post(`${pathOf(withdrawn)}/withdraw`);
    for (const topic of [draft, live, withdrawn]) {
      expect(refusal(await editor.delete(pathOf(topic)))).toEqual([409, 'not_deletable']);
    }
    await editor.post(`${pathOf(draft)}/withdraw`);
    expect((await editor.delete(pathOf(draft))).status).toBe(204);
    expect((await editor.get(pathOf(draft))).status).toBe(404);
  });
});

describe('saving twice', () => {
  test('a POST repeated with its id makes one draft, even at the same moment', async () => {
    const draft = validDraft({ id: randomUUID() });
    const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => create(draft)));
    expect(first.id).toBe(draft['id']);
    expect(repeats).toEqual([first, first]);
  });

  test('a repeated POST keeps newer words, and a late one undoes no edit', async () => {
    const draft = validDraft({ id: randomUUID() });
    await create(draft);
    const typedOn = await create({ ...draft, title: 'Typed on' });
    expect(typedOn).toMatchObject({ title: 'Typed on', revision: 1 });
    const edited = await succeeded(save({ ...typedOn, title: 'Edited' }));
    expect(await create(draft)).toEqual(edited);
  });

  test('a PUT whose answer was lost is no conflict, but a different edit is', async () => {
    const draft = await create({});
    const edit = {
      ...validDraft(),
      id: draft.id,
      revision: 1,
      publishAt: '2040-01-01T10:00:00+02:00',
    };
    const first = await succeeded(save(edit));
    expect(await succeeded(save(edit))).toEqual(first);
    expect(refusal(await save({ ...edit, title: 'Other' }))).toEqual([409, 'stale_revision']);
    expect(await stored(draft)).toEqual(first);
  });

  test('of edits made at the same moment, one wins whole', async () => {
    const topic = await newsroom.publish();
    const answers = await Promise.all(
      ['A', 'B', 'C', 'D'].map((title) =>
        save(withSlot({ ...topic, title }, 0, { headline: title })),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    const { title, opinions } = await stored(topic);
    expect(opinions[0].headline).toBe(title);
  });
});

describe('the team', () => {
  test("another editor's draft can be neither seen nor touched", async () => {
    const draft = await create();
    const path = pathOf(draft);
    const answers = [
      await colleague.get(path),
      await colleague.put(path, draft),
      await colleague.delete(path),
      await colleague.post(`${path}/publish`),
      await colleague.post(`${path}/schedule`, { publishAt: fromNow(newsroom, DAY_MS) }),
      await colleague.post(`${path}/withdraw`),
    ];
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404]);
    expect(refusal(await colleague.post('/editor/topics', draft))).toEqual([409, 'id_taken']);
    expect(await stored(draft)).toEqual(draft);
  });

  test('lists page through your own topics, or all that are scheduled, live or withdrawn', async () => {
    const drafts = await Promise.all(Array.from({ length: 25 }, () => create({})));
    const [scheduled, live, withdrawn] = [await create(), await create(), await create()];
    await editor.post(`${pathOf(scheduled)}/schedule`, { publishAt: fromNow(newsroom, DAY_MS) });
    await editor.post(`${pathOf(withdrawn)}/publish`);
    await editor.post(`${pathOf(live)}/publish`);
    await editor.post(`${pathOf(withdrawn)}/withdraw`);

    const own = idsOf(await everyPage(editor, '/editor/topics'));
    expect(own).toEqual([...new Set(own)]);
    const made = own.filter((id) => idsOf([...drafts, scheduled, live, withdrawn]).includes(id));
    expect(made.slice(0, 25).sort()).toEqual(idsOf(drafts).sort());
    expect(made.slice(25)).toEqual(idsOf([scheduled, live, withdrawn]));
    expect(await everyPage(colleague, '/editor/topics')).toEqual([]);
    const listed = await everyPage(colleague, '/editor/topics?team=true');
    expect(listed[0].author).toBe(editor.user.email);
    const team = idsOf(listed);
    expect(team.slice(0, 3)).toEqual(idsOf([scheduled, live, withdrawn]));
    expect(team.filter((id) => idsOf(drafts).includes(id))).toEqual([]);
  });

  test('any editor may correct, withdraw and publish again', async () => {
    const topic = await newsroom.publish();
    await succeeded(colleague.put(pathOf(topic), { ...topic, title: 'Mended' }));
    await succeeded(colleague.post(`${pathOf(topic)}/withdraw`));
    await succeeded(colleague.post(`${pathOf(topic)}/publish`));
    expect((await reader.get(`/topics/${topic.id}`)).body.title).toBe('Mended');
  });
});

describe('a live topic', () => {
  test('cannot be edited into an invalid state, or to another date', async () => {
    const topic = await newsroom.publish();
    const broken = withSlot({ ...topic, facts: [] }, 1, { url: 'http://example.org' });
    expect(refusal(await save(broken))).toEqual([422, 'invalid', 'facts', 'opinions.1.url']);
    const saved = await succeeded(save({ ...topic, publishAt: '2001-01-01T00:00:00Z' }));
    expect(saved).toMatchObject({ publishAt: topic.publishAt, state: 'published', revision: 2 });
  });

  test('never moves an opinion, whatever its publication, byline and link become', async () => {
    let topic = await newsroom.publish();
    const name = fc.string({ minLength: 1 }).filter((text) => text.trim() !== '');
    const publication = fc.oneof(name, fc.constantFrom('The Left Review', 'Conservative Daily'));
    const source = fc.record({ publication, byline: fc.option(name), host: fc.domain() });
    const sources = fc.array(source, { minLength: 4, maxLength: 4 });
    const placement = fc.shuffledSubarray([1, 2, 3, 4], { minLength: 4 });

    const property = fc.asyncProperty(placement, sources, async (positions, chosen) => {
      const opinions = topic.opinions.map((opinion, slot) => ({
        ...opinion,
        ...chosen[slot],
        url: `https://${chosen[slot].host}.example/${slot}`,
        position: positions[slot],
      }));
      topic = await succeeded(save({ ...topic, opinions }));
      const shown = (await reader.get(`/topics/${topic.id}`)).body.opinions;
      expect(positions.map((position) => shown[position - 1].headline)).toEqual(
        opinions.map(({ headline }) => headline),
      );
    });
    await fc.assert(property, { seed: 3, numRuns: 25 });
  });
});

describe('an opinion with reactions', () => {
  async function reactedTopic() {
    const topic = await newsroom.publish();
    for (const { id } of topic.opinions.slice(0, 2)) {
      await succeeded(reader.put(`/opinions/${id}/reaction`, { choice: 'disagree' }));
    }
    return topic;
  }
  const keepsReactions = async ({ id }) =>
    (await reader.get(`/opinions/${id}/tally`)).body.total === 1;
  const NEW_LINK = { url: 'https://example.org/elsewhere' };

  test.each([
    ['with', (opinion) => opinion],
    ['without', ({ id, ...opinion }) => opinion],
  ])('keeps them when moved and reworded %s its id', async (_how, send) => {
    const topic = await reactedTopic();
    const opinions = topic.opinions
      .toReversed()
      .map((opinion, slot) => send({ ...opinion, position: slot + 1, headline: 'Reworded' }));
    const saved = await succeeded(save({ ...topic, opinions }));
    expect(idsOf(saved.opinions)).toEqual(idsOf(topic.opinions).reverse());
    expect(await keepsReactions(topic.opinions[0])).toBe(true);
  });

  test('asks before its link changes, then keeps or discards them', async () => {
    const topic = await reactedTopic();
    const relinked = withSlot(topic, 1, NEW_LINK);
    expect(refusal(await save(relinked))).toEqual([409, 'has_reactions', 'opinions.1.url']);
    expect(await stored(topic)).toEqual(topic);

    const kept = await succeeded(save({ ...relinked, reactions: 'keep' }));
    expect(await keepsReactions(topic.opinions[1])).toBe(true);
    const replaced = withSlot(kept, 1, { url: 'https://example.org/third' });
    await succeeded(save({ ...replaced, reactions: 'discard' }));
    expect(await keepsReactions(topic.opinions[1])).toBe(false);
    expect(await keepsReactions(topic.opinions[0])).toBe(true);
  });

  test('takes its own answer before that of the topic', async () => {
    const topic = await reactedTopic();
    const mended = withSlot(topic, 0, { url: 'https://example.org/mended', reactions: 'keep' });
    const both = withSlot(mended, 1, NEW_LINK);
    expect(refusal(await save(both))).toEqual([409, 'has_reactions', 'opinions.1.url']);

    const saved = await succeeded(save({ ...both, reactions: 'discard' }));
    expect(await succeeded(save({ ...both, reactions: 'discard' }))).toEqual(saved);
    expect(saved.opinions[1].id).not.toBe(topic.opinions[1].id);
    expect(await keepsReactions(topic.opinions[0])).toBe(true);
    expect(await keepsReactions(saved.opinions[1])).toBe(false);
  });

  test('or with none yet, gets a new id for a new link, unless it is the same article', async () => {
    const topic = await newsroom.publish();
    const mended = withSlot(topic, 0, { url: 'https://example.org/mended', reactions: 'keep' });
    await succeeded(save(withSlot(mended, 1, NEW_LINK)));
    const lateTap = ({ id }) => reader.put(`/opinions/${id}/reaction`, { choice: 'disagree' });
    expect((await lateTap(topic.opinions[0])).status).toBe(200);
    expect((await lateTap(topic.opinions[1])).status).toBe(404);
  });

  test('is dropped only with "discard", also while withdrawn', async () => {
    const topic = await reactedTopic();
    await editor.post(`${pathOf(topic)}/withdraw`);
    const dropped = { ...topic, opinions: topic.opinions.slice(1) };
    for (const reactions of [null, 'keep']) {
      const answer = await save({ ...dropped, reactions });
      expect(refusal(answer)).toEqual([409, 'has_reactions', 'opinions']);
    }
    const saved = await succeeded(save({ ...dropped, reactions: 'discard' }));
    expect(saved.opinions).toEqual(dropped.opinions);
  });

  test('keeps them through a withdrawal, and its neighbour is replaced unasked', async () => {
    const topic = await reactedTopic();
    await editor.post(`${pathOf(topic)}/withdraw`);
    const saved = await succeeded(save(withSlot(topic, 3, { ...NEW_LINK, id: null })));
    expect(saved.opinions[3].id).not.toBe(topic.opinions[3].id);
    await succeeded(editor.post(`${pathOf(topic)}/publish`));
    expect(await keepsReactions(topic.opinions[0])).toBe(true);
  });

  test('cannot be claimed by another topic, or by two slots', async () => {
    const topic = await reactedTopic();
    const { id } = topic.opinions[0];
    const answers = [
      await save(withSlot(await create(), 2, { id })),
      await editor.post('/editor/topics', withSlot(validDraft(), 2, { id })),
      await save(withSlot(topic, 2, { id })),
    ];
    for (const answer of answers)
      expect(refusal(answer)).toEqual([422, 'invalid', 'opinions.2.id']);
    expect(await stored(topic)).toEqual(topic);
  });
});
