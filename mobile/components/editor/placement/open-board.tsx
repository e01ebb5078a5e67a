import { type Ends, type Position, withoutSources } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/ui/use-layout';
import { shuffled } from '@/lib/editor/ordering';
import { positionAt } from '@/lib/spectrum/stops';

import type { Slot } from './argument-card';
import { BlindBoard } from './blind-board';

type OpenBoardProps = {
  slots: Slot[];
  ends: Ends;
  onPlace: (positions: Position[]) => void;
  onClose: () => void;
};

/** The blind board for the opinions in an author's own form. */
export function OpenBoard({ slots, ends, onPlace, onClose }: OpenBoardProps): ReactNode {
  const { columnWidth } = useLayout();
  const [cards, setCards] = useState(() =>
    shuffled(slots).map((slot) => ({
      slotIndex: slots.indexOf(slot),
      bullets: slot.bullets
        .filter((text) => text.trim())
        .map((text) => withoutSources(text, slots)),
    })),
  );

  function reveal(order: typeof cards): void {
    onPlace(slots.map((_, at) => positionAt(order.findIndex(({ slotIndex }) => slotIndex === at))));
    setCards(
      cards.map(({ slotIndex }) => {
        const source = slots[slotIndex];
        return { slotIndex, source, bullets: source?.bullets.filter((text) => text.trim()) ?? [] };
      }),
    );
  }

  return (
    <View style={{ flex: 1, width: columnWidth }}>
      <BlindBoard
        title="Blind placement"
        cards={cards}
        ends={ends}
        onPlace={reveal}
        onClose={onClose}
      />
    </View>
  );
}
