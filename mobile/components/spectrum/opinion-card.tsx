import {
  type Ends,
  type NoFields,
  type Opinion,
  POSITIONS,
  shownOpinion,
} from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/card';
import { ExternalLink } from '@/components/ui/external-link';
import { Icon } from '@/components/ui/icon';
import { LiveRegion } from '@/components/ui/live-region';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/scales';
import { withoutSource } from '@/lib/spectrum/hide-source';

import { BulletList } from './bullet-list';
import { PositionTag } from '@/components/positions/position-tag';
import { positionColor } from '@/components/positions/gradient-track';

type OpinionCardProps = {
  opinion: Omit<Opinion, 'id'>;
  ends: Ends;
  /** While this is given, the card holds nothing about its source, and offers to reveal it. */
  onReveal?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Follows the argument, inside the card. */
  children?: ReactNode;
};

export function OpinionCard(props: OpinionCardProps): ReactNode {
  const { opinion, ends, onReveal } = props;
  const { position, headline, credits, paywallMark, bullets, link, ...rest } =
    shownOpinion(opinion);
  rest satisfies NoFields;
  const shown = (text: string): string => (onReveal ? withoutSource(text, opinion) : text);
  return (
    <Card style={props.style}>
      <View style={[styles.row, styles.spread]}>
        <PositionTag position={position} ends={ends} />
        <Text variant="hintStrong" color="muted">
          {position} of {POSITIONS.length}
        </Text>
      </View>
      <View style={styles.heading}>
        <Text variant="cardTitle" heading={3}>
          {shown(headline)}
        </Text>
        <LiveRegion message={onReveal ? '' : opinion.publication}>
          {onReveal ? <HiddenSource onReveal={onReveal} /> : <Source credits={credits} />}
        </LiveRegion>
      </View>
      <BulletList bullets={bullets.map(shown)} color={positionColor(position)} />
      <View style={[styles.row, styles.link]}>
        <ExternalLink {...link} />
        {paywallMark !== null && !onReveal && (
          <Tag label={paywallMark} icon="lock" color="muted" ground="raised" />
        )}
      </View>
      {props.children}
    </Card>
  );
}

function Source({ credits: [publication, ...others] }: { credits: string[] }): ReactNode {
  return (
    <View style={[styles.row, styles.source]}>
      <Text variant="label">{publication}</Text>
      {others.length > 0 ? (
        <Text variant="hint" color="muted">
          {others.join(' · ')}
        </Text>
      ) : null}
    </View>
  );
}

function HiddenSource({ onReveal }: { onReveal: () => void }): ReactNode {
  return (
    <Touchable label="Reveal source" onPress={onReveal} style={styles.reveal}>
      <Icon source="hide" color="accent" />
      <Text variant="label" color="accent">
        Reveal source
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  spread: { justifyContent: 'space-between' },
  heading: { gap: SPACE.xs },
  source: { alignItems: 'baseline', columnGap: SPACE.sm },
  // The link's thumb-sized target already holds the space around it.
  link: { marginVertical: -SPACE.sm },
  reveal: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.sm,
    marginVertical: -SPACE.sm,
  },
});
