import { type Ends, type Opinion, POSITIONS, WORDING } from '@opinion-spectrum/contract';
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
import { PositionTag } from './position-tag';
import { positionColor } from './gradient-track';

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
  const shown = (text: string): string => (onReveal ? withoutSource(text, opinion) : text);
  return (
    <Card style={props.style}>
      <View style={[styles.row, styles.spread]}>
        <PositionTag position={opinion.position} ends={ends} />
        <Text variant="hintStrong" color="muted">
          {opinion.position} of {POSITIONS.length}
        </Text>
      </View>
      <View style={styles.heading}>
        <Text variant="cardTitle" heading={3}>
          {shown(opinion.headline)}
        </Text>
        <LiveRegion message={onReveal ? '' : opinion.publication}>
          {onReveal ? <HiddenSource onReveal={onReveal} /> : <Source opinion={opinion} />}
        </LiveRegion>
      </View>
      <BulletList bullets={opinion.bullets.map(shown)} color={positionColor(opinion.position)} />
      <View style={[styles.row, styles.link]}>
        <ExternalLink url={opinion.url} label={WORDING.readOriginal} />
        {opinion.paywalled && !onReveal && (
          <Tag label="Paywalled" icon="lock" color="muted" ground="raised" />
        )}
      </View>
      {props.children}
    </Card>
  );
}

function Source({ opinion }: Pick<OpinionCardProps, 'opinion'>): ReactNode {
  return (
    <View style={[styles.row, styles.source]}>
      <Text variant="label">{opinion.publication}</Text>
      {opinion.byline ? (
        <Text variant="hint" color="muted">
          {opinion.byline}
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
