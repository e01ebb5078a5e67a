import { reviewPath } from '@opinion-spectrum/contract';
import { randomUUID } from 'expo-crypto';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { useEditorTopic } from '@/hooks/editor/editor-topics';
import { hasStatus } from '@/lib/api/api-error';
import { OpenDraft, untouchedWork } from '@/stores/editor/open-draft';
import { useUser } from '@/stores/accounts/session';
import { findWork } from '@/stores/editor/unsaved-work';

import { StoriesScreen } from './articles/stories-screen';
import { TopicForm } from './topic-form';

/** A new draft may start from the feeds' stories, or with a date and time. */
type Start = { from?: 'feeds'; at?: string };
type OpenerProps = Start & { editorId: string; topicId: string; isNew: boolean };

/** `/editor/new` makes up the topic's id here, so that saving it twice makes one draft. */
export function TopicFormScreen(): ReactNode {
  const { id, from, at } = useLocalSearchParams<Start & { id: string }>();
  const user = useUser();
  const [editorId] = useState(user?.id);
  const [newId] = useState(() => randomUUID());
  const isNew = id === 'new';
  const topicId = isNew ? newId : id.toLowerCase();

  if (!editorId) return null;
  return (
    <TopicOpener
      key={topicId}
      editorId={editorId}
      topicId={topicId}
      isNew={isNew}
      from={from}
      at={at}
    />
  );
}

/** Unsaved work opens at once, with or without a connection. Anything else comes from the server. */
function TopicOpener({ editorId, topicId, isNew, from, at }: OpenerProps): ReactNode {
  const [draft, setDraft] = useState<OpenDraft | null>(() => {
    const work = isNew ? untouchedWork(editorId, topicId, null) : findWork({ editorId, topicId });
    return work ? new OpenDraft(work) : null;
  });
  const stored = useEditorTopic(topicId, draft === null);
  if (!draft && stored.isSuccess && stored.isFetchedAfterMount) {
    setDraft(new OpenDraft(untouchedWork(editorId, topicId, stored.data)));
  }

  // From the first change the address names the topic, so that a reload finds it.
  useEffect(() => {
    if (!isNew) return;
    return draft?.status.subscribe(() =>
      router.setParams({ id: topicId, from: undefined, at: undefined }),
    );
  }, [draft, isNew, topicId]);

  const startTime = isNew && at ? Date.parse(at) : null;
  useEffect(() => {
    if (startTime) draft?.change({ ...draft.values, publishAt: new Date(startTime).toISOString() });
  }, [draft, startTime]);

  // Either start changes the draft, which is then no longer new, and so the form opens.
  if (startTime) return null;
  if (draft && isNew && from === 'feeds') return <StoriesScreen draft={draft} />;
  if (draft) return <TopicForm draft={draft} />;
  const isBlind = hasStatus(stored.error, 403) && stored.error.code === 'review_waiting';
  if (isBlind && stored.isFetchedAfterMount) return <Redirect href={reviewPath(topicId)} />;
  return (
    <Screen title="Edit topic" backTo="/editor">
      {hasStatus(stored.error, 404, 422) ? (
        <StateCard
          icon="edit"
          title="No such topic"
          message="It was deleted, or it is another editor's private draft."
          action={{ label: 'Go to your topics', onPress: () => router.dismissTo('/editor') }}
        />
      ) : stored.isError ? (
        <FailedCard
          title="This topic didn't load"
          error={stored.error}
          onRetry={() => void stored.refetch()}
        />
      ) : (
        <LoadingCard label="Loading the topic" />
      )}
    </Screen>
  );
}
