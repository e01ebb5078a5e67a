import { type EditorTopic, POSITIONS, WORDING } from '@opinion-spectrum/contract';
import { linkProblem, tidyDraft } from '@opinion-spectrum/contract/rules';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { OpinionCard } from '@/components/spectrum/opinion-card';
import { TopicCard } from '@/components/topics/topic-card';
import { Banner } from '@/components/ui/banner';
import { RailContent } from '@/components/ui/rail';
import { Text } from '@/components/ui/text';
import type { DraftValues } from '@/lib/editor/draft-values';

import { FormSheet } from './sheets/form-sheet';

type PreviewProps = { topic: EditorTopic | null };

/** A link that could not be published cannot be opened from the preview either. */
const usableLink = (link: string): string => (linkProblem(link) ? '' : link);

export function PreviewSheet({
  topic,
  onClose,
}: PreviewProps & { onClose: () => void }): ReactNode {
  const values = useFormContext<DraftValues>().getValues();
  return (
    <FormSheet title="Preview" onClose={onClose}>
      <Preview topic={topic} values={values} />
    </FormSheet>
  );
}

/** Stands beside the form, and follows the typing without holding it up. */
export function PreviewRail({ topic }: PreviewProps): ReactNode {
  const { control } = useFormContext<DraftValues>();
  const values = useDeferredValue(
    useWatch({ control, compute: (typed: DraftValues) => structuredClone(typed) }),
  );
  const preview = useMemo(() => <Preview topic={topic} values={values} compact />, [topic, values]);
  return <RailContent title="What readers will see">{preview}</RailContent>;
}

function Preview(props: PreviewProps & { values: DraftValues; compact?: boolean }): ReactNode {
  const { topic, compact } = props;
  const values = tidyDraft(props.values);
  const ends = { leftLabel: values.leftLabel, rightLabel: values.rightLabel };
  const [now] = useState(() => new Date().toISOString());
  const text = values.correction;
  const unsavedNotes = text && text !== topic?.correction ? [{ text, at: now }] : [];

  const shownTopic = {
    title: values.title || 'Untitled topic',
    category: values.category,
    summary: values.summary,
    picture: values.picture,
    publishAt: values.publishAt ?? now,
    corrections: [...(topic?.corrections ?? []), ...unsavedNotes],
    facts: values.facts.map(({ text, sourceUrl }) => {
      return { text, sourceUrl: usableLink(sourceUrl) };
    }),
  };
  const placed = POSITIONS.flatMap((position) =>
    values.opinions
      .filter((slot) => slot.position === position)
      .map((slot) => ({
        ...slot,
        position,
        url: usableLink(slot.url),
        headline: slot.headline || 'No headline yet',
      })),
  );

  return (
    <>
      <TopicCard topic={shownTopic} compact={compact} />
      <Text variant="cardTitle" heading={2}>
        {WORDING.spectrum}
      </Text>
      {placed.map((opinion, index) => (
        <OpinionCard key={index} opinion={opinion} ends={ends} />
      ))}
      {placed.length < values.opinions.length && (
        <Banner message="An opinion shows here once it has a position." />
      )}
    </>
  );
}
