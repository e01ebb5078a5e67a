import { type Opinion, siteOf, type Topic, withoutSources } from '@opinion-spectrum/contract';

import { useOwnChoices } from '@/hooks/reactions/reaction-queries';
import { useRevealedSources, useSpectrumPreferences } from '@/stores/spectrum/spectrum-preferences';

export type HiddenSources = {
  /** Whether to leave out this opinion's publication, byline and paywall mark. */
  isHidden: (opinion: Pick<Opinion, 'id'>) => boolean;
  /** Any of the topic's text, without the names of the hidden sources. */
  hide: (text: string) => string;
  /** The Quick Facts without those names, and without links to those sources' sites. */
  facts: Topic['facts'];
  corrections: Topic['corrections'];
};

/** Argument first, for every screen: a source is hidden until the reader reacts or reveals it. */
export function useHiddenSources(
  topic: Pick<Topic, 'opinions' | 'facts' | 'corrections'>,
): HiddenSources {
  const argumentFirst = useSpectrumPreferences((preferences) => preferences.argumentFirst);
  const revealed = useRevealedSources((state) => state.opinionIds);
  const choices = useOwnChoices(topic.opinions);
  const hidden = topic.opinions.filter(
    ({ id }) => argumentFirst && !choices[id] && !revealed.includes(id),
  );
  const sites = hidden.map(({ url }) => siteOf(url));
  const hide = (text: string): string => withoutSources(text, hidden);

  return {
    isHidden: (opinion) => hidden.some(({ id }) => id === opinion.id),
    hide,
    corrections: topic.corrections.map((note) => ({ ...note, text: hide(note.text) })),
    facts: topic.facts.map((fact) => ({
      ...fact,
      text: hide(fact.text),
      sourceUrl: fact.sourceUrl && sites.includes(siteOf(fact.sourceUrl)) ? null : fact.sourceUrl,
    })),
  };
}
