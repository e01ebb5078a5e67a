import { create } from 'zustand';

const useRequest = create<{ topicId?: string }>(() => ({}));

/** Asks the carousel to turn to a topic. The request waits until the carousel has that topic. */
export function requestTopic(topicId: string | undefined): void {
  useRequest.setState({ topicId });
}

export function useRequestedTopicId(): string | undefined {
  return useRequest(({ topicId }) => topicId);
}
