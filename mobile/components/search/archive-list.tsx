import { type ArchiveEntry, categoryLabel, topicPath } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { BOOKMARK_GLYPHS } from '@/components/topics/bookmark-glyphs';
import { progressLabel, ProgressTrack } from '@/components/topics/progress-track';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, GUTTER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';
import { dateLabel, monthLabel } from '@/lib/ui/dates';
import { useBookmarks } from '@/stores/topics/bookmarks';
import { useTopicProgress } from '@/stores/topics/reading-progress';

type ArchiveListProps = { topics: ArchiveEntry[]; ending: ReactNode; onEndReached?: () => void };

const TRACK_WIDTH = 82;

const monthOf = (topic?: ArchiveEntry): string | undefined =>
  topic && monthLabel(new Date(topic.publishAt));

function ArchiveRow({ topic }: { topic: ArchiveEntry }): ReactNode {
  const styles = useStyles();
  const progress = useTopicProgress(topic);
  const isSaved = useBookmarks(({ copies }) => topic.id in copies);
  const category = categoryLabel(topic.category);
  const date = new Date(topic.publishAt);
  // The month's heading gives the year.
  const day = dateLabel(topic.publishAt, date);
  const spoken = [day, topic.title, category, progressLabel(progress) ?? 'unread'];
  return (
    <Touchable
      role="link"
      label={spoken.concat(isSaved ? 'saved' : []).join(', ')}
      onPress={() => router.push(topicPath(topic.id))}
      style={styles.row}
    >
      <View style={styles.day}>
        <Text variant="section" color="accent">
          {date.getDate()}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="label">{topic.title}</Text>
        <View style={styles.details}>
          <Text variant="hint" color="muted">
            {category}
          </Text>
          {isSaved && <Icon source={BOOKMARK_GLYPHS.filled} size="sm" color="accent" />}
          {progress.seen && (
            <View style={styles.track}>
              <ProgressTrack read={progress.read} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

/** Topics under the headings of their months, in the reader's zone. */
export function ArchiveList({ topics, ending, onEndReached }: ArchiveListProps): ReactNode {
  const styles = useStyles();
  return (
    <FlatList
      data={topics}
      keyExtractor={(topic) => topic.id}
      renderItem={({ item, index }) => (
        <>
          {monthOf(item) !== monthOf(topics[index - 1]) && (
            <Text variant="cardTitle" heading={2} style={styles.month}>
              {monthOf(item)}
            </Text>
          )}
          <ArchiveRow topic={item} />
        </>
      )}
      ListFooterComponent={<View style={styles.ending}>{ending}</View>}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: { paddingHorizontal: GUTTER },
  month: { marginTop: SPACE.lg },
  ending: { paddingVertical: SPACE.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderBottomWidth: BORDER.thin,
    borderBottomColor: colors.hairline,
  },
  day: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: SPACE.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  track: { width: TRACK_WIDTH, marginStart: 'auto' },
}));
