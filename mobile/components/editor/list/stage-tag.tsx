import type { ComponentProps, ReactNode } from 'react';

import { Tag } from '@/components/ui/tag';
import type { Stage } from '@/lib/editor/topic-stage';

const LOOKS: Record<Stage, ComponentProps<typeof Tag>> = {
  draft: { label: 'Draft', color: 'muted', ground: 'accentSoft' },
  scheduled: { label: 'Scheduled', icon: 'clock' },
  published: { label: 'Published', color: 'onAccent', ground: 'accent' },
  archived: { label: 'Archived', color: 'muted', ground: 'accentSoft' },
  withdrawn: { label: 'Withdrawn', color: 'warning', ground: 'warningSoft' },
};

export function StageTag({ stage }: { stage: Stage }): ReactNode {
  return <Tag {...LOOKS[stage]} />;
}
