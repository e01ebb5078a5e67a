import { categoryLabel, type EditorTopic, type TopicActivity } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResultsLink } from '@/components/results/results-link';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/scales';
import { deleteDraft } from '@/hooks/editor/editor-topics';
import { errorMessage } from '@/lib/api/api-error';
import { isOutcomeUnknown } from '@/lib/api/write-outcome';
import { dateTimeLabel } from '@/lib/editor/local-time';
import { stageOf } from '@/lib/editor/topic-stage';
import { useUser } from '@/stores/accounts/session';
import { askToConfirm } from '@/stores/ui/confirmation';
import { showMessage } from '@/stores/ui/messages';
import { forgetWork, type UnsavedWork } from '@/stores/editor/unsaved-work';

import { StageTag } from './stage-tag';

type TopicRowProps = {
  editorId: string;
  topicId: string;
  /** Null for a draft that exists only on this device. */
  topic: EditorTopic | null;
  work?: UnsavedWork;
  activity?: TopicActivity;
  /** Null for a deleted account, and absent until the server has listed the topic. */
  author?: string | null;
};

async function confirmDeletion(row: TopicRowProps, title: string): Promise<void> {
  const isConfirmed = await askToConfirm({
    title: 'Delete this draft?',
    message: `“${title}” will be gone for good.`,
    confirmLabel: 'Delete draft',
    destructive: true,
  });
  if (!isConfirmed) return;
  const mayBeOnServer = row.topic !== null || row.work?.sent !== undefined;
  try {
    if (mayBeOnServer) await deleteDraft(row);
    else forgetWork(row);
    showMessage('Draft deleted.');
  } catch (error) {
    const outcome = isOutcomeUnknown(error) ? 'It may not have been deleted.' : 'Not deleted.';
    showMessage(`${outcome} ${errorMessage(error)}`);
  }
}

export function TopicRow(props: TopicRowProps): ReactNode {
  const { topicId, topic, work, activity, author } = props;
  const ownAddress = useUser()?.email;
  const stage = stageOf(topic);
  const shown = work?.values ?? topic;
  const title = shown?.title.trim() || 'Untitled topic';
  const details = [
    shown?.category && categoryLabel(shown.category),
    topic?.publishAt && dateTimeLabel(topic.publishAt),
    author !== undefined && `By ${author === ownAddress ? 'you' : (author ?? 'a former editor')}`,
  ].filter(Boolean);

  return (
    <Card role="listitem" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.tags}>
          <StageTag stage={stage} />
          {topic?.review === 'waiting' && <Tag label="Awaiting placement" icon="hide" />}
          {topic?.review === 'differed' && (
            <Tag label="Orders differ" color="warning" ground="warningSoft" />
          )}
          {topic?.placement && <Tag label="Placed by two" icon="check" />}
          {work && (
            <Tag
              label={topic ? 'Unsaved changes' : 'Only on this device'}
              color="warning"
              ground="warningSoft"
            />
          )}
        </View>
        {stage === 'draft' && (
          <IconButton
            icon="delete"
            color="warning"
            label={`Delete ${title}`}
            onPress={() => void confirmDeletion(props, title)}
            style={styles.delete}
          />
        )}
      </View>
      <Touchable
        label={`Edit ${title}`}
        onPress={() => router.push(`/editor/${topicId}`)}
        style={styles.title}
      >
        <Text variant="section">{title}</Text>
        <Icon source="chevronRight" color="accent" />
      </Touchable>
      {details.length > 0 && (
        <Text variant="hint" color="muted">
          {details.join(' · ')}
        </Text>
      )}
      {topic?.wasLive && activity && (
        <ResultsLink topicId={topicId} title={title} activity={activity} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginBottom: SPACE.sm },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  delete: { marginVertical: -SPACE.md, marginEnd: -SPACE.md },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
