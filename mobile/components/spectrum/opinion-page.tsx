import {
  type Opinion,
  positionLabel,
  SHORT_HEADLINE,
  type Topic,
} from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { positionColor } from '@/components/positions/gradient-track';
import { Corrections } from '@/components/topics/corrections';
import { BORDER, GUTTER, RADIUS, SPACE } from '@/constants/scales';
import { useHiddenSources } from '@/hooks/spectrum/use-hidden-sources';
import { useFirstPaintHandover } from '@/hooks/ui/use-first-paint-handover';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/hooks/ui/use-theme';
import { revealSource } from '@/stores/spectrum/spectrum-preferences';

import { Fade } from './fade';
import { OpinionCard } from './opinion-card';

type OpinionPageProps = { topic: Topic; opinion: Opinion; active: boolean; children?: ReactNode };

const TINT = { height: 180, opacity: 0.16 };

/** One card of the deck. Its frame stays whole while the argument scrolls inside it. */
export function OpinionPage({ topic, opinion, active, children }: OpinionPageProps): ReactNode {
  const styles = useStyles();
  const { isRoomy, isShort } = useLayout();
  const { isHidden, hide, corrections } = useHiddenSources(topic);
  const scrollRef = useFirstPaintHandover(active);
  const isLarge = !isShort && (isRoomy || opinion.headline.length <= SHORT_HEADLINE);

  return (
    <View style={styles.frame}>
      <Fade from="top" color={positionColor(opinion.position)} {...TINT} />
      <ScrollView
        ref={scrollRef}
        role="group"
        aria-label={positionLabel(opinion.position, topic)}
        tabIndex={0}
      >
        <OpinionCard
          opinion={{
            ...opinion,
            headline: hide(opinion.headline),
            bullets: opinion.bullets.map(hide),
          }}
          ends={topic}
          headlineLook={{ variant: isLarge ? 'topicTitle' : 'cardTitle', heading: 2 }}
          onReveal={isHidden(opinion) ? () => revealSource(opinion.id) : undefined}
          style={[styles.unframed, isRoomy && !isShort && styles.roomy]}
        >
          <Corrections corrections={corrections} />
          {children}
        </OpinionCard>
      </ScrollView>
      <Fade from="bottom" color="card" height={SPACE.lg} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flex: 1,
    marginHorizontal: GUTTER,
    marginBottom: SPACE.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderWidth: BORDER.thin,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  unframed: { borderWidth: 0, backgroundColor: 'transparent' },
  roomy: { gap: SPACE.lg, padding: SPACE.xl },
}));
