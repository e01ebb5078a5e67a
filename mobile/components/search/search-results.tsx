import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { Text } from '@/components/ui/text';
import { GUTTER, SPACE } from '@/constants/scales';
import { useSearch } from '@/hooks/search/use-search';
import { hasStatus } from '@/lib/api/api-error';

import { SearchResult } from './search-result';

export function SearchResults({ term }: { term: string }): ReactNode {
  const { data = [], error, isPending, isFetching, hasNextPage, ...search } = useSearch(term);
  const loadMore = (): void => void search.fetchNextPage({ cancelRefetch: false });

  function ending(): ReactNode {
    if (hasStatus(error, 422)) {
      return <StateCard icon="search" title="Try another term" message={error.fields.q} />;
    }
    if (error && !isFetching) {
      const retry = search.isFetchNextPageError ? loadMore : () => void search.refetch();
      return <FailedCard title="The search failed" error={error} onRetry={retry} />;
    }
    if (isPending) return <LoadingCard label="Searching" />;
    if (data.length === 0) {
      return (
        <StateCard
          icon="search"
          title="No matching topics"
          message="Try fewer or different words."
        />
      );
    }
    return (
      hasNextPage && <Button label="Show more" kind="quiet" busy={isFetching} onPress={loadMore} />
    );
  }

  const count = `${data.length}${hasNextPage ? '+' : ''} ${data.length === 1 ? 'topic' : 'topics'}`;

  return (
    <FlatList
      data={data}
      keyExtractor={(topic) => topic.id}
      renderItem={({ item }) => <SearchResult topic={item} />}
      ListHeaderComponent={
        data.length > 0 ? (
          <Text role="status" aria-live="polite" variant="overline" color="muted">
            {count}
          </Text>
        ) : null
      }
      ListFooterComponent={<>{ending()}</>}
      onEndReached={hasNextPage && !error ? loadMore : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md, padding: GUTTER, paddingTop: SPACE.xs },
});
