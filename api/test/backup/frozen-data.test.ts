import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { DAY_MS, PICTURE_SIZES, type PictureSize, picturePath } from '@opinion-spectrum/contract';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { version } from '../../../package.json';
import { codeIn, signIn } from '../support/account-helpers';
import { succeeded } from '../support/client';
import { react } from '../support/crowd';
import { scratchFolder } from '../support/fresh-data';
import { frozenCopies, thaw } from '../support/frozen';
import { miscounts } from '../support/recount';
import { placeAs } from '../support/reviews';

vi.spyOn(console, 'log').mockImplementation(() => {});

const copies = frozenCopies();

test('the current release has a frozen copy', () => {
  expect(copies.map(({ release }) => release)).toContain(version);
});

describe.for(copies)('data of release $release', (copy) => {
  const { sessions, answers, topics } = copy.record;

  test.for(['data folder', 'backup'] as const)('opens whole from its %s', async (from) => {
    const newsroom = await thaw(copy, from);
    onTestFinished(newsroom.close);
    const [reader, editor, undecided] = ['reader', 'editor', 'undecided'].map((name) =>
      newsroom.withSession(sessions[name]),
    );

    // A later release may add to an answer, and never take from it.
    for (const { who, path, body } of answers) {
      const answer = await succeeded(newsroom.withSession(sessions[who]).get(path));
      expect(answer, path).toMatchObject(body);
    }
    const { id, correction: text, correctedAt: at, corrections = [{ text, at }] } = topics.debated;
    expect((await succeeded(reader.get(`/topics/${id}`))).corrections).toEqual(corrections);
    await succeeded(signIn(newsroom, reader.user.email));

    // Later backups hold no codes, so the reader asks again.
    if (from === 'backup' && copy.release !== '0.1.0') {
      await succeeded(undecided.post('/newsletter/resend'));
    }
    const code = codeIn(await newsroom.mailbox.next(undecided.user.email));
    await succeeded(undecided.post('/newsletter/confirm', { code }));

    const { tally } = await succeeded(react(undecided, topics.debated.opinions[0], 'disagree'));
    expect(tally.total).toBe(11);
    await succeeded(reader.delete('/me'));
    expect(await miscounts(newsroom.services.storage.db)).toEqual([]);

    await newsroom.advance(DAY_MS);
    expect(await succeeded(editor.get(`/topics/${topics.scheduled.id}`))).toMatchObject({
      state: 'published',
    });
    expect((await newsroom.mailbox.next(undecided.user.email)).subject).toBe(
      topics.scheduled.title,
    );
  });
});

const laterCopies = copies.filter(({ release }) => release !== '0.1.0');

describe.for(laterCopies)('pictures, reviews and codes of release $release', (copy) => {
  const { sessions, topics, codes } = copy.record;
  const { picture, opinions } = topics.debated;

  test.for(['data folder', 'backup'] as const)('still work from its %s', async (from) => {
    const newsroom = await thaw(copy, from);
    onTestFinished(newsroom.close);
    for (const size of Object.keys(PICTURE_SIZES) as PictureSize[]) {
      const file = await fetch(newsroom.url + picturePath(picture, size));
      const { dominant } = await sharp(await file.arrayBuffer()).stats();
      expect(dominant.r - dominant.g, 'purple').toBeGreaterThan(100);
    }
    const colleague = newsroom.withSession(sessions.colleague);
    expect((await placeAs(colleague, topics.unplaced.id)).agrees).toBe(true);

    const unproven = newsroom.withSession(sessions.unproven);
    expect((await react(unproven, opinions[0], 'disagree')).status).toBe(403);
    const tries = [
      await unproven.post('/me/confirm-email', codes.address),
      await newsroom.guest.post('/auth/email-link/verify', codes.signIn),
    ];
    // A backup opens no account, so it holds no codes.
    for (const { status } of tries) expect(status < 300).toBe(from === 'data folder');
  });
});

test('a link that 0.1.0 mailed still signs in', async () => {
  const copy = copies.find(({ release }) => release === '0.1.0')!;
  // The frozen copy has no unspent link, so this is the row that 0.1.0 stores for the token "unspent".
  const row = {
    id: crypto.randomUUID(),
    identifier: 'magic-link:AXqPwHoGo5Aja_2L-JR6STdnInfuCPNCVs7_QwBEkO0',
    value: JSON.stringify({ email: 'late@example.org' }),
    expires_at: new Date(Date.parse(copy.record.frozenAt) + DAY_MS),
    created_at: copy.record.frozenAt,
    updated_at: copy.record.frozenAt,
  };
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const lines =
    gunzipSync(readFileSync(copy.file('backup'))) +
    JSON.stringify({ table: 'verifications', rows: [row] });
  writeFileSync(join(folder, 'backup'), gzipSync(lines));

  const newsroom = await thaw({ ...copy, file: () => join(folder, 'backup') }, 'backup');
  onTestFinished(newsroom.close);
  expect(
    await succeeded(newsroom.guest.post('/auth/email-link/verify', { token: 'unspent' })),
  ).toMatchObject({ user: { email: 'late@example.org' }, purpose: 'sign_in' });
});
