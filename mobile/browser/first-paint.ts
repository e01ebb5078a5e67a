// Runs inline, before the app: it fits the server's first paint to what is saved on this device.
import { type Category, PAGE_PARTS } from '@opinion-spectrum/contract';

import { storageKey } from '../constants/storage';
import { dateLabel, dayLabel } from '../lib/ui/dates';
import { passesFilter } from '../lib/topics/topic-lists';

function savedState<State>(name: string): State | undefined {
  try {
    return JSON.parse(localStorage.getItem(storageKey(name)) ?? '').state;
  } catch {
    return undefined;
  }
}

function applyFilter(paint: HTMLElement): void {
  const filter = savedState<{ categories?: Category[] }>('filter')?.categories ?? [];
  for (const chip of paint.querySelectorAll<HTMLButtonElement>('.chips p button')) {
    const isChosen = chip.value ? filter.includes(chip.value as Category) : filter.length === 0;
    chip.classList.toggle('chosen', isChosen);
  }
  if (filter.length === 0) return;
  paint.querySelector('.chosen')?.scrollIntoView({ block: 'nearest', inline: 'start' });
  const card = paint.querySelector<HTMLElement>('.topic');
  if (!passesFilter({ category: card?.dataset.category as Category }, filter)) card?.remove();
}

function applyPreferences(paint: HTMLElement): void {
  const spectrum = savedState<{ argumentFirst: boolean; hasTurned: boolean }>('spectrum');
  const isSignedIn = Boolean(savedState<{ session: unknown }>('session')?.session);
  const isDismissed = savedState<{ isDismissed: boolean }>('introduction')?.isDismissed;
  if (isSignedIn || isDismissed || spectrum?.hasTurned) {
    paint.querySelector('.introduction')?.remove();
  }
  paint.classList.toggle('argument-first', spectrum?.argumentFirst === true);
}

/** Notes taps for `removeFirstPaint`, which passes them on to the app. */
function noteTaps(paint: HTMLElement): void {
  for (const type of ['pointerdown', 'pointerup', 'pointercancel']) {
    paint.addEventListener(type, () => paint.classList.toggle('pressed', type === 'pointerdown'));
  }
  paint.addEventListener('click', ({ target }) => {
    const button = (target as Element).closest('button');
    button?.closest('.chips')?.querySelector('.tapped')?.classList.remove('tapped');
    button?.classList.add('tapped');
  });
}

/** A hidden lazy picture is not fetched, so on a slow line the app's code arrives first. */
function holdPicture(paint: HTMLElement): void {
  const picture = paint.querySelector('img');
  if (!picture) return;
  picture.hidden = true;
  document.addEventListener('DOMContentLoaded', () => (picture.hidden = false));
}

const appearance = savedState<{ appearance: string }>('appearance')?.appearance;
if (appearance) document.documentElement.dataset.appearance = appearance;

const paint = document.getElementById(PAGE_PARTS.firstPaint);
if (paint) {
  holdPicture(paint);
  if (paint.dataset.screen === 'topics') applyFilter(paint);
  applyPreferences(paint);
  noteTaps(paint);
  for (const time of paint.querySelectorAll('time')) {
    time.textContent = (time.closest('.labels') ? dayLabel : dateLabel)(time.dateTime);
  }
  paint.classList.add('fitted');
}

// The router sorts by locale as it starts. Loading that table now uses the wait for the app's code.
requestAnimationFrame(() => setTimeout(() => 'a'.localeCompare('b')));
