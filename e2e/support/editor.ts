import { expect, type Page } from '@playwright/test';

import { succeeded } from '../../api/test/support/client';
import { validDraft } from '../../api/test/support/drafts';
import type { Newsroom } from '../../api/test/support/newsroom';
import { button, confirmIn, field, openAs } from './accounts';

export const slot = (page: Page, number: number) =>
  page.getByRole('group', { name: `Opinion ${number}`, exact: true });

export async function openSlot(page: Page, number: number) {
  const header = slot(page, number).getByRole('button', { name: /^Opinion/ });
  if ((await header.getAttribute('aria-expanded')) === 'true') return;
  await header.click();
  const isFinished = (await header.getAttribute('aria-label'))!.endsWith('finished');
  if (!isFinished)
    await expect(slot(page, number).locator(':is(input, textarea):focus')).toBeVisible();
}

export const position = (page: Page, number: number, place: number) =>
  slot(page, number).getByRole('radio', { name: new RegExp(`^${place} `) });

export const row = (page: Page, title: string) =>
  page.getByRole('listitem').filter({ has: button(page, `Edit ${title}`) });

export const expectSaved = (page: Page) =>
  expect(page.getByText('All changes saved')).toBeVisible();

/** Makes a valid draft through the API, and returns it with ways to read and open it. */
export async function draftIn(newsroom: Newsroom, changes = {}) {
  const editor = await newsroom.editor();
  return topicIn(newsroom, await succeeded(editor.post('/editor/topics', validDraft(changes))));
}

export async function topicIn(newsroom: Newsroom, topic: any) {
  const editor = await newsroom.editor();
  const path = `/editor/topics/${topic.id}`;
  return {
    topic,
    editor,
    path,
    stored: () => succeeded(editor.get(path)),
    async open(page: Page) {
      await openAs(page, editor, `/editor/${topic.id}`);
      await expect(field(page, 'Title')).toHaveValue(topic.title);
      for (const number of [1, 2, 3, 4]) await openSlot(page, number);
    },
  };
}

/** Types a whole draft into an empty form. */
export async function typeDraft(page: Page, draft: ReturnType<typeof validDraft>) {
  await field(page, 'Title').fill(draft.title);
  await field(page, 'Category').selectOption(draft.category);
  await field(page, 'Summary').fill(draft.summary);
  for (const [index, { text }] of draft.facts.entries()) {
    if (index >= 3) await button(page, 'Add a fact').click();
    await field(page, `Fact ${index + 1}`).fill(text);
  }
  for (const [index, opinion] of draft.opinions.entries()) {
    const name = `Opinion ${index + 1}`;
    await openSlot(page, index + 1);
    await field(page, `${name} link`).fill(opinion.url);
    await field(page, `${name} headline`).fill(opinion.headline);
    await field(page, `${name} publication`).fill(opinion.publication);
    await field(page, `${name} byline (optional)`).fill(opinion.byline);
    for (const [at, bullet] of opinion.bullets.entries()) {
      await field(page, `${name} bullet ${at + 1}`).fill(bullet);
    }
    await position(page, index + 1, opinion.position).click();
  }
}

export async function publishNow(page: Page) {
  await button(page, 'Publish').click();
  await confirmIn(page, 'Publish this topic?', 'Publish now');
}
