import { topicPath, WORDING } from '@opinion-spectrum/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/ui/offline-banner';
import { TopicGate } from '@/components/topics/topic-gate';
import { Screen } from '@/components/ui/screen';

import { Spectrum } from './spectrum';

export function SpectrumScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={WORDING.spectrum} backTo={topicPath(id)} scroll={false}>
      <OfflineBanner />
      <TopicGate id={id}>{(topic) => <Spectrum key={topic.id} topic={topic} />}</TopicGate>
    </Screen>
  );
}
