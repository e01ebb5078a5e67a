import { DAY_MS, MINUTE_MS } from '@opinion-spectrum/contract';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { subscriber, times } from '../support/account-helpers';
import { SECOND_EDITOR_EMAIL, succeeded } from '../support/client';
import { reactAcross, readersOf } from '../support/crowd';
import { validDraft } from '../support/drafts';
import { miscounts } from '../support/recount';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const editor = await newsroom.editor();

const LEFT = ['strong_support', 'strong_support', 'support_some', 'strong_oppose'];
const RIGHT = ['strong_oppose', 'disagree', 'strong_support', 'strong_support'];
const resultsOf = ({ id }) => succeeded(editor.get(`/editor/topics/${id}/results`));

test("an editor sees what a reader's recap shows, under the same gate, and no reader", async () => {
  const topic = await newsroom.publish();
  const readers = await readersOf(newsroom, 10);
  for (const [index, reader] of readers.entries()) {
    const { tally } = (await resultsOf(topic)).opinions[0];
    expect([tally.total, tally.counts === null]).toEqual([index, index < 5]);
    await reactAcross(reader, topic, index % 2 ? LEFT : RIGHT);
  }

  const recap = await succeeded(readers[0].get(`/topics/${topic.id}/recap`));
  const results = await resultsOf(topic);
  expect(results).toMatchObject({
    opinions: recap.opinions.map(({ choice, ...shared }) => shared),
    commonGround: topic.opinions[2].id,
  });
  for (const { user } of readers) expect(JSON.stringify(results)).not.toContain(user.id);
  expect((await succeeded(editor.get('/editor/topics'))).topics[0].activity.reactions).toBe(40);
});

test('turnout follows ageing accounts, a replaced article and a deletion', async () => {
  const topic = await newsroom.publish();
  const [early, brief] = await readersOf(newsroom, 2);
  await reactAcross(early, topic, LEFT.slice(0, 2));
  await newsroom.advance(DAY_MS);
  await reactAcross(early, topic, RIGHT);
  await reactAcross(brief, topic, ['disagree']);
  const expectTurnout = async (started, completed, [total, fromNewAccounts]) =>
    expect(await resultsOf(topic)).toMatchObject({
      readers: { started, completed },
      reactions: { total, fromNewAccounts },
    });
  await expectTurnout(2, 1, [5, 2]);

  topic.opinions[0].url = 'https://example.org/another-article';
  await succeeded(editor.put(`/editor/topics/${topic.id}`, { ...topic, reactions: 'discard' }));
  await expectTurnout(1, 0, [3, 1]);
  await succeeded(early.delete('/me'));
  await expectTurnout(0, 0, [0, 0]);
  expect(await miscounts(newsroom.services.storage.db)).toEqual([]);
});

test("results read no reader's rows, so more readers cannot slow them", async ({
  onTestFinished,
}) => {
  const topic = await newsroom.publish();
  await reactAcross(editor, topic, LEFT);
  await succeeded(editor.put(`/opinions/${topic.opinions[0].id}/flag`, { reason: 'dead_link' }));
  const before = await resultsOf(topic);

  const rename = async (from: string, to: string) =>
    void (await newsroom.services.storage.db.execute(
      sql.raw(`alter table ${from} rename to ${to}`),
    ));
  for (const table of ['reactions', 'flags']) {
    await rename(table, `hidden_${table}`);
    onTestFinished(() => rename(`hidden_${table}`, table));
  }
  expect(await resultsOf(topic)).toEqual(before);
});

test("a private draft's results are empty, and only its author's", async () => {
  const draft = await succeeded(editor.post('/editor/topics', validDraft({ opinions: [] })));
  expect(await resultsOf(draft)).toMatchObject({ opinions: [], newsletters: { sent: 0 } });
  const colleague = await newsroom.signInByLink(SECOND_EDITOR_EMAIL);
  expect((await colleague.get(`/editor/topics/${draft.id}/results`)).status).toBe(404);
});

test('newsletters are counted as sent, waiting or failed', async () => {
  const [deferred, rejected] = await times(5, () => subscriber(newsroom));
  const refusals = { [deferred.user.email]: 451, [rejected.user.email]: 550 };
  newsroom.mailbox.behaviour.beforeAccepting = async ({ recipient }) => {
    const responseCode = refusals[recipient];
    if (responseCode) throw Object.assign(new Error('Refused'), { responseCode });
  };
  const topic = await newsroom.publish();
  await newsroom.runJobs();
  expect((await resultsOf(topic)).newsletters).toEqual({ sent: 3, waiting: 1, failed: 1 });

  refusals[deferred.user.email] = 0;
  for (const wait of [5 * MINUTE_MS, 8 * DAY_MS]) {
    await newsroom.advance(wait);
    expect((await resultsOf(topic)).newsletters).toEqual({ sent: 4, waiting: 0, failed: 1 });
  }
});
