import type { EditorTopic } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { TopicHistory } from '@/components/editor/corrections/topic-history';
import { Corrections } from '@/components/topics/corrections';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { dateTimeLabel } from '@/lib/editor/local-time';
import { isCommitted, isLive, type Stage, stageOf } from '@/lib/editor/topic-stage';

import { DateField } from '@/components/editor/fields/date-field';
import { FormSection } from './form-section';
import type { TopicAction } from '@/components/editor/saving/topic-actions';
import type { TopicActions } from '@/components/editor/saving/use-topic-actions';

type PublishingSectionProps = {
  topicId: string;
  topic: EditorTopic | null;
  isUnsaved: boolean;
  actions: TopicActions;
};

const HINTS: Record<Stage, string> = {
  draft: 'Schedule it for a date and time, or publish it now.',
  scheduled: 'It goes out by itself. To move it, change the time and save.',
  published: 'Readers see your changes as soon as you save.',
  archived: 'Readers can still find it, and see your changes as soon as you save.',
  withdrawn: 'Publish it again under a past date, or schedule it for a future one.',
};

export function PublishingSection(props: PublishingSectionProps): ReactNode {
  const { topicId, topic, isUnsaved, actions } = props;
  const stage = stageOf(topic);

  function doing(action: TopicAction): Pick<ButtonProps, 'busy' | 'onPress'> {
    return { busy: actions.running === action, onPress: () => actions.run(action) };
  }

  return (
    <FormSection title="Publishing" hint={HINTS[stage]}>
      {topic && <Corrections corrections={topic.corrections} />}
      {topic?.wasLive && (
        <Button label="Add a correction" kind="secondary" {...doing('addCorrection')} />
      )}
      {isLive(stage) && topic?.publishAt ? (
        <Text>Live since {dateTimeLabel(topic.publishAt)}</Text>
      ) : (
        <DateField topicId={topicId} />
      )}
      {!isCommitted(stage) && <Button label="Schedule" kind="secondary" {...doing('schedule')} />}
      {!isLive(stage) && <Button label="Publish" {...doing('publish')} />}
      {isCommitted(stage) && (
        <Button label="Withdraw" kind="secondary" destructive {...doing('withdraw')} />
      )}
      {isUnsaved && topic && (
        <Button label="Discard changes" kind="quiet" destructive {...doing('discard')} />
      )}
      {topic && <TopicHistory topicId={topicId} />}
    </FormSection>
  );
}
