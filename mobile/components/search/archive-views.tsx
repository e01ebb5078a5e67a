import type { ArchiveEntry, Category } from '@opinion-spectrum/contract';
import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { BOOKMARK_GLYPHS } from '@/components/topics/bookmark-glyphs';
import { useArchive, useBookmarkedTopics, useDeviceTopics } from '@/hooks/search/use-archive';
import { useIsOnline } from '@/hooks/ui/use-is-online';
import { passesFilter } from '@/lib/topics/topic-lists';
import { chooseFilter } from '@/stores/filter/filter';
import { useProgressOf } from '@/stores/topics/reading-progress';

import { ArchiveList } from './archive-list';

type Scope = { filter: Category[]; before: string | undefined };

/** With fewer rows than this there may be no scrolling, so the next page is asked for at once. */
const SCREENFUL = 12;

function inScope(topics: ArchiveEntry[], { filter, before }: Scope): ArchiveEntry[] {
  return topics.filter(
    (topic) => passesFilter(topic, filter) && (!before || topic.publishAt < before),
  );
}

const EMPTY = {
  all: {
    icon: 'topics',
    title: 'No topics here',
    message: 'Every debate will be listed here, by month.',
  },
  unread: {
    icon: 'checkCircle',
    title: 'Nothing unread here',
    message: 'A new debate arrives every day.',
  },
  saved: {
    icon: BOOKMARK_GLYPHS.outline,
    title: 'Nothing saved here',
    message: 'Tap the bookmark on a topic to keep it for offline reading.',
  },
} as const;

function EmptyCard({ view, filter, before }: Scope & { view: keyof typeof EMPTY }): ReactNode {
  if (filter.length > 0) {
    const action = { label: 'Show all categories', onPress: () => chooseFilter([]) };
    return (
      <StateCard
        {...EMPTY[view]}
        message="Your filter hides the other categories."
        action={action}
      />
    );
  }
  return <StateCard {...EMPTY[view]} {...(before && { message: 'Try a later month.' })} />;
}

export function SavedTopics(scope: Scope): ReactNode {
  const topics = inScope(useBookmarkedTopics(), scope);
  return (
    <ArchiveList
      topics={topics}
      ending={topics.length === 0 && <EmptyCard view="saved" {...scope} />}
    />
  );
}

export function PublishedTopics({
  onlyUnread,
  ...scope
}: Scope & { onlyUnread: boolean }): ReactNode {
  const isOnline = useIsOnline();
  const onDevice = useDeviceTopics();
  const progressOf = useProgressOf();
  const {
    data = [],
    error,
    isPending,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useArchive(scope.filter, scope.before);
  const known = isOnline ? data : inScope(onDevice, scope);
  const topics = onlyUnread ? known.filter((topic) => progressOf(topic).firstUnread) : known;

  const canLoad = isOnline && hasNextPage && !isFetching && !error;
  const needsMore = canLoad && topics.length < SCREENFUL;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, data.length, fetchNextPage]);
  const loadMore = (): void => void fetchNextPage();

  function ending(): ReactNode {
    if (isOnline) {
      if (isPending) return <LoadingCard label="Loading the archive" />;
      if (error && (isFetchNextPageError || data.length === 0)) {
        const retry = isFetchNextPageError ? loadMore : () => void refetch();
        return <FailedCard title="The archive didn't load" error={error} onRetry={retry} />;
      }
      if (hasNextPage)
        return (
          <Button label="Show more" kind="quiet" busy={isFetchingNextPage} onPress={loadMore} />
        );
    }
    return topics.length === 0 && <EmptyCard view={onlyUnread ? 'unread' : 'all'} {...scope} />;
  }

  return (
    <ArchiveList topics={topics} ending={ending()} onEndReached={canLoad ? loadMore : undefined} />
  );
}
