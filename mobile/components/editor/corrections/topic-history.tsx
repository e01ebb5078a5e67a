import type { TopicChange, TopicState } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FormSheet } from '@/components/editor/sheets/form-sheet';
import { Button } from '@/components/ui/button';
import { FailedCard, LoadingCard } from '@/components/ui/state-card';
import { Text } from '@/components/ui/text';
import { useTopicHistory } from '@/hooks/editor/editor-topics';
import { changeLabels } from '@/lib/editor/draft-fields';
import { dateTimeLabel } from '@/lib/editor/local-time';

const STATE_CHANGES: Record<TopicState, string> = {
  draft: 'Withdrawn',
  scheduled: 'Scheduled',
  published: 'Published',
  archived: 'Published to the archive',
};

export function TopicHistory({ topicId }: { topicId: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="History" kind="quiet" icon="clock" onPress={() => setOpen(true)} />
      {isOpen && (
        <FormSheet title="History" onClose={() => setOpen(false)}>
          <Changes topicId={topicId} />
        </FormSheet>
      )}
    </>
  );
}

function Changes({ topicId }: { topicId: string }): ReactNode {
  const history = useTopicHistory(topicId);
  if (history.isPending) return <LoadingCard label="Loading the history" />;
  if (history.isError) {
    return (
      <FailedCard
        title="The history didn't load"
        error={history.error}
        onRetry={() => void history.refetch()}
      />
    );
  }
  if (history.data.length === 0) return <Text color="muted">No change has been recorded yet.</Text>;
  return history.data.map((change, index) => <Change key={index} {...change} />);
}

function Change({ at, editor, fields, state }: TopicChange): ReactNode {
  return (
    <View>
      <Text variant="label">{state ? STATE_CHANGES[state] : changeLabels(fields)}</Text>
      <Text variant="hint" color="muted">
        {`${editor ?? 'A deleted account'} · ${dateTimeLabel(at)}`}
      </Text>
    </View>
  );
}
