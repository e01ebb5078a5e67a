import { endLabels, type Ends } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { RADIUS, SIZE, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

import { EndLabels } from '@/components/positions/end-labels';
import { GradientTrack } from '@/components/positions/gradient-track';
import { STOP_WORDS, StopMark, type StopState } from './stop-mark';

const STATES = Object.keys(STOP_WORDS) as StopState[];

export function PlacementGuide({ ends }: { ends: Ends }): ReactNode {
  const styles = useStyles();
  const { left, right } = endLabels(ends);
  const points = {
    'By the argument, not the outlet':
      'An editor places each piece by what it argues. We keep no rating of any publication or author, so the same one can appear anywhere on the bar.',
    'Within this debate': ends.leftLabel
      ? `This one isn't left against right, so the editors named its ends “${left}” and “${right}”. A position compares the four pieces only with each other.`
      : 'A position compares the four pieces only with each other. It is an editor’s judgment, and says nothing about who is right.',
    'Judge it blind':
      'Turn on Argument first to hide who wrote each piece until you react or tap to reveal it.',
  };

  return (
    <>
      {Object.entries(points).map(([heading, words]) => (
        <View key={heading} style={styles.point}>
          <Text variant="section" heading={3}>
            {heading}
          </Text>
          <Text color="muted">{words}</Text>
        </View>
      ))}
      <Card>
        <View style={styles.point}>
          <GradientTrack />
          <EndLabels ends={ends} />
        </View>
        <View style={styles.legend}>
          {STATES.map((state) => (
            <View key={state} style={styles.entry}>
              <View style={styles.swatch}>
                <StopMark state={state} />
              </View>
              <Text variant="hint">{STOP_WORDS[state]}</Text>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  point: { gap: SPACE.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  swatch: {
    width: SPACE.xl,
    height: SIZE.track,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.trackMiddle,
  },
}));
