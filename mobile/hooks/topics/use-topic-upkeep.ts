import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { removeFirstPaint } from '@/lib/platform/first-paint';
import { keepAppOffline } from '@/lib/platform/offline-app';
import { useFilter } from '@/stores/filter/filter';

import { topicListQuery, overviewQuery } from './topic-queries';
import { useReadingOwner } from './use-reading-owner';
import { useFilterSync } from '@/hooks/filter/use-filter-sync';

const TAKES_OVER_FIRST_PAINT = /^\/(topic\/[^/]+(\/spectrum)?)?$/;

/** Keeps the topics, the filter and the app itself saved and current, whichever screen is open. */
export function useTopicUpkeep(): void {
  const filter = useFilter();
  useQuery(overviewQuery());
  useQuery(topicListQuery([]));
  useQuery(topicListQuery(filter));
  useFilterSync();
  useReadingOwner();
  useEffect(() => keepAppOffline(), []);

  // An ended sign-in can lead elsewhere before the topic's screen is up.
  const path = usePathname();
  useEffect(() => {
    if (!TAKES_OVER_FIRST_PAINT.test(path)) removeFirstPaint();
  }, [path]);
}
