import { type EditorTopic, POSITIONS, WORDING } from '@opinion-spectrum/contract';
import { linkProblem, tidyLink } from '@opinion-spectrum/contract/rules';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { OpinionCard } from '@/components/spectrum/opinion-card';
import { TopicCard } from '@/components/topics/topic-card';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import type { DraftValues } from '@/lib/editor/draft-values';

import { FormSheet } from './form-sheet';
import { useEnds } from '@/components/editor/fields/position-field';

type PreviewSheetProps = { topic: EditorTopic | null; onClose: () => void };

/** A link that could not be published cannot be opened from the preview either. */
const usableLink = (link: string): string => (linkProblem(link) ? '' : tidyLink(link));

export function PreviewSheet({ topic, onClose }: PreviewSheetProps): ReactNode {
  const values = useFormContext<DraftValues>().getValues();
  const ends = useEnds();
  const [now] = useState(() => new Date().toISOString());
  const text = values.correction.trim();
  const unsavedNotes = text && text !== topic?.correction ? [{ text, at: now }] : [];

  const shownTopic = {
    title: values.title.trim() || 'Untitled topic',
    category: values.category,
    summary: values.summary.trim(),
    picture: values.picture,
    publishAt: values.publishAt ?? now,
    corrections: [...(topic?.corrections ?? []), ...unsavedNotes],
    facts: values.facts.map(({ text, sourceUrl }) => {
      return { text: text.trim(), sourceUrl: usableLink(sourceUrl) };
    }),
  };
  const placed = POSITIONS.flatMap((position) =>
    values.opinions
      .filter((slot) => slot.position === position)
      .map((slot) => ({
        ...slot,
        position,
        url: usableLink(slot.url),
        headline: slot.headline.trim() || 'No headline yet',
        bullets: slot.bullets.map((bullet) => bullet.trim()),
      })),
  );

  return (
    <FormSheet title="Preview" onClose={onClose}>
      <TopicCard topic={shownTopic} />
      <Text variant="cardTitle" heading={2}>
        {WORDING.spectrum}
      </Text>
      {placed.map((opinion, index) => (
        <OpinionCard key={index} opinion={opinion} ends={ends} />
      ))}
      {placed.length < values.opinions.length && (
        <Banner message="An opinion shows here once it has a position." />
      )}
    </FormSheet>
  );
}
