import { type Choice, CHOICE_LABELS, CHOICES, WORDING } from '@opinion-spectrum/contract';

import { codeIn } from '../../api/test/support/account-helpers';
import { PASSWORD, type Person } from '../../api/test/support/client';
import type { Newsroom } from '../../api/test/support/newsroom';
import { storageKey } from '../support/carousel';
import { expect, type Phone } from './fixtures';

const startingWith = (words: string) => new RegExp(`^${words.replace(/[+?.()]/g, '\\$&')}`);

/** Starts the app on a device where this person is already signed in. */
export async function launchAs(phone: Phone, { token, user }: Person, link?: string) {
  const saved = JSON.stringify({ state: { session: { token, user } }, version: 0 });
  phone.device.keychain.set(storageKey('session'), saved);
  await phone.launch(link);
}

export const heading = (phone: Phone, name: string | RegExp) =>
  phone.getByRole('heading', { name });
export const field = (phone: Phone, name: string | RegExp) => phone.getByRole('textbox', { name });
export const toggle = (phone: Phone, name: string | RegExp) => phone.getByRole('switch', { name });
export const tab = (phone: Phone, name: string) => phone.getByRole('tablist').getByLabel(name);

export async function enterPassword(phone: Phone, email: string, password = PASSWORD) {
  await field(phone, 'Email').fill(email);
  await field(phone, 'Password').fill(password);
  await phone.button('Sign in').tap();
}

/** Asks for a mail on the Sign-in screen, and enters its code. */
export async function enterCode(phone: Phone, { mailbox }: Newsroom, email: string) {
  await field(phone, 'Email').fill(email);
  await phone.button('Email me a link').tap();
  await field(phone, 'Code').fill(codeIn(await mailbox.next(email)));
  await phone.button('Continue').tap();
}

/** This topic is in front, and has come to rest. */
export const expectTopic = (phone: Phone, title: string) =>
  expect(heading(phone, title)).toBeInViewport();

export const swipeLeft = (phone: Phone) => phone.swipe({ dx: -200 });
export const swipeRight = (phone: Phone) => phone.swipe({ dx: 200 });

export async function applyFilter(phone: Phone, ...categories: string[]) {
  await phone.button(/^Filter/).tap();
  for (const name of categories)
    await phone.getByRole('checkbox', { name: startingWith(name) }).tap();
  await phone.button('Apply').tap();
}

export const expectPosition = (phone: Phone, position: number) =>
  expect(phone.getByRole('slider')).toHaveValue(position);

export async function openSpectrum(phone: Phone) {
  await phone.button(WORDING.spectrum).tap();
  await expect(phone.getByRole('slider')).toBeVisible();
}

export const choiceButton = (phone: Phone, choice: Choice) =>
  phone.button(startingWith(CHOICE_LABELS[choice]));

/** The five choices show these percentages, in order. */
export async function expectShares(phone: Phone, shares: number[]) {
  for (const [row, choice] of CHOICES.entries()) {
    await expect(choiceButton(phone, choice)).toContainText(new RegExp(`\\b${shares[row]}%`));
  }
}

export async function searchFor(phone: Phone, term: string) {
  await tab(phone, 'Search').tap();
  await phone.getByLabel('Search topics').fill(term);
}

/** A refusal in the API's form, for `phone.network.route`. */
export const refusal =
  (status: number, error = {}) =>
  () =>
    Response.json(
      { error: { code: 'refused', message: 'The server refused.', ...error } },
      { status },
    );
export const noAnswer = () => undefined;
