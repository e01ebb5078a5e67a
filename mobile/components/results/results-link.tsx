import type { TopicActivity } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { countLabel } from '@/components/reactions/tally-words';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';

type ResultsLinkProps = { topicId: string; title: string; activity: TopicActivity };

/** The foot of a row in the editor's list. */
export function ResultsLink({ topicId, title, activity }: ResultsLinkProps): ReactNode {
  const styles = useStyles();
  const words = `Results · ${countLabel(activity.reactions, 'reaction')}`;
  return (
    <Touchable
      label={`${words}${activity.hasNewFlags ? ', new flags' : ''}: ${title}`}
      onPress={() => router.push(`/editor/results/${topicId}`)}
      style={styles.link}
    >
      <Icon source="range" size="sm" color="accent" />
      <Text variant="hintStrong" color="accent" style={styles.words}>
        {words}
      </Text>
      {activity.hasNewFlags && (
        <Tag icon="flag" label="New flags" color="warning" ground="warningSoft" />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACE.sm,
    marginTop: SPACE.sm,
    marginBottom: -SPACE.md,
    paddingTop: SPACE.xs,
    borderTopWidth: BORDER.thin,
    borderTopColor: colors.cardBorder,
  },
  words: { flexGrow: 1 },
}));
