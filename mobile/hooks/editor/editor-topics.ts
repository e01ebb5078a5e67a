import type { Calendar, EditorTopic, EditorTopicPage } from '@opinion-spectrum/contract';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { accountApi } from '@/lib/api/client';
import type { Span } from '@/lib/editor/local-time';
import { nullIfMissing } from '@/lib/editor/missing';
import { accountKey, queryClient } from '@/lib/api/query-client';
import { useUser } from '@/stores/session';
import { forgetWork } from '@/stores/unsaved-work';

import { refreshTopics } from '@/hooks/topics/topics';

export type StateChange = 'publish' | 'schedule' | 'withdraw';

type TopicOwner = { editorId: string; topicId: string };
type DeskQuery = { queryKey: readonly unknown[]; enabled: boolean } & typeof ALWAYS_ASK;

/** Colleagues and the clock change these at any time, and a failure must show instead of waiting. */
const ALWAYS_ASK = { staleTime: 0, networkMode: 'always', refetchOnReconnect: true } as const;

function useDeskQuery(isWanted: boolean, ...key: unknown[]): DeskQuery {
  const user = useUser();
  const isFocused = useIsFocused();
  const enabled = isWanted && isFocused && user !== null;
  return { ...ALWAYS_ASK, queryKey: accountKey(user?.id, 'desk', ...key), enabled };
}

export function useEditorTopics(team: boolean): UseInfiniteQueryResult<EditorTopic[]> {
  return useInfiniteQuery({
    ...useDeskQuery(true, 'list', team),
    queryFn: ({ pageParam: cursor, signal }) =>
      accountApi.get<EditorTopicPage>('/editor/topics', { params: { team, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.topics),
  });
}

export function useEditorTopic(id: string, isWanted: boolean): UseQueryResult<EditorTopic> {
  return useQuery({
    ...useDeskQuery(isWanted, 'topic', id),
    queryFn: ({ signal }) =>
      accountApi.get<EditorTopic>(`/editor/topics/${encodeURIComponent(id)}`, { signal }),
  });
}

/** The team's scheduled and live topics within a span. Undefined until the server has said. */
export function useCalendar(span: Span | null): Calendar['topics'] | undefined {
  return useQuery({
    ...useDeskQuery(span !== null, 'calendar', span),
    queryFn: ({ signal }) => accountApi.get<Calendar>('/editor/calendar', { params: span, signal }),
  }).data?.topics;
}

/** Brings the editor's lists, and the reader's own screens, up to date with a change. */
export function noteChange(editorId: string, topic: EditorTopic): void {
  queryClient.setQueryData(accountKey(editorId, 'desk', 'topic', topic.id), topic);
  void queryClient.invalidateQueries({ queryKey: accountKey(editorId, 'desk') });
  if (topic.wasLive) void refreshTopics();
}

export async function changeState(
  { editorId, topicId }: TopicOwner,
  change: StateChange,
  publishAt?: string | null,
): Promise<EditorTopic> {
  const path = `/editor/topics/${topicId}/${change}`;
  const topic = await accountApi.post<EditorTopic>(path, { publishAt }, { userId: editorId });
  noteChange(editorId, topic);
  return topic;
}

export async function deleteDraft(owner: TopicOwner): Promise<void> {
  const { editorId, topicId } = owner;
  await accountApi.delete(`/editor/topics/${topicId}`, { userId: editorId }).catch(nullIfMissing);
  forgetWork(owner);
  await queryClient.invalidateQueries({ queryKey: accountKey(editorId, 'desk', 'list') });
}
