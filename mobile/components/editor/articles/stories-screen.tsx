import { type Article, POSITIONS } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { cacheArticle } from '@/hooks/editor/articles';
import { withArticle } from '@/lib/editor/slots';
import type { OpenDraft } from '@/stores/editor/open-draft';

import { ArticlePicker, TicksBar } from './article-picker';
import { useTicks } from './use-ticks';

/** The first step of a new draft that starts from the feeds. */
export function StoriesScreen({ draft }: { draft: OpenDraft }): ReactNode {
  const ticks = useTicks(POSITIONS.length);
  const [words, setWords] = useState('');

  function start(articles: Article[]): void {
    for (const article of articles) cacheArticle(draft.editorId, article);
    const opinions = draft.values.opinions.map((slot, index) => {
      const article = articles[index];
      return article ? withArticle(slot, article) : slot;
    });
    draft.change({ ...draft.values, opinions });
  }

  return (
    <Screen
      title="Today in your feeds"
      backTo="/editor"
      footer={<TicksBar ticks={ticks} label="Start a draft" onPick={start} />}
    >
      <ArticlePicker ticks={ticks} words={words} onSearch={setWords} />
    </Screen>
  );
}
