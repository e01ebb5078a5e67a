import { type Ends, type Position } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/ui/use-layout';
import { haptics } from '@/lib/platform/haptics';
import { movedTo, shuffled } from '@/lib/editor/ordering';
import { positionAt } from '@/lib/spectrum/stops';

import { ArgumentCard, type Slot } from './argument-card';
import { OrderBar } from './order-bar';

type OpenBoardProps = {
  slots: Slot[];
  ends: Ends;
  onPlace: (positions: Position[]) => void;
  onClose: () => void;
};

const LETTERS = ['A', 'B', 'C', 'D'];

export function OpenBoard({ slots, ends, onPlace, onClose }: OpenBoardProps): ReactNode {
  const { columnWidth } = useLayout();
  // Letters are dealt at random, so neither they nor the first order say which slot is which.
  const [slotLetters] = useState(() => shuffled(LETTERS));
  const [order, setOrder] = useState(LETTERS);
  const [isRevealed, setRevealed] = useState(false);
  const positionOf = (letter: string): Position => positionAt(order.indexOf(letter));

  function move(letter: string, place: number): void {
    haptics.tick();
    setOrder((current) => movedTo(current, letter, place));
  }

  function reveal(): void {
    haptics.commit();
    onPlace(slotLetters.map(positionOf));
    setRevealed(true);
  }

  const footer = (
    <>
      {/* Not where the other button was, so that a double tap cannot close the board unread. */}
      {isRevealed && <Button label="Done" onPress={onClose} />}
      <OrderBar order={order} ends={ends} isLocked={isRevealed} onMove={move} />
      {!isRevealed && <Button label="Place and reveal sources" onPress={reveal} />}
    </>
  );

  return (
    <View style={{ flex: 1, width: columnWidth }}>
      <Screen title="Blind placement" backTo="/editor" onBack={onClose} footer={footer}>
        <Text color="muted" aria-live="polite">
          {isRevealed
            ? 'These positions are now in the form. Here is who made each argument.'
            : 'Judge only what each one argues. Drag its letter along the bar, or use its arrows.'}
        </Text>
        {LETTERS.map((letter) => {
          const slot = slots[slotLetters.indexOf(letter)];
          return (
            slot && (
              <ArgumentCard
                key={letter}
                letter={letter}
                slot={slot}
                sources={slots}
                position={positionOf(letter)}
                ends={ends}
                isRevealed={isRevealed}
                onStep={(step) => move(letter, order.indexOf(letter) + step)}
              />
            )
          );
        })}
      </Screen>
    </View>
  );
}
