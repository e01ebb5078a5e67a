import { type Position, POSITIONS, type Topic } from '@opinion-spectrum/contract';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useTopicProgress } from '@/stores/topics/reading-progress';

type Navigation = { setParams: (params: { position: string }) => void };

/** The position lives in the address, so a reload or a sign-in comes back to the same opinion. */
export function useSpectrumPosition(topic: Topic): [Position, (position: Position) => void] {
  const navigation = useNavigation<Navigation>();
  const params = useLocalSearchParams<{ position?: string }>();
  const named = POSITIONS.find((position) => String(position) === params.position);
  const { firstUnread } = useTopicProgress(topic);
  const [opening] = useState(firstUnread ?? POSITIONS[0]);

  useEffect(() => {
    if (named) return;
    // When a link opens this screen, its effects run before the router's, which would undo this.
    const timer = setTimeout(() => navigation.setParams({ position: String(opening) }));
    return () => clearTimeout(timer);
  }, [named, navigation, opening]);

  return [named ?? opening, (position) => navigation.setParams({ position: String(position) })];
}
