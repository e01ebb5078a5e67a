import { type Topic, topicPath } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useOwnChoices } from '@/hooks/reactions/reaction-queries';

type RecapLinkProps = Pick<ButtonProps, 'kind' | 'compact' | 'style'> & { topic: Topic };

/** Appears with the fourth reaction. */
export function RecapLink({ topic, ...look }: RecapLinkProps): ReactNode {
  const choices = useOwnChoices(topic.opinions);
  if (!topic.opinions.every((opinion) => choices[opinion.id])) return null;
  return (
    <Button
      label="See the recap"
      icon="range"
      onPress={() => router.push(`${topicPath(topic.id)}/recap`)}
      {...look}
    />
  );
}
