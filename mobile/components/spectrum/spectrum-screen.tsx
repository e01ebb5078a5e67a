import { topicPath, WORDING } from '@opinion-spectrum/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TopicGate } from '@/components/topics/topic-gate';
import { Screen } from '@/components/ui/screen';
import { useTopic } from '@/hooks/topics/topics';

import { Spectrum } from './spectrum';

export function SpectrumScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The spectrum has a header of its own. The plain one serves until the topic is here.
  const header = useTopic(id).data ? null : undefined;
  return (
    <Screen title={WORDING.spectrum} backTo={topicPath(id)} header={header} scroll={false}>
      <TopicGate id={id}>{(topic) => <Spectrum key={topic.id} topic={topic} />}</TopicGate>
    </Screen>
  );
}
