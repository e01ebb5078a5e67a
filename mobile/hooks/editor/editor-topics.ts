import type { Calendar, EditorTopic, ListedTopic, TopicChange } from '@opinion-spectrum/contract';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { accountApi } from '@/lib/api/client';
import type { TimeRange } from '@/lib/editor/local-time';
import { deleteTopic, type TopicKey } from '@/lib/editor/topic-writes';
import { accountKey, queryClient } from '@/lib/api/query-client';
import { useUser } from '@/stores/accounts/session';
import { forgetWork } from '@/stores/editor/unsaved-work';

import { refreshTopics } from '@/hooks/topics/topics';

type EditorQuery = { queryKey: readonly unknown[]; enabled: boolean } & typeof ALWAYS_ASK;

/** Colleagues and the clock change these at any time, and a failure must show instead of waiting. */
const ALWAYS_ASK = { staleTime: 0, networkMode: 'always', refetchOnReconnect: true } as const;

export function useEditorQuery(isWanted: boolean, ...key: unknown[]): EditorQuery {
  const user = useUser();
  const isFocused = useIsFocused();
  const enabled = isWanted && isFocused && user !== null;
  return { ...ALWAYS_ASK, queryKey: accountKey(user?.id, 'editor', ...key), enabled };
}

export function useEditorTopics(team: boolean): UseInfiniteQueryResult<ListedTopic[]> {
  return useInfiniteQuery({
    ...useEditorQuery(true, 'list', team),
    queryFn: ({ pageParam: cursor, signal }) =>
      accountApi('GET /editor/topics', { query: { team: String(team), cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.topics),
  });
}

export function useEditorTopic(id: string, isWanted: boolean): UseQueryResult<EditorTopic> {
  return useQuery({
    ...useEditorQuery(isWanted, 'topic', id),
    queryFn: ({ signal }) => accountApi('GET /editor/topics/:id', { params: { id }, signal }),
  });
}

export function useTopicHistory(id: string): UseQueryResult<TopicChange[]> {
  return useQuery({
    ...useEditorQuery(true, 'history', id),
    queryFn: ({ signal }) =>
      accountApi('GET /editor/topics/:id/history', { params: { id }, signal }),
    select: ({ changes }) => changes,
  });
}

/** The team's scheduled and live topics within a span. Undefined until the server has said. */
export function useCalendar(span: TimeRange | null): Calendar['topics'] | undefined {
  return useQuery({
    ...useEditorQuery(span !== null, 'calendar', span),
    queryFn: ({ signal }) => span && accountApi('GET /editor/calendar', { query: span, signal }),
  }).data?.topics;
}

/** Brings the editor's lists, and the reader's own screens, up to date with a change. */
export function cacheSavedTopic(editorId: string, topic: EditorTopic): void {
  queryClient.setQueryData(accountKey(editorId, 'editor', 'topic', topic.id), topic);
  void queryClient.invalidateQueries({ queryKey: accountKey(editorId, 'editor') });
  if (topic.wasLive) void refreshTopics();
}

export async function deleteDraft(key: TopicKey): Promise<void> {
  await deleteTopic(key);
  forgetWork(key);
  await queryClient.invalidateQueries({ queryKey: accountKey(key.editorId, 'editor', 'list') });
}
