import { expect, test } from 'vitest';

import {
  provenReader,
  rowsOf,
  signIn,
  stallRelay,
  statusOfMe,
  subscriber,
  tablesHolding,
  times,
  tokenIn,
} from '../support/account-helpers';
import { PASSWORD, SECOND_EDITOR_EMAIL, succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();

test('deletion erases everything but the bare user row, and the address can register again', async () => {
  const reader = await subscriber(newsroom);
  const { id, email } = reader.user;
  await succeeded(reader.put('/me/password', { password: PASSWORD }));
  await succeeded(reader.put('/settings', { notifyDaily: true, pushToken: 'phone' }));
  const otherDevice = await provenReader(newsroom, email);
  expect(await statusOfMe(otherDevice)).toBe(200);
  await newsroom.editor();

  const relay = stallRelay(newsroom);
  const topic = await newsroom.publish();
  await succeeded(newsroom.guest.post('/auth/email-link', { email }));
  await expect.poll(() => relay.held).toHaveLength(2);
  await succeeded(reader.put(`/opinions/${topic.opinions[0].id}/reaction`, { choice: 'disagree' }));
  const pendingLink = await newsroom.services.accounts.signInLink(email);
  expect(await tablesHolding(newsroom, email)).toEqual(['outbox', 'users', 'verifications']);
  expect(await tablesHolding(newsroom, id)).toEqual(
    expect.arrayContaining(['credentials', 'notices', 'reactions', 'sessions', 'settings']),
  );

  expect((await reader.delete('/me')).status).toBe(204);
  expect(await tablesHolding(newsroom, email)).toEqual([]);
  expect(await tablesHolding(newsroom, id)).toEqual(['users']);
  relay.release();
  expect(await rowsOf(newsroom, 'users')).toContainEqual(
    expect.objectContaining({ id, email: null, deleted: true }),
  );
  expect([await statusOfMe(reader), await statusOfMe(otherDevice)]).toEqual([401, 401]);
  expect((await signIn(newsroom, email)).status).toBe(401);
  const proof = { token: tokenIn(pendingLink) };
  expect((await newsroom.guest.post('/auth/email-link/verify', proof)).status).toBe(422);

  const returned = await newsroom.reader(email);
  expect(returned.user.id).not.toBe(id);
  expect((await returned.get('/settings')).body).toMatchObject({
    newsletter: false,
    pushToken: null,
  });
});

test('each device is told that the account was deleted, unlike one that was only signed out', async () => {
  const phone = await provenReader(newsroom);
  const [laptop, signedOut] = await times(2, () => provenReader(newsroom, phone.user.email));
  const reasonFor = async (device) => (await device.get('/me')).body.error.code;
  await succeeded(signedOut.post('/auth/sign-out'));
  expect(await reasonFor(signedOut)).toBe('not_signed_in');
  await succeeded(phone.delete('/me'));
  for (const device of [phone, laptop]) expect(await reasonFor(device)).toBe('account_deleted');
});

test("deletion takes the reader's reactions out of the tally", async () => {
  const { id } = (await newsroom.publish()).opinions[0];
  const [leaving, ...staying] = await times(6, () => provenReader(newsroom));
  await succeeded(leaving.put(`/opinions/${id}/reaction`, { choice: 'disagree' }));
  for (const reader of staying)
    await reader.put(`/opinions/${id}/reaction`, { choice: 'support_some' });

  await succeeded(leaving.delete('/me'));
  expect((await staying[0].get(`/opinions/${id}/tally`)).body).toMatchObject({
    total: 5,
    counts: { disagree: 0, support_some: 5 },
  });
});

test("an editor's private drafts go, and the topics that the team can see stay", async () => {
  const author = await provenReader(newsroom, SECOND_EDITOR_EMAIL);
  const [draft, live, withdrawn, scheduled] = await times(4, () =>
    succeeded(author.post('/editor/topics', validDraft())),
  );
  for (const { id } of [live, withdrawn])
    await succeeded(author.post(`/editor/topics/${id}/publish`));
  await succeeded(author.post(`/editor/topics/${withdrawn.id}/withdraw`));
  const publishAt = '2999-01-01T00:00:00Z';
  await succeeded(author.post(`/editor/topics/${scheduled.id}/schedule`, { publishAt }));

  await succeeded(author.delete('/me'));
  expect(await tablesHolding(newsroom, draft.id)).toEqual([]);
  const colleague = await newsroom.editor();
  for (const { id } of [live, withdrawn, scheduled]) {
    expect((await colleague.get(`/editor/topics/${id}`)).status).toBe(200);
  }
});

test('requests that race a deletion leave nothing behind, and none fails', async () => {
  const readers = await times(5, () => provenReader(newsroom));
  for (const reader of readers) await reader.put('/settings', { notifyDaily: true });
  const racing = readers.flatMap((reader) => [
    reader.put('/settings', { newsletter: true }),
    reader.delete('/me'),
    reader.put('/settings', { notifyMilestones: true }),
    reader.delete('/me'),
  ]);
  await newsroom.publish();
  for (const { status } of await Promise.all(racing)) expect([200, 204, 401]).toContain(status);
  await newsroom.runJobs();
  for (const { user } of readers) expect(await tablesHolding(newsroom, user.id)).toEqual(['users']);
  expect(newsroom.logLines.join('')).not.toContain('failed');
});
