import { MINUTE_MS } from '@opinion-spectrum/contract';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

let today = new Date();

function readToday(): Date {
  const now = new Date();
  if (now.toDateString() !== today.toDateString()) today = now;
  return today;
}

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  const stopWatchingFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

/** Some moment of the reader's present day. It changes at midnight, so "Today" never outlives it. */
export function useToday(): Date {
  return useSyncExternalStore(watchClock, readToday);
}
