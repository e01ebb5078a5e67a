import { type Ends, type NoFields, type Opinion, shownOpinion } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/card';
import { ExternalLink } from '@/components/ui/external-link';
import { Icon } from '@/components/ui/icon';
import { LiveRegion } from '@/components/ui/live-region';
import { Tag } from '@/components/ui/tag';
import { Text, type TextProps } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/scales';

import { BulletList } from './bullet-list';
import { PositionTag } from '@/components/positions/position-tag';
import { positionColor } from '@/components/positions/gradient-track';

type OpinionCardProps = {
  opinion: Omit<Opinion, 'id'>;
  ends: Ends;
  headlineLook?: Pick<TextProps, 'variant' | 'heading'>;
  /** While this is given, the card leaves out its credits, and offers to reveal them. */
  onReveal?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Follows the argument, inside the card. */
  children?: ReactNode;
};

export function OpinionCard(props: OpinionCardProps): ReactNode {
  const { opinion, ends, headlineLook, onReveal } = props;
  const { position, headline, credits, paywallMark, bullets, link, ...rest } =
    shownOpinion(opinion);
  rest satisfies NoFields;
  return (
    <Card style={props.style}>
      <View style={[styles.row, styles.byline]}>
        <PositionTag position={position} ends={ends} />
        <LiveRegion message={onReveal ? '' : opinion.publication} style={styles.credits}>
          {onReveal ? <HiddenSource onReveal={onReveal} /> : <Source credits={credits} />}
        </LiveRegion>
      </View>
      <Text variant="cardTitle" heading={3} {...headlineLook}>
        {headline}
      </Text>
      <BulletList bullets={bullets} color={positionColor(position)} />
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
      <Text variant="hintStrong">{publication}</Text>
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
      <Icon source="hide" size="sm" color="accent" />
      <Text variant="hintStrong" color="accent">
        Reveal source
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  byline: { rowGap: SPACE.xs },
  credits: { maxWidth: '100%' },
  source: { alignItems: 'baseline', columnGap: SPACE.sm },
  // The link's thumb-sized target already holds the space around it.
  link: { marginVertical: -SPACE.sm },
  reveal: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    marginVertical: -SPACE.md,
  },
});
