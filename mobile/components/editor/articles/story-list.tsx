import { POSITIONS, type Story } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';

import { ArticleOption } from './article-option';
import type { Ticks } from './use-ticks';

const STORIES_AT_ONCE = 10;

export function StoryList({ stories, ticks }: { stories: Story[]; ticks: Ticks }): ReactNode {
  const [shown, setShown] = useState(STORIES_AT_ONCE);
  return (
    <>
      {stories.slice(0, shown).map((story) => (
        <StoryGroup key={story.articles[0]?.url} story={story} ticks={ticks} />
      ))}
      {stories.length > shown && (
        <Button
          label="Show more stories"
          kind="secondary"
          onPress={() => setShown(shown + STORIES_AT_ONCE)}
        />
      )}
    </>
  );
}

function StoryGroup({ story, ticks }: { story: Story; ticks: Ticks }): ReactNode {
  const { title, articles } = story;
  const [shown, setShown] = useState<number>(POSITIONS.length);
  const outlets = new Set(articles.map(({ publication }) => publication.toLowerCase())).size;

  return (
    <View role="group" aria-label={title} style={styles.story}>
      <Text variant="overline" color="accent">
        {outlets === 1 ? '1 outlet' : `${outlets} outlets`}
      </Text>
      {articles.length > 1 && (
        <Text variant="section" heading={2}>
          {title}
        </Text>
      )}
      {articles.slice(0, shown).map((article) => (
        <ArticleOption key={article.url} article={article} ticks={ticks} />
      ))}
      {articles.length > shown && (
        <Button
          label={`Show all ${articles.length} articles`}
          kind="quiet"
          compact
          onPress={() => setShown(Infinity)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ story: { gap: SPACE.sm, marginTop: SPACE.sm } });
