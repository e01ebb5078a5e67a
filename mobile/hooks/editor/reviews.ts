import type { Comparison, EditorTopic, Review, ReviewProgress } from '@opinion-spectrum/contract';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { accountApi } from '@/lib/api/client';

import { useEditorQuery } from './editor-topics';

export function useWaitingReviews(): UseQueryResult<Review[]> {
  return useQuery({
    ...useEditorQuery(true, 'reviews'),
    queryFn: async ({ signal }) => (await accountApi('GET /editor/reviews', { signal })).reviews,
  });
}

export function useReviewProgress(topic: EditorTopic | null): ReviewProgress | undefined {
  const params = { id: topic?.id ?? '' };
  return useQuery({
    ...useEditorQuery(topic !== null, 'review', params.id, topic?.review),
    queryFn: ({ signal }) => accountApi('GET /editor/topics/:id/review', { params, signal }),
  }).data;
}

export function usePlacement(id: string): UseMutationResult<Comparison, Error, string[]> {
  return useMutation({
    networkMode: 'always',
    mutationFn: (order) =>
      accountApi('POST /editor/topics/:id/placement', { params: { id }, body: { order } }),
  });
}

export function useDeclineReview(id: string): UseMutationResult<undefined, Error, void> {
  return useMutation({
    networkMode: 'always',
    mutationFn: () => accountApi('DELETE /editor/reviews/:id', { params: { id } }),
  });
}
