import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { LINK_KEYBOARD } from '@/components/ui/link-keyboard';
import { TextField } from '@/components/ui/text-field';
import { useFeedChange, useFeeds } from '@/hooks/feeds/feeds';
import { ApiError } from '@/lib/api/api-error';
import { addFeed, feedFailure, type NewFeed } from '@/lib/feeds/feed-changes';
import { showMessage } from '@/stores/ui/messages';

const EMPTY: NewFeed = { url: '', name: '' };

export function NewFeedForm(): ReactNode {
  const [typed, setTyped] = useState(EMPTY);
  const { data: listed = [] } = useFeeds();
  const { mutate, error, isPending } = useFeedChange((feed: NewFeed) => addFeed(feed, listed));
  const fields = error instanceof ApiError ? error.fields : {};

  function add(): void {
    if (isPending) return;
    mutate(typed, {
      onSuccess({ alreadyListed, title }, sent) {
        setTyped((now) => (now === sent ? EMPTY : now));
        showMessage(alreadyListed ? `Already listed, as ${title}.` : 'Feed added.');
      },
    });
  }

  return (
    <>
      <TextField
        {...LINK_KEYBOARD}
        label="Feed address"
        hint="A site's address, or its RSS, Atom or JSON feed."
        value={typed.url}
        onChangeText={(url) => setTyped({ ...typed, url })}
        onSubmitEditing={add}
        error={fields.url ?? (error && !fields.name ? feedFailure(error) : undefined)}
      />
      <TextField
        label="Name (optional)"
        hint="The publication, if the feed calls itself something else."
        value={typed.name}
        onChangeText={(name) => setTyped({ ...typed, name })}
        onSubmitEditing={add}
        error={fields.name}
      />
      <Button label="Add feed" icon="add" busy={isPending} onPress={add} />
    </>
  );
}
