import type { Article } from '@opinion-spectrum/contract';
import { linkIdentity } from '@opinion-spectrum/contract/rules';
import { useState } from 'react';

export type Ticks = {
  /** In the order in which they were ticked. */
  articles: Article[];
  most: number;
  has: (article: Article) => boolean;
  toggle: (article: Article) => void;
  /** The number of the opinion that already has this article, or 0. */
  usedBy: (article: Article) => number;
};

/** The articles that an editor has ticked. `usedLinks` are those of the draft's slots. */
export function useTicks(most: number, usedLinks: string[] = []): Ticks {
  const [ticked, setTicked] = useState(() => new Map<string, Article>());
  const used = usedLinks.map((link) => linkIdentity(link));

  function toggle(article: Article): void {
    const identity = linkIdentity(article.url);
    setTicked((before) => {
      const after = new Map(before);
      if (!after.delete(identity) && after.size < most) after.set(identity, article);
      return after;
    });
  }

  return {
    articles: [...ticked.values()],
    most,
    toggle,
    has: ({ url }) => ticked.has(linkIdentity(url)),
    usedBy: ({ url }) => used.indexOf(linkIdentity(url)) + 1,
  };
}
