import type { Article } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/scales';
import { useStories } from '@/hooks/editor/articles';
import { useSuggestions } from '@/hooks/feeds/feeds';

import { ArticleOption } from './article-option';
import { StoryList } from './story-list';
import type { Ticks } from './use-ticks';

export type Search = { words: string; onSearch: (words: string) => void };

/** The feeds' stories, or the articles that match some words. Ticks outlast a change of words. */
export function ArticlePicker({ ticks, ...search }: Search & { ticks: Ticks }): ReactNode {
  return (
    <>
      <SearchField {...search} />
      {search.words ? <Matches words={search.words} ticks={ticks} /> : <Stories ticks={ticks} />}
    </>
  );
}

function SearchField({ words, onSearch }: Search): ReactNode {
  const [typed, setTyped] = useState(words);
  const search = (): void => onSearch(typed.trim());
  return (
    <TextField
      label="Search words"
      hint="Leave empty for the last three days' stories."
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        if (!text) onSearch('');
      }}
      onSubmitEditing={search}
      enterKeyHint="search"
      trailing={<IconButton icon="search" label="Search" onPress={search} />}
    />
  );
}

function Stories({ ticks }: { ticks: Ticks }): ReactNode {
  const { data, error, isError, refetch } = useStories();
  if (data?.length) return <StoryList stories={data} ticks={ticks} />;
  // After three quiet days, the newest articles are the next best thing.
  if (data) return <Matches words="" ticks={ticks} />;
  if (!isError) return <LoadingCard label="Finding stories" />;
  return <FailedCard title="Stories didn't load" error={error} onRetry={() => void refetch()} />;
}

function Matches({ words, ticks }: { words: string; ticks: Ticks }): ReactNode {
  const { data, error, isError, refetch } = useSuggestions(words);
  if (isError) {
    return (
      <FailedCard title="Suggestions didn't load" error={error} onRetry={() => void refetch()} />
    );
  }
  if (!data) return <LoadingCard label="Finding articles" />;
  if (data.length > 0) {
    return data.map((article) => (
      <ArticleOption key={article.url} article={article} ticks={ticks} />
    ));
  }
  return (
    <StateCard
      icon="feed"
      title="No articles found"
      message="Try other words, or add feeds for suggestions to draw on."
      action={{ label: 'Manage feeds', onPress: () => router.push('/editor/sources') }}
    />
  );
}

type TicksBarProps = { ticks: Ticks; label: string; onPick: (articles: Article[]) => void };

export function TicksBar({ ticks: { articles, most }, label, onPick }: TicksBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <Text role="status" aria-live="polite" variant="hint" color="muted" style={styles.count}>
        {`${articles.length} of ${most} ticked`}
      </Text>
      <Button
        label={label}
        compact
        disabled={articles.length === 0}
        onPress={() => onPick(articles)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  count: { flex: 1 },
});
