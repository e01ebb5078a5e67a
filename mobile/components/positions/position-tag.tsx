import { type Ends, type Position, positionLabel } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/tag';

import { positionColor } from './gradient-track';

export function PositionTag({ position, ends }: { position: Position; ends: Ends }): ReactNode {
  return (
    <Tag label={positionLabel(position, ends)} color="canvas" ground={positionColor(position)} />
  );
}
