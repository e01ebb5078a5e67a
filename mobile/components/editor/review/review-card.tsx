import { type EditorTopic, placementClaim, type ReviewProgress } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import type { TopicActions } from '@/components/editor/saving/use-topic-actions';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useReviewProgress } from '@/hooks/editor/reviews';

function statusInWords(topic: EditorTopic | null, progress?: ReviewProgress): string {
  if (topic?.placement) {
    return `Readers ${topic.wasLive ? 'are' : 'will be'} told “${placementClaim(topic)}”, unless an article, bullet or position changes.`;
  }
  if (topic?.review === 'differed')
    return 'The two orders differ. The author chooses which stands.';
  const lapse = topic?.review === 'lapsed' ? 'It lapsed when an opinion or an end changed. ' : '';
  if (topic?.wasLive) return lapse.trim();
  if (progress?.blindEditors === 0) {
    return `${lapse}There is no other editor who hasn't seen the sources. You can publish without one.`;
  }
  return topic?.review === 'waiting'
    ? 'Waiting for a colleague to place it blind. You can publish without waiting.'
    : `${lapse}The author can ask a colleague to order the arguments without seeing sources or positions.`;
}

type ReviewCardProps = { topic: EditorTopic | null; actions: TopicActions };

/** How the topic's second placement stands, and the author's next step. */
export function ReviewCard({ topic, actions }: ReviewCardProps): ReactNode {
  const progress = useReviewProgress(topic);
  const review = topic?.review;
  if (topic?.wasLive && !review) return null;
  const isAuthor = !topic || progress?.role === 'author';
  const mayAsk = isAuthor && progress?.blindEditors !== 0 && (!review || review === 'lapsed');

  return (
    <Card>
      <Text variant="section" heading={2}>
        Second placement
      </Text>
      <Text variant="hint" color={review === 'differed' ? 'warning' : 'muted'}>
        {statusInWords(topic, progress)}
      </Text>
      {mayAsk && (
        <Button
          label="Ask for a second placement"
          kind="secondary"
          icon="person"
          busy={actions.running === 'askForReview'}
          onPress={() => actions.run('askForReview')}
        />
      )}
      {isAuthor && review === 'differed' && (
        <Button
          label="Compare and settle"
          busy={actions.running === 'settle'}
          onPress={() => actions.run('settle')}
        />
      )}
    </Card>
  );
}
