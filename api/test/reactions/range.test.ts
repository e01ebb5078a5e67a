import { DAY_MS } from '@opinion-spectrum/contract';
import { rangeSchema } from '@opinion-spectrum/contract/schemas';
import { expect, test } from 'vitest';

import { succeeded } from '../support/client';
import { reactAcross, readersOf } from '../support/crowd';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();

const rangeOf = async (reader) => rangeSchema.parse(await succeeded(reader.get('/me/range')));
const givenAt = ({ positions }) =>
  positions.map(({ counts }) =>
    Object.fromEntries(Object.entries(counts).filter(([, count]) => count)),
  );

test("a new reader's range is empty, whatever others did", async () => {
  const [reader, other] = await readersOf(newsroom, 2);
  await reactAcross(other, await newsroom.publish(), ['strong_support', null, 'support_some']);
  const range = await rangeOf(reader);
  expect(range).toMatchObject({
    debatesStarted: 0,
    debatesCompleted: 0,
    bothHalves: null,
    skipped: [],
    recent: [],
  });
  expect(givenAt(range)).toEqual([{}, {}, {}, {}]);
});

test('the range counts whole debates, reactions by position and skipped opinions', async () => {
  const [reader] = await readersOf(newsroom, 1);
  const older = await newsroom.publish({ publishAt: new Date(Date.now() - DAY_MS) });
  const whole = await newsroom.publish();
  const named = await newsroom.publish({ leftLabel: 'Keep it', rightLabel: 'Scrap it' });
  await reactAcross(reader, whole, [
    'strong_support',
    'support_some',
    'not_full_picture',
    'disagree',
  ]);
  await reactAcross(reader, older, ['strong_support']);
  await reactAcross(reader, named, [null, 'disagree', 'disagree']);

  const range = await rangeOf(reader);
  expect(range).toMatchObject({ debatesStarted: 3, debatesCompleted: 1, bothHalves: null });
  expect(givenAt(range)).toEqual([
    { strong_support: 2 },
    { support_some: 1 },
    { not_full_picture: 1 },
    { disagree: 1 },
  ]);
  expect(range.skipped).toMatchObject([
    { topicId: named.id, leftLabel: 'Keep it', positions: [1, 4] },
    { topicId: older.id, positions: [2, 3, 4] },
  ]);
});

test('the range names the latest debate with support in both halves, while it is live', async () => {
  const [reader] = await readersOf(newsroom, 1);
  const [first, second] = [await newsroom.publish(), await newsroom.publish()];
  await reactAcross(reader, second, ['support_some', null, null, 'strong_support']);
  await reactAcross(reader, first, [null, 'support_some', 'support_some']);
  expect((await rangeOf(reader)).bothHalves).toMatchObject({
    topicId: first.id,
    title: first.title,
  });

  await succeeded((await newsroom.editor()).post(`/editor/topics/${first.id}/withdraw`));
  expect(await rangeOf(reader)).toMatchObject({
    debatesStarted: 1,
    bothHalves: { topicId: second.id },
  });
});

test('the range dates the debates of the last nine weeks by their earliest reaction', async () => {
  const [reader] = await readersOf(newsroom, 1);
  const [tooOld, old, lately] = [64, 62, 2].map((days) =>
    new Date(Date.now() - days * DAY_MS).toISOString(),
  );
  for (const times of [[lately], [tooOld], [lately, old, lately, lately]]) {
    const { opinions } = await newsroom.publish({ publishAt: tooOld });
    for (const [index, chosenAt] of times.entries())
      await succeeded(
        reader.put(`/opinions/${opinions[index].id}/reaction`, { choice: 'disagree', chosenAt }),
      );
  }
  expect((await rangeOf(reader)).recent).toEqual([
    { at: old, completed: true },
    { at: lately, completed: false },
  ]);
});
