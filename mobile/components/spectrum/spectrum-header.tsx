import { type Opinion, type Topic, topicPath, WORDING } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { RailContent } from '@/components/ui/rail';
import { goBack } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BREAKPOINT, GUTTER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { LARGEST_HEADER_SCALE } from '@/constants/type';
import { useHiddenSources } from '@/hooks/spectrum/use-hidden-sources';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/hooks/ui/use-theme';

import { MoreSheet } from './more-sheet';
import { TopicFacts } from './topic-facts';

type SpectrumHeaderProps = { topic: Topic; opinion: Opinion; bar: ReactNode };

/** What is being debated and the bar, with the facts one tap away and the rest under More. */
export function SpectrumHeader({ topic, opinion, bar }: SpectrumHeaderProps): ReactNode {
  const styles = useStyles();
  const { columnWidth, hasRail, isRoomy, isSideways } = useLayout();
  const { hide } = useHiddenSources(topic);
  const [sheet, setSheet] = useState<'facts' | 'more' | null>(null);
  const close = (): void => setSheet(null);
  const isZoomed = columnWidth < BREAKPOINT.largeText;
  const title = (
    <Text
      variant={isRoomy && !isSideways ? 'section' : 'button'}
      color="accent"
      heading={1}
      numberOfLines={isZoomed ? 1 : 2}
      maxFontSizeMultiplier={LARGEST_HEADER_SCALE}
      style={isZoomed && styles.ownLine}
    >
      {hide(topic.title)}
    </Text>
  );
  const facts = <TopicFacts topic={topic} />;

  return (
    <View>
      <View style={styles.row}>
        <IconButton icon="back" label="Back" onPress={() => goBack(topicPath(topic.id))} />
        <View style={styles.title}>{!isZoomed && title}</View>
        {isSideways && bar}
        {!hasRail && (
          <Touchable label={WORDING.quickFacts} onPress={() => setSheet('facts')}>
            <View style={styles.pill}>
              <Text
                variant="hintStrong"
                color="accent"
                maxFontSizeMultiplier={LARGEST_HEADER_SCALE}
              >
                Facts
              </Text>
            </View>
          </Touchable>
        )}
        <IconButton icon="more" label="More" onPress={() => setSheet('more')} />
      </View>
      {isZoomed && title}
      {!isSideways && bar}
      <RailContent title={WORDING.quickFacts}>{facts}</RailContent>
      <Sheet visible={sheet === 'facts'} title={WORDING.quickFacts} onClose={close}>
        {facts}
      </Sheet>
      {sheet === 'more' && <MoreSheet topic={topic} opinion={opinion} onClose={close} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.xs,
  },
  title: { flex: 1, marginEnd: SPACE.sm },
  ownLine: { paddingHorizontal: GUTTER },
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentSoft,
  },
}));
