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

/** A time within the reader's current day. It updates at midnight, so "Today" stays right. */
export function useToday(): Date {
  return useSyncExternalStore(watchClock, readToday);
}
