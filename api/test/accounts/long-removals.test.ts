import { expect, test } from 'vitest';

import { eraseAccount } from '../../src/storage/accounts/accounts';
import { removeExpired, ROWS_PER_TURN } from '../../src/storage/accounts/expiry';
import { TOPICS_PER_TURN } from '../../src/storage/reactions/reaction-removal';
import { recordTaps } from '../../src/storage/reactions/reaction-writer';
import { succeeded } from '../support/client';
import { miscounts } from '../support/recount';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const { storage } = newsroom.services;
const rowsOf = async (statement: string) => (await storage.db.execute(statement)).rows;

const { id: original } = await newsroom.publish();
await rowsOf(`
  with copies as (
    insert into topics select copy.* from topics, generate_series(1, ${TOPICS_PER_TURN}) n,
      jsonb_populate_record(topics, jsonb_build_object('id', md5(n::text))) copy
    returning id
  )
  insert into opinions select copy.* from opinions, copies, jsonb_populate_record(opinions,
    jsonb_build_object('id', md5(copies.id::text || slot), 'topic_id', copies.id)) copy
  where opinions.topic_id = '${original}'`);
const opinions = await rowsOf('select id from opinions');

async function readerOfEverything() {
  const reader = await newsroom.reader();
  const tap = { userId: reader.user.id, choice: 'disagree', chosenAt: Date.now() };
  await recordTaps(
    storage,
    opinions.map(({ id }) => ({ ...tap, opinionId: id })),
  );
  return reader;
}
const reactionsOf = ({ user }) => rowsOf(`select 1 from reactions where user_id = '${user.id}'`);

test("a deletion removes reactions to more topics than one turn takes, and nobody else's", async () => {
  const [deleted, other] = [await readerOfEverything(), await readerOfEverything()];
  await succeeded(deleted.delete('/me'));
  expect(await reactionsOf(deleted)).toEqual([]);
  expect(await reactionsOf(other)).toHaveLength(4 * (TOPICS_PER_TURN + 1));
  expect(await miscounts(storage.db)).toEqual([]);
});

test('a job finishes a deletion that was cut short', async () => {
  const reader = await readerOfEverything();
  await storage.write((tx) => eraseAccount(tx, reader.user, newsroom.now()));
  await newsroom.runJobs();
  expect(await reactionsOf(reader)).toEqual([]);
  expect(await miscounts(storage.db)).toEqual([]);
});

test('one clean-up removes more expired rows than one turn takes', async () => {
  await rowsOf(`insert into deleted_account_tokens (token_hash, expires_at)
    select n, now() - interval '1 day' from generate_series(0, ${ROWS_PER_TURN}) n`);
  await removeExpired(storage);
  expect(await rowsOf('select 1 from deleted_account_tokens where expires_at < now()')).toEqual([]);
});
