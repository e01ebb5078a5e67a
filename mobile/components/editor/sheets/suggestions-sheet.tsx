import type { Article } from '@opinion-spectrum/contract';
import { linkIdentity } from '@opinion-spectrum/contract/rules';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ExternalLink } from '@/components/ui/external-link';
import { IconButton } from '@/components/ui/icon-button';
import { FailedCard, LoadingCard, StateCard } from '@/components/ui/state-card';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/scales';
import { useSuggestions } from '@/hooks/feeds/feeds';
import { dayLabel } from '@/lib/ui/dates';
import type { DraftValues } from '@/lib/editor/draft-values';

import { FormSheet } from './form-sheet';

type SuggestionsSheetProps = { onPick: (article: Article) => void; onClose: () => void };

export function SuggestionsSheet({ onPick, onClose }: SuggestionsSheetProps): ReactNode {
  const { getValues } = useFormContext<DraftValues>();
  const [typed, setTyped] = useState(() => getValues('title').trim());
  const [words, setWords] = useState(typed);
  const [usedLinks] = useState(() => getValues('opinions').map(({ url }) => linkIdentity(url)));
  const suggestions = useSuggestions(words);
  const search = (): void => setWords(typed.trim());

  return (
    <FormSheet title="Suggested articles" onClose={onClose}>
      <TextField
        label="Search words"
        hint="Leave empty for the newest articles."
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={search}
        enterKeyHint="search"
        trailing={<IconButton icon="search" label="Search" onPress={search} />}
      />
      {suggestions.isPending && <LoadingCard label="Finding articles" />}
      {suggestions.isError && (
        <FailedCard
          title="Suggestions didn't load"
          error={suggestions.error}
          onRetry={() => void suggestions.refetch()}
        />
      )}
      {suggestions.data?.length === 0 && (
        <StateCard
          icon="feed"
          title="No articles found"
          message="Try other words, or add feeds for suggestions to draw on."
          action={{ label: 'Manage feeds', onPress: () => router.push('/editor/sources') }}
        />
      )}
      {suggestions.data?.map((article) => (
        <Suggestion
          key={article.url}
          article={article}
          usedBy={usedLinks.indexOf(linkIdentity(article.url)) + 1}
          onPick={onPick}
        />
      ))}
    </FormSheet>
  );
}

type SuggestionProps = Pick<SuggestionsSheetProps, 'onPick'> & {
  article: Article;
  /** The number of the opinion that already has this link, or 0. */
  usedBy: number;
};

function Suggestion({ article, usedBy, onPick }: SuggestionProps): ReactNode {
  const { url, headline, publication, byline, publishedAt } = article;
  const details = [publication, byline, publishedAt && dayLabel(publishedAt)].filter(Boolean);

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong" heading={3}>
        {headline}
      </Text>
      <Text variant="hint" color="muted">
        {details.join(' · ')}
      </Text>
      <View style={styles.actions}>
        <ExternalLink url={url} label="Read" spokenLabel={`Read ${headline}`} />
        {usedBy > 0 ? (
          <Text variant="hintStrong" color="muted">
            Already opinion {usedBy}
          </Text>
        ) : (
          <Button
            label="Use"
            spokenLabel={`Use ${headline}`}
            compact
            onPress={() => onPick(article)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
