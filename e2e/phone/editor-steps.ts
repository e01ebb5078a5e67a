import { categoryLabel } from '@opinion-spectrum/contract';

import type { Newsroom } from '../../api/test/support/newsroom';
import { draftIn } from '../support/editor';
import { expect, type Phone } from './fixtures';
import { field, launchAs } from './steps';

export const slot = (phone: Phone, number: number) =>
  phone.getByRole('group', { name: `Opinion ${number}` });

export const toggleSlot = (phone: Phone, number: number) =>
  slot(phone, number)
    .button(/^Opinion/)
    .tap();

export async function choosePosition(phone: Phone, number: number, position: number) {
  const choice = slot(phone, number).getByRole('radio', { name: new RegExp(`^${position} `) });
  if (choice.views().length === 0) await toggleSlot(phone, number);
  await choice.tap();
}

/** Makes a valid draft through the API, and starts the app on its form with every slot open. */
export async function openDraft(phone: Phone, newsroom: Newsroom, changes = {}) {
  const draft = await draftIn(newsroom, changes);
  await launchAs(phone, draft.editor, `/editor/${draft.topic.id}`);
  await expect(field(phone, 'Title')).toHaveValue(draft.topic.title);
  for (const at of draft.topic.opinions.keys()) await toggleSlot(phone, at + 1);
  return draft;
}

/** Types a whole draft into an empty form, and leaves its opinions unplaced. */
export async function typeDraft(phone: Phone, draft) {
  await field(phone, 'Title').fill(draft.title);
  await phone.getByLabel('Category').selectOption(categoryLabel(draft.category));
  await field(phone, 'Summary').fill(draft.summary);
  for (const [index, { text }] of draft.facts.entries()) {
    if (index >= 3) await phone.button('Add a fact').tap();
    await field(phone, `Fact ${index + 1}`).fill(text);
  }
  for (const [index, opinion] of draft.opinions.entries()) {
    const name = `Opinion ${index + 1}`;
    await toggleSlot(phone, index + 1);
    await field(phone, `${name} link`).fill(opinion.url);
    await field(phone, `${name} headline`).fill(opinion.headline);
    await field(phone, `${name} publication`).fill(opinion.publication);
    for (const [at, bullet] of opinion.bullets.entries()) {
      await field(phone, `${name} bullet ${at + 1}`).fill(bullet);
    }
  }
}

export async function saveDraft(phone: Phone) {
  await phone.button('Save draft').tap();
  await expect(phone.getByText('All changes saved')).toBeVisible();
}

export async function publishNow(phone: Phone) {
  await phone.button('Publish').tap();
  await phone.button('Publish now').tap();
}
