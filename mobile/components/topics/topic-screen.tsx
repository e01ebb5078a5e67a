import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { useCurrentChoices } from '@/hooks/reactions/reaction-queries';
import { useTopic } from '@/hooks/topics/topics';

import { OfflineBanner } from '@/components/ui/offline-banner';
import { Introduction } from './introduction';
import { TopicGate } from './topic-gate';
import { TopicPage } from './topic-page';

/** One topic by its permanent link, whatever the filter. */
export function TopicScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = useTopic(id).data?.title;
  useCurrentChoices();
  return (
    <Screen title="Topic" windowTitle={title} backTo="/" scroll={false}>
      <Introduction />
      <OfflineBanner />
      <TopicGate id={id}>{(topic) => <TopicPage topic={topic} isInFront />}</TopicGate>
    </Screen>
  );
}
