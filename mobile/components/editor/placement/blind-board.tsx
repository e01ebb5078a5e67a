import type { Ends } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { movedTo } from '@/lib/editor/ordering';
import { haptics } from '@/lib/platform/haptics';
import { positionAt } from '@/lib/spectrum/stops';

import { type Argument, ArgumentCard } from './argument-card';
import { OrderBar } from './order-bar';

type BlindBoardProps<Card extends Argument> = {
  title: string;
  /** Already shuffled. The board locks once they have their sources. */
  cards: Card[];
  ends: Ends;
  heading?: ReactNode;
  isPlacing?: boolean;
  failure?: string;
  /** Gets the cards from left to right. */
  onPlace: (order: Card[]) => void;
  onClose?: () => void;
  children?: ReactNode;
};

const LETTERS = ['A', 'B', 'C', 'D'];

export function BlindBoard<Card extends Argument>(props: BlindBoardProps<Card>): ReactNode {
  const { cards, ends, onClose } = props;
  const [order, setOrder] = useState(LETTERS);
  const isRevealed = cards.some(({ source }) => source);
  const cardOf = (letter: string): Card | undefined => cards[LETTERS.indexOf(letter)];

  function move(letter: string, place: number): void {
    haptics.tick();
    setOrder((current) => movedTo(current, letter, place));
  }

  function place(): void {
    haptics.commit();
    props.onPlace(order.map(cardOf).filter((card) => card !== undefined));
  }

  const footer = (
    <>
      <ErrorText message={props.failure} />
      {/* Not where the other button was, so that a double tap cannot close the board unread. */}
      {isRevealed && onClose && <Button label="Done" onPress={onClose} />}
      <OrderBar order={order} ends={ends} isLocked={isRevealed} onMove={move} />
      {!isRevealed && (
        <Button label="Place and reveal sources" busy={props.isPlacing} onPress={place} />
      )}
    </>
  );

  return (
    <Screen title={props.title} backTo="/editor" onBack={onClose} footer={footer}>
      {props.heading}
      <Text color="muted" aria-live="polite">
        {isRevealed
          ? 'These positions are now in the form. Here is who made each argument.'
          : 'Judge only what each one argues. Drag its letter along the bar, or use its arrows.'}
      </Text>
      {LETTERS.map((letter) => {
        const card = cardOf(letter);
        return (
          card && (
            <ArgumentCard
              key={letter}
              letter={letter}
              argument={card}
              position={positionAt(order.indexOf(letter))}
              ends={ends}
              onStep={(step) => move(letter, order.indexOf(letter) + step)}
            />
          )
        );
      })}
      {props.children}
    </Screen>
  );
}
