import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { askForCode, codeIn, otherCode, provenReader, rowsOf } from '../support/account-helpers';
import { SECOND_EDITOR_EMAIL, succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { uploadedPicture } from '../support/pictures';
import { placeAs } from '../support/reviews';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const editor = await newsroom.editor();
const exportOf = (person) => succeeded(person.get('/me/export'));

const NOT_QUERIED = {
  announcements: "Its user id is a job's place in the list of readers",
  deleted_account_tokens: 'Linked to no account',
  migrations: 'Its written_by is a transaction',
  rate_limits: 'Short-lived counts under hashes that a whole network or mailbox shares',
  settings: 'Exported through readSettings',
};

test('each table that refers to a user is exported, or has a reason not to be', async () => {
  const { rows } = await newsroom.services.storage.db.execute<{ name: string }>(sql`
    select table_name::text as name from information_schema.columns where table_schema = 'public'
      and column_name ~ '(user|reader|editor|author|reviewer|session)_id|_by$|email|recipient|_hash$|^key$'
    union select conrelid::regclass::text from pg_constraint
      where confrelid::regclass::text in ('users', 'settings', 'sessions')`);
  const source = readFileSync(
    new URL('../../src/storage/accounts/account-export.ts', import.meta.url),
    'utf8',
  );
  const leftOut = rows.filter(({ name }) => !new RegExp(`(from|join) ${name}\\b`).test(source));
  expect(
    leftOut.map(({ name }) => name).sort(),
    'Export it, and add it to default-privacy.ts',
  ).toEqual(Object.keys(NOT_QUERIED));
});

test("a reader gets their own data, with no secret, no one else's, and no withdrawn text", async () => {
  const topic = await newsroom.publish({ title: 'Tolls' });
  const [{ id, headline }] = topic.opinions;
  const [reader, other] = [await newsroom.reader(), await provenReader(newsroom)];
  for (const [person, choice, reason] of [
    [reader, 'disagree', 'dead_link'],
    [other, 'strong_support', 'wrong_fact'],
  ] as const) {
    await succeeded(person.put(`/opinions/${id}/reaction`, { choice }));
    await succeeded(person.put(`/opinions/${id}/flag`, { reason }));
    await askForCode(newsroom, person);
  }
  // The address is not proven, so this link may be someone else's.
  await newsroom.signInLink(reader.user.email);

  const data = await exportOf(reader);
  expect(data).toMatchObject({
    account: { ...reader.user, emailProven: false, hasPassword: true },
    settings: { newsletter: true },
    reactions: [{ topic: 'Tolls', opinionId: id, headline, choice: 'disagree' }],
    flags: [{ opinionId: id, reason: 'dead_link' }],
    sessions: [{ byLink: false }],
    codesAndLinks: [{ purpose: 'newsletter' }],
  });
  expect(Object.values(data.editing).flat()).toEqual([]);
  for (const table of ['credentials', 'sessions', 'newsletter_codes']) {
    for (const row of await rowsOf(newsroom, table)) {
      expect(JSON.stringify(data)).not.toContain(row.password ?? row.token_hash ?? row.hash);
    }
  }

  await succeeded(editor.post(`/editor/topics/${topic.id}/withdraw`));
  expect((await exportOf(reader)).reactions).toMatchObject([
    { topic: null, headline: null, opinionId: id, choice: 'disagree' },
  ]);
});

test('the proven owner of an address also gets what is stored under it', async () => {
  const reader = await provenReader(newsroom);
  const { email } = reader.user;
  await succeeded(newsroom.guest.post('/auth/email-link', { email }));
  const code = otherCode(codeIn(await newsroom.mailbox.next(email)));
  await newsroom.guest.post('/auth/email-link/verify', { email, code });
  expect(await exportOf(reader)).toMatchObject({
    codesAndLinks: [{ purpose: 'sign_in', wrongTries: 1 }],
    wrongCodes: [{ count: 1 }],
  });
});

test('editors also get a record of their work', async () => {
  const colleague = await provenReader(newsroom, SECOND_EDITOR_EMAIL);
  const { id: topicId } = await succeeded(colleague.post('/editor/topics', validDraft()));
  const { fileId } = await uploadedPicture(newsroom);
  await succeeded(colleague.post(`/editor/topics/${topicId}/review`));
  await placeAs(editor, topicId);
  await succeeded(colleague.post(`/editor/topics/${topicId}/publish`));

  const { editing } = await exportOf(colleague);
  expect(editing).toMatchObject({ topics: [{ id: topicId }], secondPlacements: [], pictures: [] });
  expect(editing.changes.at(-1)).toMatchObject({ topicId, state: 'published' });
  expect((await exportOf(editor)).editing).toMatchObject({
    secondPlacements: [{ topicId }],
    pictures: [{ id: fileId }],
  });
});
