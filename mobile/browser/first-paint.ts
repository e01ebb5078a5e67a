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
  const article = paint.querySelector('article');
  if (filter.length > 0) paint.querySelector('.all')?.remove();
  const category = article?.dataset.category as Category;
  if (!passesFilter({ category }, filter)) article?.remove();
}

const appearance = savedState<{ appearance: string }>('appearance')?.appearance;
if (appearance) document.documentElement.dataset.appearance = appearance;

const paint = document.getElementById(PAGE_PARTS.firstPaint);
if (paint) {
  if (paint.dataset.screen === 'topics') applyFilter(paint);
  for (const time of paint.querySelectorAll('time')) {
    time.textContent = (time.closest('.labels') ? dayLabel : dateLabel)(time.dateTime);
  }
  paint.classList.add('fitted');
}

// The router sorts by locale as it starts. Loading that table now uses the wait for the app's code.
requestAnimationFrame(() => setTimeout(() => 'a'.localeCompare('b')));
