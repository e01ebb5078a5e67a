import { type Opinion, POSITIONS, type Topic } from '@opinion-spectrum/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReactionPanel } from '@/components/reactions/reaction-panel';
import { RecapLink } from '@/components/reactions/recap-link';
import { ClearOfMessages } from '@/components/ui/clear-of-messages';
import { Pager } from '@/components/ui/pager';
import { GUTTER, SPACE } from '@/constants/scales';
import { useCurrentChoices, useOwnChoices } from '@/hooks/reactions/reaction-queries';
import { useLayout } from '@/hooks/ui/use-layout';
import { usePagerMotion } from '@/hooks/ui/use-pager-motion';
import { useSpectrumPosition } from '@/hooks/spectrum/use-spectrum-position';
import { haptics } from '@/lib/platform/haptics';
import { positionAt } from '@/lib/spectrum/stops';
import { markOpinionRead, useTopicProgress } from '@/stores/topics/reading-progress';
import { recordFirstSwipe, useSpectrumPreferences } from '@/stores/spectrum/spectrum-preferences';

import { NextTopicOffer } from './next-topic-offer';
import { OpinionPage } from './opinion-page';
import { RefreshBanner } from './refresh-banner';
import { SpectrumBar } from './spectrum-bar';
import { SpectrumHeader } from './spectrum-header';
import type { StopState } from './stop-mark';
import { type Bump, SwipeHint } from './swipe-hint';

/** By position, so that the reader stays put even when an editor moves or replaces an opinion. */
const keyOf = (opinion: Opinion): string => String(opinion.position);

export function Spectrum({ topic }: { topic: Topic }): ReactNode {
  const [position, setPosition] = useSpectrumPosition(topic);
  const stop = POSITIONS.indexOf(position);
  const motion = usePagerMotion(stop);
  const { read } = useTopicProgress(topic);
  useCurrentChoices();
  const choices = useOwnChoices(topic.opinions);
  const hasTurned = useSpectrumPreferences((preferences) => preferences.hasTurned);
  const [bump, setBump] = useState<Bump | null>(null);
  const { isSideways, hasLargeText } = useLayout();

  const shown = topic.opinions[stop];
  const opinionId = shown?.id;
  useEffect(() => {
    if (opinionId) markOpinionRead(topic.id, opinionId);
  }, [topic.id, opinionId]);

  function stateOf(opinion: Opinion): StopState {
    if (choices[opinion.id]) return 'reacted';
    return read.includes(opinion.position) ? 'read' : 'unread';
  }

  const states = topic.opinions.map(stateOf);
  const hasReadAll = !states.includes('unread');

  function turnTo(next: number): void {
    setPosition(positionAt(next));
    setBump(null);
    if (next !== stop) recordFirstSwipe();
  }

  function onPastEnd(): void {
    haptics.tap();
    setBump({ at: position });
  }

  if (!shown) return null;
  const bar = (
    <SpectrumBar stop={stop} states={states} ends={topic} motion={motion} onChange={turnTo} />
  );
  const pinsOnward = !isSideways && !hasLargeText;
  const onward = hasReadAll && (
    <View style={[styles.onward, pinsOnward && styles.pinned]}>
      <NextTopicOffer topic={topic} />
      <RecapLink topic={topic} compact style={styles.recap} />
    </View>
  );

  return (
    <View style={styles.fill}>
      <SpectrumHeader topic={topic} opinion={shown} bar={bar} />
      <RefreshBanner topic={topic} opinion={shown} />
      <View style={styles.fill}>
        <Pager
          testID="opinion-deck"
          layout="deck"
          items={topic.opinions}
          keyOf={keyOf}
          index={stop}
          motion={motion}
          onIndexChange={turnTo}
          onPastEnd={onPastEnd}
          renderItem={(opinion, { active }) => (
            <OpinionPage key={opinion.id} topic={topic} opinion={opinion} active={active}>
              {!pinsOnward && onward}
            </OpinionPage>
          )}
        />
        <SwipeHint
          position={position}
          ends={topic}
          isNewcomer={!hasTurned && !hasReadAll}
          bump={bump}
          onBumpOver={() => setBump(null)}
        />
      </View>
      <ClearOfMessages>
        {pinsOnward && onward}
        <ReactionPanel topic={topic} opinion={shown} />
      </ClearOfMessages>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  onward: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  pinned: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
  recap: { maxWidth: '64%' },
});
