import {
  type Choice,
  CHOICE_LABELS,
  type ChoiceCounts,
  CHOICES,
  type Palette,
  percentage,
} from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { BORDER, ICON_SIZE, RADIUS, SPACE } from '@/constants/scales';
import { themedStyles, useTheme } from '@/hooks/ui/use-theme';
import { countOf } from '@/lib/reactions/choice-counts';

import { CHOICE_ICONS } from './choice-icons';
import { countLabel } from './tally-words';

const CHOICE_COLORS: Record<Choice, keyof Palette> = {
  strong_support: 'strongSupport',
  support_some: 'supportSome',
  not_full_picture: 'notFullPicture',
  disagree: 'disagree',
  strong_oppose: 'strongOppose',
};

const BAR_HEIGHT = 28;
/** The width that a segment needs for its icon, and for its percentage beside that. */
const ROOM = { icon: ICON_SIZE.sm + SPACE.xs, figure: 36 };

type SegmentProps = { choice: Choice; count: number; total: number; barWidth: number };

function Segment({ choice, count, total, barWidth }: SegmentProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const width = (barWidth * count) / total;
  return (
    <View style={[styles.segment, { flex: count, backgroundColor: colors[CHOICE_COLORS[choice]] }]}>
      {width >= ROOM.icon && <Icon source={CHOICE_ICONS[choice]} size="sm" color="onAccent" />}
      {width >= ROOM.icon + ROOM.figure * fontScale && (
        <Text variant="chip" color="onAccent">{`${percentage(count, total)}%`}</Text>
      )}
    </View>
  );
}

/** Puts its child this share of the way along the bar, and never past either end. */
function Along({ share, children }: { share: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.along}>
      <View style={{ flexGrow: share }} />
      {children}
      <View style={{ flexGrow: 1 - share }} />
    </View>
  );
}

function OwnMark({ counts, own }: Required<SupportBarProps>): ReactNode {
  const styles = useStyles();
  const before = countOf(counts, CHOICES.slice(0, CHOICES.indexOf(own)));
  const middle = (before + counts[own] / 2) / Math.max(1, countOf(counts));
  return (
    <>
      <Along share={middle}>
        <View style={styles.pointer} />
      </Along>
      <Along share={middle}>
        <Text variant="hintStrong">{`You: ${CHOICE_LABELS[own]}`}</Text>
      </Along>
    </>
  );
}

type SupportBarProps = { counts: ChoiceCounts; own?: Choice };

/** Reactions as one bar, from support to opposition. `name` starts its words for a screen reader. */
export function SupportBar({ name, counts, own }: SupportBarProps & { name: string }): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const total = countOf(counts);
  const shares = CHOICES.map(
    (choice) => `${CHOICE_LABELS[choice]} ${percentage(counts[choice], total)}%`,
  );
  const figures =
    total > 0 ? `${countLabel(total, 'reaction')}: ${shares.join(', ')}` : 'No reactions yet';
  const chosen = own ? `You chose ${CHOICE_LABELS[own]}. ` : '';

  return (
    <View accessible role="img" aria-label={`${name}. ${chosen}${figures}.`}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.bar, total === 0 && styles.empty]}
      >
        {CHOICES.filter((choice) => counts[choice] > 0).map((choice) => (
          <Segment
            key={choice}
            choice={choice}
            count={counts[choice]}
            total={total}
            barWidth={width}
          />
        ))}
      </View>
      {own && <OwnMark counts={counts} own={own} />}
    </View>
  );
}

/** The key to the bars' icons and colours. Screen readers get the same from each bar. */
export function SupportLegend(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {CHOICES.map((choice) => (
        <View key={choice} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colors[CHOICE_COLORS[choice]] }]}>
            <Icon source={CHOICE_ICONS[choice]} size="sm" color="onAccent" />
          </View>
          <Text variant="hint" color="muted">
            {CHOICE_LABELS[choice]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: SPACE.xxs,
    minHeight: BAR_HEIGHT,
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
  empty: { borderWidth: BORDER.thin, borderColor: colors.outline },
  segment: {
    flexDirection: 'row',
    // A browser's text zoom moves the figure under the icon.
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    minWidth: SPACE.xxs,
    borderRadius: SPACE.xxs,
  },
  along: { flexDirection: 'row' },
  pointer: {
    marginTop: SPACE.xxs,
    borderWidth: SPACE.md / 2,
    borderTopWidth: 0,
    borderColor: 'transparent',
    borderBottomColor: colors.ink,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  swatch: { padding: SPACE.xxs, borderRadius: RADIUS.chip / 2 },
}));
